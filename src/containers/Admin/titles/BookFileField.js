import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { SPACING } from '../../../theme';
import FieldError from '../editor/FieldError';
import UploadStatus from '../editor/UploadStatus';
import BookFileCard from './BookFileCard';

function FilePrompt({ upload, isDisabled }) {
  const { t } = useTranslation('admin');

  return (
    <Card style={styles.prompt}>
      <Row leading={<IconTile icon="file-upload-outline" size={52} />}>
        <Text variant="label">{t('title.file.prompt')}</Text>
        <Caption>{t('title.file.hint')}</Caption>
      </Row>
      <Button
        isCompact
        mode="tonal"
        label={t('title.file.choose')}
        isDisabled={isDisabled}
        onPress={upload.pickFile}
      />
    </Card>
  );
}

function BookFileField({ form, title, upload, isDisabled }) {
  const { control, clearErrors } = form;
  const { fieldState } = useController({ control, name: 'format' });
  const hasFile = Boolean(title?.format);
  const FileCard = hasFile ? BookFileCard : FilePrompt;

  // An upload fills these fields without validating them again.
  useEffect(() => {
    if (hasFile) {
      clearErrors(['format', 'title']);
    }
  }, [clearErrors, hasFile]);

  return (
    <>
      {!upload.isUploading && (
        <View>
          <FileCard title={title} upload={upload} isDisabled={isDisabled} />
          <FieldError error={fieldState.error} />
        </View>
      )}
      <UploadStatus upload={upload} isDisabled={isDisabled} />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md, padding: 14 },
});

export default BookFileField;

import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../../components/BookCover';
import Button from '../../../components/Button';
import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { SPACING } from '../../../theme';
import UploadStatus from '../editor/UploadStatus';

function CoverField({ title, upload, isDisabled }) {
  const { t } = useTranslation('admin');
  const hasCover = Boolean(title?.coverKey);
  useAnnouncement(upload.status === 'complete' ? t('upload.imageSaved') : null);

  return (
    <>
      {!upload.isUploading && (
        <Card style={styles.card}>
          <Row
            leading={
              hasCover ? (
                <BookCover title={title} width={60} />
              ) : (
                <IconTile icon="image-outline" size={52} />
              )
            }>
            <Caption>{t('upload.imageHint')}</Caption>
            <Button
              isCompact
              mode="tonal"
              label={hasCover ? t('title.cover.replace') : t('title.cover.add')}
              isDisabled={isDisabled}
              onPress={upload.pickFile}
              style={styles.button}
            />
          </Row>
        </Card>
      )}
      <UploadStatus upload={upload} isDisabled={isDisabled} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

export default CoverField;

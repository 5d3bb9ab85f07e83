import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import BookCover from '../../../components/BookCover';
import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useConfirm } from '../../../components/useConfirm';
import { SPACING } from '../../../theme';
import { formatMegabytes, joinDetails } from '../../../utils/format';

function BookFileCard({ title, upload, isDisabled }) {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const result = upload.status === 'complete' ? t('title.file.read') : null;
  useAnnouncement(result);

  function confirmReplacement() {
    confirm({
      title: t('title.replaceFile.title'),
      message: title.publishedAt
        ? t('title.replaceFile.publishedMessage')
        : t('title.replaceFile.draftMessage'),
      confirmLabel: t('title.replaceFile.confirm'),
      isDestructive: true,
      onConfirm: upload.pickFile,
    });
  }

  return (
    <Card style={styles.card}>
      <Row
        leading={<BookCover title={title} width={60} />}
        trailing={
          <IconButton
            icon="file-replace-outline"
            label={t('title.replaceFile.label')}
            isDisabled={isDisabled}
            onPress={confirmReplacement}
          />
        }>
        <Text variant="label" numberOfLines={2}>
          {title.fileName || t('upload.unnamedFile')}
        </Text>
        <Caption>
          {joinDetails([
            t(`common:formats.${title.format}`),
            t('common:megabytes', {
              size: formatMegabytes(title.fileSizeBytes),
            }),
            title.pageCount &&
              t('title.file.pages', { count: title.pageCount }),
          ])}
        </Caption>
        {result && (
          <View style={styles.result}>
            <Badge tone="success" icon="check-circle" label={result} />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingEnd: SPACING.xs },
  result: { marginTop: 6 },
});

export default BookFileCard;

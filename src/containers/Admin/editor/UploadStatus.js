import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useErrorMessage } from '../../../components/useErrorMessage';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';

// Sending the same file again cannot resolve these.
const FILE_ERROR_CODES = [
  'file_too_large',
  'unsupported_file',
  'unreadable_file',
  'protected_file',
];

function UploadProgress({ upload }) {
  const { t } = useTranslation('admin');
  // Once the server has the whole file, aborting no longer prevents its use.
  const isSending = upload.progress < 1;

  return (
    <Card style={styles.card}>
      <Row
        trailing={
          isSending && (
            <Button
              mode="text"
              label={t('common:cancel')}
              aria-label={t('upload.cancel')}
              onPress={upload.cancelUpload}
            />
          )
        }>
        <Text variant="label" numberOfLines={2}>
          {upload.file.name ?? t('upload.unnamedFile')}
        </Text>
        <Caption>
          {isSending
            ? t('upload.sending', { percent: formatPercent(upload.progress) })
            : t('upload.processing')}
        </Caption>
      </Row>
      <ProgressBar value={upload.progress} label={t('upload.progress')} />
    </Card>
  );
}

function UploadFailure({ upload, isDisabled }) {
  const { t } = useTranslation('admin');
  const getErrorMessage = useErrorMessage();

  return (
    <View style={styles.failure}>
      <Notice
        message={t('upload.failed', { reason: getErrorMessage(upload.error) })}
      />
      {!FILE_ERROR_CODES.includes(upload.error.code) && (
        <Button
          isCompact
          mode="outlined"
          icon="refresh"
          label={t('upload.retry')}
          isDisabled={isDisabled}
          onPress={upload.retryUpload}
        />
      )}
    </View>
  );
}

/** Shows the progress or failure of `upload`, which comes from useUpload. */
function UploadStatus({ upload, isDisabled }) {
  if (upload.isUploading) {
    return <UploadProgress upload={upload} />;
  }
  if (upload.status === 'failed') {
    return <UploadFailure upload={upload} isDisabled={isDisabled} />;
  }
  return null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  failure: { gap: SPACING.sm },
});

export default UploadStatus;

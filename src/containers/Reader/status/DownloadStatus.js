import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../../components/BookCover';
import Button from '../../../components/Button';
import Caption from '../../../components/Caption';
import EmptyState from '../../../components/EmptyState';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useErrorMessage } from '../../../components/useErrorMessage';
import { useDownload, useDownloadActions } from '../../../store/bookDownloads';
import { SPACING } from '../../../theme';
import { formatMegabytes, formatPercent } from '../../../utils/format';
import InsufficientSpace from './InsufficientSpace';

const COVER_WIDTH = 140;
const IDLE_STATUSES = ['paused', 'waitingForWifi', 'waitingForNetwork'];

function DownloadProgress({ title, download }) {
  const { t } = useTranslation('reader');
  const { startDownload, pauseDownload } = useDownloadActions();
  const isIdle = IDLE_STATUSES.includes(download.status);
  const status = isIdle ? download.status : 'downloading';

  useAnnouncement(t(`download.${status}.title`));

  function toggleDownload() {
    return isIdle
      ? startDownload(title.id, { allowCellular: status === 'waitingForWifi' })
      : pauseDownload(title.id);
  }

  return (
    <View style={styles.container}>
      <BookCover title={title} width={COVER_WIDTH} />
      <Text role="heading" variant="pageTitle" isCentered>
        {title.title}
      </Text>
      <View style={styles.progress}>
        <ProgressBar value={download.progress} label={t('download.label')} />
        <View style={styles.figures}>
          <Text variant="labelSmall">{t(`download.${status}.title`)}</Text>
          <Caption>
            {t('download.progress', {
              percent: formatPercent(download.progress),
              size: formatMegabytes(title.fileSizeBytes),
            })}
          </Caption>
        </View>
      </View>
      <Text color="onSurfaceVariant" isCentered>
        {t(`download.${status}.message`)}
      </Text>
      <Button
        label={t(`download.${status}.action`)}
        mode={isIdle ? 'filled' : 'outlined'}
        onPress={toggleDownload}
      />
    </View>
  );
}

function DownloadStatus({ title }) {
  const { t } = useTranslation('reader');
  const getErrorMessage = useErrorMessage();
  const download = useDownload(title.id);
  const { startDownload } = useDownloadActions();

  if (download.status === 'insufficientSpace') {
    return (
      <InsufficientSpace
        megabytesToFree={download.megabytesToFree}
        onRetry={() => startDownload(title.id)}
      />
    );
  }
  if (download.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('download.failed')}
        message={getErrorMessage({ code: download.errorCode })}
        actionLabel={t('common:retry')}
        onAction={() => startDownload(title.id)}
      />
    );
  }
  return <DownloadProgress title={title} download={download} />;
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: SPACING.xl,
    paddingTop: 48,
  },
  progress: { alignSelf: 'stretch', gap: SPACING.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default DownloadStatus;

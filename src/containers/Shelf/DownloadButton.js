import { useTranslation } from 'react-i18next';

import { useDownloadActions } from '../../store/bookDownloads';
import LendingButton from '../Lending/LendingButton';

const START_LABELS = {
  none: 'download',
  paused: 'resume',
  waitingForWifi: 'useMobileData',
  insufficientSpace: 'retry',
  failed: 'retry',
};

/** Starts, resumes or pauses a download that is not complete. */
function DownloadButton({ title, status }) {
  const { t } = useTranslation('shelf');
  const { startDownload, pauseDownload } = useDownloadActions();
  const startLabel = START_LABELS[status];

  if (!startLabel) {
    return (
      <LendingButton
        mode="tonal"
        worksOffline
        label={t('downloadActions.pause')}
        title={title}
        onPress={() => pauseDownload(title.id)}
      />
    );
  }
  return (
    <LendingButton
      mode="tonal"
      label={t(`downloadActions.${startLabel}`)}
      title={title}
      onPress={() =>
        startDownload(title.id, { allowCellular: status === 'waitingForWifi' })
      }
    />
  );
}

export default DownloadButton;

import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useReadingProgress } from '../../store/readingState';
import { SPACING } from '../../theme';
import { formatMegabytes, formatPercent } from '../../utils/format';

const IDLE_STATUSES = ['none', 'complete', 'expired'];
const FAILED_STATUSES = ['failed', 'insufficientSpace'];

/** Shows the download while one is under way, else the reading progress. */
function LoanProgress({ title, download }) {
  const { t } = useTranslation('shelf');
  const readingProgress = useReadingProgress()[title.id]?.progress ?? 0;
  const isIdle = IDLE_STATUSES.includes(download.status);
  const hasFailed = FAILED_STATUSES.includes(download.status);

  return (
    <>
      <ProgressBar
        value={isIdle ? readingProgress : download.progress}
        style={styles.bar}
      />
      <Text variant="caption" color={hasFailed ? 'error' : 'onSurfaceVariant'}>
        {t(`download.${download.status}`, {
          percent: formatPercent(readingProgress),
          received: formatMegabytes(download.progress * title.fileSizeBytes),
          total: formatMegabytes(title.fileSizeBytes),
          megabytes: download.megabytesToFree,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});

export default LoanProgress;

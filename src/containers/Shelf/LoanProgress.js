import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import ProgressBar from '../../components/ProgressBar';
import { useReadingProgress } from '../../store/readingState';
import { SPACING } from '../../theme';
import { formatMegabytes, formatPercent } from '../../utils/format';
import Caption from '../../components/Caption';

const IDLE_STATUSES = ['none', 'complete', 'expired'];

/** Shows the download while one is under way, else the reading progress. */
function LoanProgress({ title, download }) {
  const { t } = useTranslation('shelf');
  const readingProgress = useReadingProgress()[title.id]?.progress ?? 0;
  const isIdle = IDLE_STATUSES.includes(download.status);

  return (
    <>
      <ProgressBar
        value={isIdle ? readingProgress : download.progress}
        style={styles.bar}
      />
      <Caption>
        {t(`download.${download.status}`, {
          percent: formatPercent(readingProgress),
          received: formatMegabytes(download.progress * title.fileSizeBytes),
          total: formatMegabytes(title.fileSizeBytes),
          megabytes: download.megabytesToFree,
        })}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});

export default LoanProgress;

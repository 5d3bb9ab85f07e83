import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../components/useLargeText';
import { useDownload } from '../../store/bookDownloads';
import { useNow } from '../../store/time';
import { describeDueDate } from '../../utils/dueDate';
import LendingButton from '../Lending/LendingButton';
import { useLendingActions } from '../Lending/useLendingActions';
import Caption from '../../components/Caption';
import DownloadButton from './DownloadButton';
import LoanProgress from './LoanProgress';
import ShelfCard from './ShelfCard';

/** Returns why a loan in its renewal period cannot be renewed, or null. */
function getRenewalRefusal({ title, renewalsLeft }) {
  if (!title.active) {
    return 'withdrawn';
  }
  if (renewalsLeft === 0) {
    return 'limit';
  }
  return title.queueLength > 0 ? 'queue' : null;
}

function LoanCard({ loan }) {
  const { t } = useTranslation('lending');
  const now = useNow();
  const secondaryMode = useLargeText() ? 'outlined' : 'text';
  const { openReader, requestRenewal, confirmReturn } = useLendingActions();
  const { title } = loan;
  const download = useDownload(title.id);
  const isInRenewalPeriod = !isBefore(now, loan.renewableFrom);
  const renewalRefusal = getRenewalRefusal(loan);

  const actions = (
    <>
      {download.status === 'complete' ? (
        <LendingButton
          worksOffline
          label={t('read')}
          title={title}
          onPress={() => openReader(title)}
        />
      ) : (
        <DownloadButton title={title} status={download.status} />
      )}
      {isInRenewalPeriod && !renewalRefusal && (
        <LendingButton
          mode={secondaryMode}
          label={t('renew')}
          title={title}
          onPress={() => requestRenewal(loan)}
        />
      )}
      <LendingButton
        mode={secondaryMode}
        label={t('return')}
        title={title}
        onPress={() => confirmReturn(loan)}
      />
    </>
  );

  return (
    <ShelfCard
      title={title}
      badge={describeDueDate(loan.dueAt, now, t)}
      actions={actions}>
      <LoanProgress title={title} download={download} />
      {isInRenewalPeriod && renewalRefusal && (
        <Caption>{t(`shelf:renewalRefusals.${renewalRefusal}`)}</Caption>
      )}
    </ShelfCard>
  );
}

export default LoanCard;

import { useTranslation } from 'react-i18next';

import LendingButton from '../Lending/LendingButton';
import { useLendingActions } from '../Lending/useLendingActions';
import Caption from '../../components/Caption';
import ShelfCard from './ShelfCard';

/** A loan that passed its due date while the server could not be reached. */
function ExpiredLoanCard({ loan }) {
  const { t } = useTranslation('shelf');
  const { openReader } = useLendingActions();
  const { title } = loan;

  return (
    <ShelfCard
      title={title}
      badge={{
        tone: 'error',
        icon: 'clock-alert-outline',
        label: t('expired.badge'),
      }}
      actions={
        <LendingButton
          mode="tonal"
          worksOffline
          label={t('expired.open')}
          title={title}
          onPress={() => openReader(title)}
        />
      }>
      <Caption>{t('download.expired')}</Caption>
    </ShelfCard>
  );
}

export default ExpiredLoanCard;

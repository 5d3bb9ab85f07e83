import { useTranslation } from 'react-i18next';

import { useNow } from '../../store/time';
import { formatHoldCountdown } from '../../utils/dueDate';
import LendingButton from '../Lending/LendingButton';
import { useLendingActions } from '../Lending/useLendingActions';
import Caption from '../../components/Caption';
import ShelfCard from './ShelfCard';

function HoldCard({ hold }) {
  const { t } = useTranslation('lending');
  const now = useNow();
  const { borrowAndRead, confirmLeaveQueue } = useLendingActions();
  const { title } = hold;
  const isReady = hold.state === 'ready';

  const badge = isReady
    ? { tone: 'success', icon: 'check-circle', label: t('shelf:queue.ready') }
    : {
        tone: 'warning',
        icon: 'account-clock',
        label: t('shelf:queue.position', { position: hold.position }),
      };

  const actions = (
    <>
      {isReady && (
        <LendingButton
          label={t('borrow')}
          title={title}
          onPress={() => borrowAndRead(title)}
        />
      )}
      <LendingButton
        mode={isReady ? 'text' : 'outlined'}
        label={t('leaveQueue')}
        title={title}
        onPress={() => confirmLeaveQueue(hold)}
      />
    </>
  );

  return (
    <ShelfCard title={title} badge={badge} actions={actions}>
      <Caption>
        {isReady
          ? formatHoldCountdown(hold.expiresAt, now, t)
          : t('wait', { count: hold.estimatedWaitDays })}
      </Caption>
    </ShelfCard>
  );
}

export default HoldCard;

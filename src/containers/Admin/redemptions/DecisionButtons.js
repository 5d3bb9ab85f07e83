import { useTranslation } from 'react-i18next';

import ActionHint from '../../../components/ActionHint';
import Button from '../../../components/Button';
import EqualWidthRow from '../../../components/EqualWidthRow';
import Notice from '../../../components/Notice';
import { useConfirm } from '../../../components/useConfirm';
import { useToast } from '../../../components/useToast';
import { useRedemptionActions } from '../../../store/admin/redemptions';
import { useIsOffline } from '../../../store/connection';
import { useSession } from '../../../store/session';
import { joinLabel } from '../../../utils/format';

function DecisionButton({ redemption, state, isDisabled }) {
  const { t } = useTranslation('admin', {
    keyPrefix: `redemptions.decisions.${state}`,
  });
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const { decideRedemption } = useRedemptionActions();
  const { id, rewardName, readerName, claimCode, cost } = redemption;
  const isRejection = state === 'rejected';

  async function saveDecision() {
    await decideRedemption(id, state);
    showMessage(t('done'));
  }

  function confirmDecision() {
    confirm({
      title: t('title'),
      message: t('message', { rewardName, readerName, claimCode, count: cost }),
      confirmLabel: t('confirm'),
      isDestructive: isRejection,
      onConfirm: saveDecision,
    });
  }

  return (
    <Button
      isCompact
      mode={isRejection ? 'outlined' : 'filled'}
      label={t('label')}
      aria-label={joinLabel([t('label'), rewardName, readerName])}
      isDisabled={isDisabled}
      onPress={confirmDecision}
    />
  );
}

function DecisionButtons({ redemption }) {
  const { t } = useTranslation('admin');
  const isOffline = useIsOffline();
  const { user } = useSession();

  if (redemption.userId === user.id) {
    return (
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t('errors:own_redemption')}
      />
    );
  }
  return (
    <>
      <EqualWidthRow>
        {['rejected', 'fulfilled'].map(state => (
          <DecisionButton
            key={state}
            redemption={redemption}
            state={state}
            isDisabled={isOffline}
          />
        ))}
      </EqualWidthRow>
      {isOffline && <ActionHint>{t('offline')}</ActionHint>}
    </>
  );
}

export default DecisionButtons;

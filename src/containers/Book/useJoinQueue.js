import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/useConfirm';
import { useToast } from '../../components/useToast';
import { useServices } from '../../ServicesContext';
import { useHoldActions, useHolds } from '../../store/holds';
import { useNotificationPermission } from '../../store/inbox';
import { useLimitDialog } from '../Lending/useLimitDialog';

/**
 * Returns a function that joins a title's queue. On a user's only queue it then
 * explains notifications before the system asks for permission.
 */
export function useJoinQueue() {
  const { t } = useTranslation('book');
  const { accessibility } = useServices();
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const holds = useHolds();
  const { joinQueue } = useHoldActions();
  const handleLimitError = useLimitDialog();
  const { permission, requestPermission } = useNotificationPermission();

  async function enableNotifications() {
    if ((await requestPermission()) !== 'granted') {
      showMessage(t('permission.denied'));
    }
  }

  async function joinTitleQueue(title) {
    const { position } = await joinQueue(title.id);
    accessibility.announce(t('lending:position', { position }));

    if (permission !== 'granted' && holds.items.length === 0) {
      confirm({
        title: t('permission.title'),
        message: t('permission.message'),
        confirmLabel: t('permission.confirm'),
        cancelLabel: t('permission.cancel'),
        onConfirm: enableNotifications,
      });
    }
  }

  return title => joinTitleQueue(title).catch(handleLimitError);
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/useConfirm';
import { useToast } from '../../components/useToast';
import { useHoldActions } from '../../store/holds';
import { useLoanActions } from '../../store/loans';
import { formatShortDate } from '../../utils/format';
import { useLimitDialog } from './useLimitDialog';

/** The store's lending actions with their dialogs, messages and navigation. */
export function useLendingActions() {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const { borrowTitle, renewLoan, returnLoan } = useLoanActions();
  const { leaveQueue } = useHoldActions();
  const handleLimitError = useLimitDialog();

  function openReader(title, passage) {
    navigation.navigate('Reader', { titleId: title.id, passage });
  }

  async function borrowAndRead(title, passage) {
    try {
      await borrowTitle(title.id);
      openReader(title, passage);
    } catch (error) {
      handleLimitError(error);
    }
  }

  async function requestRenewal(loan) {
    const { dueAt } = await renewLoan(loan);
    showMessage(t('renewed', { date: formatShortDate(dueAt) }));
  }

  function confirmReturn(loan) {
    confirm({
      title: t('returnDialog.title'),
      message: t('returnDialog.message', { title: loan.title.title }),
      confirmLabel: t('returnDialog.confirm'),
      cancelLabel: t('returnDialog.cancel'),
      async onConfirm() {
        await returnLoan(loan);
        showMessage(t('returned'));
      },
    });
  }

  function confirmLeaveQueue(hold) {
    confirm({
      title: t('leaveDialog.title'),
      message: t(`leaveDialog.${hold.state}`, { title: hold.title.title }),
      confirmLabel: t('leaveQueue'),
      cancelLabel: t('leaveDialog.cancel'),
      isDestructive: true,
      async onConfirm() {
        await leaveQueue(hold);
        showMessage(t('leftQueue'));
      },
    });
  }

  return {
    openReader,
    borrowAndRead,
    requestRenewal,
    confirmReturn,
    confirmLeaveQueue,
  };
}

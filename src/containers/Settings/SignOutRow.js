import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import { useConfirm } from '../../components/useConfirm';
import { useAccountActions } from '../../store/session';

function SignOutRow() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const { signOut } = useAccountActions();

  function confirmDiscard(unsentChangeCount) {
    confirm({
      title: t('signOut.unsent.title'),
      message: t('signOut.unsent.message', { count: unsentChangeCount }),
      confirmLabel: t('signOut.unsent.confirm'),
      cancelLabel: t('signOut.cancel'),
      isDestructive: true,
      onConfirm: () => signOut({ discardUnsentChanges: true }),
    });
  }

  async function attemptSignOut() {
    try {
      await signOut();
    } catch (error) {
      if (error.code !== 'unsent_changes') {
        throw error;
      }
      confirmDiscard(error.unsentChangeCount);
    }
  }

  function confirmSignOut() {
    confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      onConfirm: attemptSignOut,
    });
  }

  return (
    <MenuRow
      icon="logout"
      label={t('signOut.label')}
      onPress={confirmSignOut}
    />
  );
}

export default SignOutRow;

import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks before the user leaves a form while `isDirty`. Returns `leaveScreen`,
 * which goes back without asking, for use after a save.
 */
export function useLeaveGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const resumeNavigation = () => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      resumeNavigation();
      return;
    }
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      onConfirm: resumeNavigation,
    });
  });

  return function leaveScreen() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}

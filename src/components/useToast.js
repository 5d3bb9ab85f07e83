import { useMemo } from 'react';
import Toast from 'react-native-toast-message';

import { useServices } from '../ServicesContext';
import { useErrorMessage } from './useErrorMessage';

export function useToast() {
  const { accessibility } = useServices();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    function showToast(type, message) {
      Toast.show({ type, text1: message });
      accessibility.announce(message);
    }

    return {
      showMessage: message => showToast('success', message),
      showError: error => showToast('error', getErrorMessage(error)),
    };
  }, [accessibility, getErrorMessage]);
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/useConfirm';
import { useErrorMessage } from '../../components/useErrorMessage';
import { getShelfRoute } from '../../utils/routes';

const SEGMENTS_BY_ERROR_CODE = { loan_limit: 'loans', hold_limit: 'queue' };

/**
 * Returns a rejection handler that offers My Shelf at the loan or hold limit
 * and rethrows any other error.
 */
export function useLimitDialog() {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  return function handleLimitError(error) {
    const segment = SEGMENTS_BY_ERROR_CODE[error.code];
    if (!segment) {
      throw error;
    }
    confirm({
      title: t(`limitDialog.${error.code}.title`),
      message: getErrorMessage(error),
      confirmLabel: t(`limitDialog.${error.code}.confirm`),
      onConfirm: () => navigation.navigate(...getShelfRoute(segment)),
    });
  };
}

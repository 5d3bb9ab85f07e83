import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import { OfflineContext } from './OfflineContext';
import { useErrorMessage } from './useErrorMessage';

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = useContext(OfflineContext);
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? t('offline.notSaved') : t('loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}

export default ErrorState;

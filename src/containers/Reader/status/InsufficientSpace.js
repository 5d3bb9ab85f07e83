import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';

function InsufficientSpace({ megabytesToFree, onRetry }) {
  const { t } = useTranslation('reader');

  return (
    <EmptyState
      icon="harddisk"
      title={t('insufficientSpace.title', { megabytes: megabytesToFree })}
      message={t('insufficientSpace.message')}
      actionLabel={t('common:retry')}
      onAction={onRetry}
    />
  );
}

export default InsufficientSpace;

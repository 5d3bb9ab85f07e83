import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { getShelfRoute } from '../../utils/routes';

function EmptyNotebook() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="notebook-outline"
      title={t('notebook.emptyTitle')}
      message={t('notebook.emptyMessage')}
      actionLabel={t('common:tabs.ShelfTab')}
      onAction={() => navigation.navigate(...getShelfRoute('loans'))}
    />
  );
}

export default EmptyNotebook;

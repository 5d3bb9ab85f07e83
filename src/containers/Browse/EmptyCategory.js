import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { useSession } from '../../store/session';
import BrowsePrompt from './BrowsePrompt';

function EmptyCategory() {
  const { t } = useTranslation('browse', { keyPrefix: 'emptyCategory' });
  const navigation = useNavigation();
  const { role } = useSession().user;

  if (role !== 'librarian') {
    return <BrowsePrompt title={t('title')} message={t('message')} />;
  }
  return (
    <EmptyState
      title={t('title')}
      message={t('librarianMessage')}
      actionLabel={t('librarianAction')}
      onAction={() => navigation.navigate('AdminTitle')}
    />
  );
}

export default EmptyCategory;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { useSession } from '../../store/session';

function EmptyLibrary({ onRefresh }) {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { role } = useSession().user;

  return (
    <EmptyState
      title={t('emptyLibrary.title')}
      message={t(`emptyLibrary.${role}.message`)}
      actionLabel={t(`emptyLibrary.${role}.action`)}
      onAction={
        role === 'librarian' ? () => navigation.navigate('Admin') : onRefresh
      }
    />
  );
}

export default EmptyLibrary;

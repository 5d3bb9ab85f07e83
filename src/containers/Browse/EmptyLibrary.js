import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import { useSession } from '../../store/session';
import { getTabRoute } from '../../utils/routes';

function EmptyLibrary() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { role } = useSession().user;
  const nextRoute = role === 'librarian' ? ['Admin'] : getTabRoute('EventsTab');

  return (
    <EmptyState
      title={t('emptyLibrary.title')}
      message={t(`emptyLibrary.${role}.message`)}
      actionLabel={t(`emptyLibrary.${role}.action`)}
      onAction={() => navigation.navigate(...nextRoute)}
    />
  );
}

export default EmptyLibrary;

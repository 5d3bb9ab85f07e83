import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { useNotificationActions, useNotifications } from '../../store/inbox';
import { getNotificationRoute } from '../../utils/routes';
import BrowsePrompt from '../Browse/BrowsePrompt';
import NotificationRow from './NotificationRow';

function InboxScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { showError } = useToast();
  const notifications = useNotifications();
  const { markNotificationsRead } = useNotificationActions();
  const unreadIds = notifications.items
    .filter(item => !item.readAt)
    .map(item => item.id);

  function openNotification(notification) {
    if (!notification.readAt) {
      markNotificationsRead([notification.id]).catch(showError);
    }
    navigation.navigate(...getNotificationRoute(notification));
  }

  return (
    <Screen
      title={t('inbox.title')}
      actions={
        unreadIds.length > 0 && (
          <IconButton
            icon="check-all"
            label={t('inbox.markAllRead')}
            onPress={() => markNotificationsRead(unreadIds)}
          />
        )
      }>
      <QueryList
        query={notifications}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <BrowsePrompt
            icon="bell-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
      />
    </Screen>
  );
}

export default InboxScreen;

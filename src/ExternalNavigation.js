import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useServices } from './ServicesContext';
import { useNotificationPress } from './store/inbox';
import { getLinkRoute, getNotificationRoute } from './utils/routes';

/** Opens the screen of a pressed notification or a civicshelf:// link. */
function ExternalNavigation() {
  const navigation = useNavigation();
  const { links } = useServices();

  useNotificationPress(notification =>
    navigation.navigate(...getNotificationRoute(notification)),
  );

  useEffect(() => {
    function openLink(url) {
      const route = url && getLinkRoute(url);
      if (route) {
        navigation.navigate(...route);
      }
    }

    links.getInitialUrl().then(openLink);
    return links.onUrl(openLink);
  }, [links, navigation]);

  return null;
}

export default ExternalNavigation;

import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useAtom, useAtomValue } from 'jotai';

import { listNotifications } from '../api/notifications';
import { useServices } from '../ServicesContext';
import { notificationPermissionAtom, pendingPressAtom } from './atoms';
import { useListQuery } from './queries';
import { useAccount } from './StoreContext';

export function useNotifications() {
  const { clock, readMarks } = useAccount();
  const readIds = useAtomValue(readMarks.readIdsAtom);
  const list = useListQuery({
    queryKey: ['notifications'],
    fetchPage: (client, cursor) => listNotifications(client, { cursor }),
  });
  const items = useMemo(() => {
    const readAt = new Date(clock.getNow()).toISOString();
    return list.items.map(item =>
      !item.readAt && readIds.includes(item.id) ? { ...item, readAt } : item,
    );
  }, [list.items, readIds, clock]);

  return { ...list, items };
}

export function useUnreadNotificationCount() {
  return useNotifications().items.filter(item => !item.readAt).length;
}

export function useNotificationActions() {
  return { markNotificationsRead: useAccount().readMarks.markRead };
}

export function useNotificationPermission() {
  const { notifications } = useServices();
  const [permission, setPermission] = useAtom(notificationPermissionAtom);
  const requestPermission = useCallback(async () => {
    const result = await notifications.requestPermission();
    setPermission(result);
    return result;
  }, [notifications, setPermission]);

  return {
    permission,
    requestPermission,
    openSettings: notifications.openSettings,
  };
}

/** Calls `handler` once for each press, including a press from before the mount. */
export function useNotificationPress(handler) {
  const [press, setPress] = useAtom(pendingPressAtom);
  const handlePress = useEffectEvent(handler);

  useEffect(() => {
    if (press) {
      setPress(null);
      handlePress({ titleId: null, ...press });
    }
  }, [press, setPress]);
}

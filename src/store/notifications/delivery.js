import { listNotifications } from '../../api/notifications';
import { coalesceCalls } from '../../utils/coalesceCalls';
import {
  CIRCULATION_QUERY_ROOTS,
  invalidateQueryRoots,
  REWARD_QUERY_ROOTS,
} from '../account/queryCache';
import { readProperty, writeProperty } from '../database/properties';
import { filterShownIds, insertShownId } from '../database/shownNotifications';
import { buildContent, isTypeEnabled } from './content';
import { buildDueReminder } from './reminders';

const BASELINE_PROPERTY = 'notificationBaseline';
const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** Shows each server notification at most once, whichever channel brings it first. */
export function createNotificationDelivery(context) {
  const {
    services,
    t,
    store,
    database,
    client,
    queryClient,
    clock,
    tasks,
    user,
    loans,
    holds,
  } = context;

  /** A notification carries no state; it only says what to fetch again. */
  async function refetchSubject({ type, refetchDelayMs = 0 }) {
    if (type === 'event') {
      // Every connected reader receives an event, so the server spreads their requests.
      setTimeout(
        () => invalidateQueryRoots(queryClient, ['notifications', 'events']),
        refetchDelayMs,
      );
    } else if (type === 'redemption') {
      invalidateQueryRoots(queryClient, [
        'notifications',
        ...REWARD_QUERY_ROOTS,
      ]);
      await user.refresh();
    } else {
      invalidateQueryRoots(queryClient, [
        'notifications',
        ...CIRCULATION_QUERY_ROOTS,
      ]);
      await Promise.all([loans.refresh(), holds.refresh()]);
    }
  }

  /** Returns the device reminder for the same due date, once its time has come. */
  function findDueReminder({ type, refId }) {
    return store
      .get(loans.activeAtom)
      .map(buildDueReminder)
      .find(
        reminder =>
          reminder.type === type &&
          reminder.refId === refId &&
          reminder.time <= clock.getNow() + CLOCK_TOLERANCE_MS,
      );
  }

  function isOutdated(notification) {
    if (notification.type === 'queue') {
      return !store
        .get(holds.activeAtom)
        .some(hold => hold.id === notification.refId);
    }
    return notification.type === 'due' && !findDueReminder(notification);
  }

  async function displayOnce(notification) {
    const reminder = findDueReminder(notification);
    const isNew =
      (await insertShownId(database, notification.id)) &&
      (!reminder || (await insertShownId(database, reminder.id)));
    if (isNew && isTypeEnabled(store.get(user.valueAtom), notification.type)) {
      await services.notifications.display(buildContent(t, notification));
    }
  }

  // Notifications from before the sign-in appear in the inbox only.
  async function loadBaseline(notifications) {
    const savedBaseline = await readProperty(database, BASELINE_PROPERTY);
    if (savedBaseline !== null) {
      return savedBaseline;
    }
    const baseline = Math.max(
      0,
      ...notifications.map(({ createdAt }) => Date.parse(createdAt)),
    );
    await writeProperty(database, BASELINE_PROPERTY, baseline);
    return baseline;
  }

  async function listMissed() {
    const { items } = await listNotifications(client);
    const baseline = await loadBaseline(items);
    const shownIds = await filterShownIds(
      database,
      items.map(({ id }) => id),
    );
    return items.filter(
      ({ id, createdAt, readAt }) =>
        !readAt && Date.parse(createdAt) > baseline && !shownIds.includes(id),
    );
  }

  async function deliverMissed() {
    const notifications = await listMissed();
    const types = new Set(notifications.map(({ type }) => type));
    await Promise.all([...types].map(type => refetchSubject({ type })));
    for (const notification of notifications.toReversed()) {
      await (isOutdated(notification)
        ? insertShownId(database, notification.id)
        : displayOnce(notification));
    }
  }

  function deliverPush(notification) {
    tasks.run(() => displayOnce(notification));
    tasks.run(() => refetchSubject(notification));
  }

  return { deliverPush, deliverMissed: coalesceCalls(deliverMissed) };
}

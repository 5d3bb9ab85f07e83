import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { coalesceCalls } from '../../utils/coalesceCalls';
import { notificationPermissionAtom } from '../atoms';
import { insertShownId } from '../database/shownNotifications';
import { buildContent, isTypeEnabled } from './content';

const DUE_LEAD_TIME_MS = hoursToMilliseconds(24);
const HOLD_LEAD_TIME_MS = hoursToMilliseconds(6);
// notifee throws for a timestamp that has passed by the time it is validated.
const MIN_SCHEDULE_DELAY_MS = 1000;

// The id contains the time, so a renewal replaces the reminder.
function buildReminder(type, { id, titleId, title }, time) {
  return {
    id: `${type}.${id}.${time}`,
    type,
    refId: id,
    titleId,
    subject: title.title,
    time,
  };
}

export function buildDueReminder(loan) {
  return buildReminder('due', loan, Date.parse(loan.dueAt) - DUE_LEAD_TIME_MS);
}

function buildHoldReminder(hold) {
  const time = Date.parse(hold.expiresAt) - HOLD_LEAD_TIME_MS;
  return { ...buildReminder('queue', hold, time), textKey: 'hold_expiring' };
}

function listReminders({ store, user, loans, holds }) {
  if (store.get(notificationPermissionAtom) !== 'granted') {
    return [];
  }
  const readyHolds = store
    .get(holds.activeAtom)
    .filter(hold => hold.state === 'ready');
  return [
    ...store.get(loans.activeAtom).map(buildDueReminder),
    ...readyHolds.map(buildHoldReminder),
  ].filter(({ type }) => isTypeEnabled(store.get(user.valueAtom), type));
}

/** Returns a function that makes the scheduled reminders match the loans and holds. */
export function createReminderScheduler(context) {
  const { services, t, database, clock } = context;
  const { notifications } = services;

  async function scheduleReminder(reminder) {
    const timestamp = clock.convertToDeviceTime(reminder.time);
    if (reminder.time > clock.getNow() + MIN_SCHEDULE_DELAY_MS) {
      await notifications.schedule({ ...buildContent(t, reminder), timestamp });
      await insertShownId(database, reminder.id);
    }
  }

  return coalesceCalls(async () => {
    const reminders = listReminders(context);
    for (const id of await notifications.listScheduledIds()) {
      if (!reminders.some(reminder => reminder.id === id)) {
        await notifications.cancel(id);
      }
    }
    for (const reminder of reminders) {
      await scheduleReminder(reminder);
    }
  });
}

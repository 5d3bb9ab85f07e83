import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatShortDate, formatTime } from './format';

const MINUTES_PER_HOUR = 60;
const DUE_SOON_DAYS = 3;

/** Returns the Badge props that state when a loan ends. */
export function describeDueDate(dueAt, now, t) {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount > DUE_SOON_DAYS) {
    return { label: t('common:due.onDate', { date: formatShortDate(dueAt) }) };
  }
  return {
    tone: 'warning',
    icon: 'clock-outline',
    label: formatDueCountdown(dueAt, now, t),
  };
}

export function formatDueCountdown(dueAt, now, t) {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount <= 0) {
    return t('common:due.today', { time: formatTime(dueAt) });
  }
  return dayCount === 1
    ? t('common:due.tomorrow')
    : t('common:due.inDays', { count: dayCount });
}

/** States how long a ready hold lasts: in hours, and in minutes near its end. */
export function formatHoldCountdown(expiresAt, now, t) {
  const minuteCount = differenceInMinutes(expiresAt, now, {
    roundingMethod: 'ceil',
  });
  if (minuteCount < 2 * MINUTES_PER_HOUR) {
    return t('common:held.minutes', { count: minuteCount });
  }
  return t('common:held.hours', {
    count: Math.round(minuteCount / MINUTES_PER_HOUR),
  });
}

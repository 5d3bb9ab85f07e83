import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';

import { formatShortDate, formatTime } from './format';

const WEB_LINK_PATTERN = /https?:\/\/[^\s<>"“”]*[^\s<>"“”.,;:!?)']/gi;

function formatDay(date) {
  return format(date, 'EEEE d MMMM yyyy');
}

export function describeEventVenue({ venue, online }, t) {
  if (!online) {
    return { icon: 'map-marker-outline', label: venue };
  }
  return {
    icon: 'video-outline',
    label: venue ? t('events:venueAndOnline', { venue }) : t('events:online'),
  };
}

/** Returns the distinct web addresses in `body`, without trailing punctuation. */
export function listEventLinks({ body }) {
  return [...new Set(body.match(WEB_LINK_PATTERN))];
}

/** The time on an event's card: its start, or its end when that matters more. */
export function formatEventSummary({ startsAt, endsAt }, now, t) {
  if (!isSameDay(startsAt, endsAt)) {
    return t('events:until', { end: formatShortDate(endsAt) });
  }
  return isAfter(now, startsAt)
    ? t('events:until', { end: formatTime(endsAt) })
    : formatTime(startsAt);
}

/** Returns the two lines that state an event's whole schedule. */
export function describeEventSchedule({ startsAt, endsAt }, t) {
  if (isSameDay(startsAt, endsAt)) {
    return {
      label: formatDay(startsAt),
      detail: `${formatTime(startsAt)}–${formatTime(endsAt)}`,
    };
  }
  return {
    label: `${formatDay(startsAt)}, ${formatTime(startsAt)}`,
    detail: t('events:until', {
      end: `${formatDay(endsAt)}, ${formatTime(endsAt)}`,
    }),
  };
}

import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { isAfter } from 'date-fns/isAfter';
import { startOfHour } from 'date-fns/startOfHour';

const DEFAULT_DURATION_HOURS = 2;

export function buildNewEvent(now) {
  const startsAt = startOfHour(addWeeks(now, 1));
  return {
    title: '',
    body: '',
    venue: '',
    online: false,
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, DEFAULT_DURATION_HOURS).toISOString(),
  };
}

export function getFormValues({
  title,
  body,
  venue,
  online,
  startsAt,
  endsAt,
}) {
  return { title, body, venue, online, startsAt, endsAt };
}

export function findVenueErrors({ venue, online }, t) {
  return online || venue.trim() !== ''
    ? []
    : [{ name: 'venue', message: t('admin:event.venueRequired') }];
}

export function findPublishingErrors(values, now, t) {
  const errors = findVenueErrors(values, t);
  if (!isAfter(values.endsAt, now)) {
    errors.push({ name: 'endsAt', message: t('admin:event.alreadyEnded') });
  }
  return errors;
}

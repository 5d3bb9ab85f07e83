import CalendarEvents from 'react-native-calendar-events';

// Without a calendarId, Android writes to calendar 1, which may be absent or read-only.
async function findWritableCalendar() {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter(
    ({ allowsModifications }) => allowsModifications,
  );
  return (
    writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0]
  );
}

/** @returns {Promise<'added' | 'denied' | 'no_calendar'>} */
async function addEvent({ title, notes, location, startsAt, endsAt }) {
  if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
    return 'denied';
  }
  const writableCalendar = await findWritableCalendar();
  if (!writableCalendar) {
    return 'no_calendar';
  }
  await CalendarEvents.saveEvent(title, {
    calendarId: writableCalendar.id,
    startDate: new Date(startsAt).toISOString(),
    endDate: new Date(endsAt).toISOString(),
    location: location ?? '',
    // iOS reads notes; Android reads description.
    notes: notes ?? '',
    description: notes ?? '',
  });
  return 'added';
}

export const calendar = { addEvent };

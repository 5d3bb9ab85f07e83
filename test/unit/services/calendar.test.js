import CalendarEvents from 'react-native-calendar-events';

import { calendar } from '../../../src/services/calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
}));

const EVENT = {
  title: 'Open day',
  notes: 'Guided tour',
  location: 'Main hall',
  startsAt: '2027-03-01T10:00:00Z',
  endsAt: '2027-03-01T12:00:00Z',
};
const READ_ONLY = { id: '1', allowsModifications: false, isPrimary: true };
const SECONDARY = { id: '2', allowsModifications: true, isPrimary: false };
const PRIMARY = { id: '3', allowsModifications: true, isPrimary: true };

function expectSavedDetails(details) {
  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith(
    EVENT.title,
    expect.objectContaining(details),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.requestPermissions.mockResolvedValue('authorized');
  CalendarEvents.findCalendars.mockResolvedValue([PRIMARY]);
});

it.each([
  ['added', 'authorized', [PRIMARY]],
  ['denied', 'denied', [PRIMARY]],
  ['no_calendar', 'authorized', [READ_ONLY]],
  ['no_calendar', 'authorized', []],
])(
  'returns %s for permission %s and calendars %j',
  async (expected, permission, calendars) => {
    CalendarEvents.requestPermissions.mockResolvedValue(permission);
    CalendarEvents.findCalendars.mockResolvedValue(calendars);

    expect(await calendar.addEvent(EVENT)).toBe(expected);
  },
);

it.each([
  ['the primary writable calendar', [READ_ONLY, SECONDARY, PRIMARY], PRIMARY],
  [
    'another calendar when the primary one is read-only',
    [READ_ONLY, SECONDARY],
    SECONDARY,
  ],
])('writes to %s', async (_name, calendars, expected) => {
  CalendarEvents.findCalendars.mockResolvedValue(calendars);

  await calendar.addEvent(EVENT);

  expectSavedDetails({ calendarId: expected.id });
});

it('formats dates with the milliseconds that the native parsers require', async () => {
  await calendar.addEvent(EVENT);

  expectSavedDetails({
    startDate: '2027-03-01T10:00:00.000Z',
    endDate: '2027-03-01T12:00:00.000Z',
  });
});

it('passes the notes under the key of each platform', async () => {
  await calendar.addEvent(EVENT);

  expectSavedDetails({ notes: 'Guided tour', description: 'Guided tour' });
});

it('passes a missing location as an empty string', async () => {
  await calendar.addEvent({ ...EVENT, location: null });

  expectSavedDetails({ location: '' });
});

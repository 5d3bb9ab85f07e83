import { Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, addHours, subDays } from 'date-fns';

import {
  listAdminRows,
  pressAndWaitForToast,
  renderAdmin,
} from '../../support/adminActions';
import { pressButton } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';

async function renderTwoHourEvent() {
  const library = await createLibrary();
  const event = await library.createEvent();
  await renderAdmin({ library, section: 'Events' });
  await pressButton(/Published$/);
  return { library, event };
}

async function findPicker(label) {
  if (Platform.OS === 'ios') {
    return screen.findByLabelText(label);
  }
  await pressButton(new RegExp(`^${label}`));
  return screen.findByTestId('date-time-picker');
}

async function selectDate(label, date) {
  const nativeEvent = { timestamp: date.getTime() };
  fireEvent(await findPicker(label), 'valueChange', { nativeEvent }, date);
}

describe('event dates', () => {
  it('keeps the duration when the start moves', async () => {
    const { library, event } = await renderTwoHourEvent();
    const startsAt = addDays(event.startsAt, 3);

    await selectDate('Start date', startsAt);
    await pressAndWaitForToast('Save', 'Changes saved');

    const [savedEvent] = await listAdminRows(library, 'events');
    expect(new Date(savedEvent.startsAt)).toEqual(startsAt);
    expect(new Date(savedEvent.endsAt)).toEqual(addHours(startsAt, 2));
  });

  it('refuses an end before the start', async () => {
    const { event } = await renderTwoHourEvent();

    await selectDate('End date', subDays(event.startsAt, 1));

    expect(
      await screen.findByText('The end cannot be before the start'),
    ).toBeOnTheScreen();
  });
});

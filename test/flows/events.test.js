import { screen } from '@testing-library/react-native';

import { pressButton, selectTab } from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { renderApp } from '../support/renderApp';

async function renderWithEvent({ isPublished, ...deviceState } = {}) {
  const library = await createLibrary();
  const event = await library.createEvent({ title: 'Open Day', isPublished });
  const device = await renderApp({
    library,
    account: await library.createReader(),
    ...deviceState,
  });
  return { device, event };
}

describe('Events', () => {
  it('lists a published event', async () => {
    await renderWithEvent();

    await selectTab('Events');

    expect(
      await screen.findByRole('button', { name: /^Open Day.*City Hall$/ }),
    ).toBeOnTheScreen();
  });

  it('shows "No upcoming events" while the only event is a draft', async () => {
    await renderWithEvent({ isPublished: false });

    await selectTab('Events');

    expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  it('saves the event that Home shows next', async () => {
    const { device, event } = await renderWithEvent();
    await pressButton(/^Open Day/);

    await pressButton('Add to calendar');

    await screen.findByText('Added to your calendar');
    expect(device.getState().calendarEvents).toMatchObject([
      { title: 'Open Day', location: 'City Hall', startsAt: event.startsAt },
    ]);
  });

  it.each([
    ['denied', 'Calendar access is off'],
    ['no_calendar', /^This phone has no calendar/],
  ])('explains the result %s', async (calendarResult, expectedText) => {
    await renderWithEvent({ calendarResult });
    await pressButton(/^Open Day/);

    await pressButton('Add to calendar');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

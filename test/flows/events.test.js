import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, selectTab } from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { renderApp } from '../support/renderApp';

async function renderWithEvent({ isPublished, body, ...deviceState } = {}) {
  const library = await createLibrary();
  const event = await library.createEvent({
    title: 'Open Day',
    isPublished,
    body,
  });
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

describe('Event detail', () => {
  it('opens a link from the description', async () => {
    const { device } = await renderWithEvent({
      body: 'Join at https://example.org/live.',
    });
    await pressButton(/^Open Day/);

    await pressControl('link', /^Open link/);

    await waitFor(() =>
      expect(device.getState().openedUrls).toEqual([
        'https://example.org/live',
      ]),
    );
  });

  it('says that an event is over when the server no longer lists it', async () => {
    const { device, event } = await renderWithEvent({ isPublished: false });

    device.openDeepLink(`civicshelf://events/${event.id}`);

    expect(await screen.findByText('This event is over')).toBeOnTheScreen();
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

import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import {
  leaveAdminSection,
  listAdminRows,
  pressAndWaitForToast,
  renderAdmin,
  SAMPLE_IMAGE,
} from '../../support/adminActions';
import { fillFields, pressButton, selectTab } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';

async function renderEventEditor(eventFields) {
  const library = await createLibrary();
  const reader = await library.createReader();
  await library.createEvent({ title: 'Open Day', ...eventFields });
  await renderAdmin({ library, section: 'Events' });
  await pressButton(/^Open Day/);
  return { reader };
}

async function renderNewEventEditor() {
  const library = await createLibrary();
  const device = await renderAdmin({ library, section: 'Events' });
  device.setPickedFile(SAMPLE_IMAGE);
  await pressButton('Add event');
  await fillFields({ Title: 'Open Day', Venue: 'City Hall' });
  return { library };
}

async function publishEvent() {
  await pressButton('Publish');
  await pressButton('Publish and notify');
  await screen.findByRole('button', { name: /^Open Day.*Published$/ });
}

describe('event editor', () => {
  it("publishes a new event to the reader's Events tab", async () => {
    await renderNewEventEditor();

    await publishEvent();
    await leaveAdminSection();
    await selectTab('Events');

    expect(
      await screen.findByRole('button', { name: /^Open Day.*City Hall$/ }),
    ).toBeOnTheScreen();
  });

  it('notifies readers once, although the event is edited afterwards', async () => {
    const { reader } = await renderEventEditor({ isPublished: false });
    await publishEvent();

    await pressButton(/^Open Day/);
    await fillFields({ Venue: 'Central Library' });
    await pressAndWaitForToast('Save', 'Changes saved');

    expect(await reader.listItems('/notifications')).toMatchObject([
      { type: 'event', subject: 'Open Day' },
    ]);
  });

  it.each([
    ['has no venue', { venue: '' }, /^Enter a venue/],
    ['has ended', { startsAt: subDays(Date.now(), 2) }, /^This is in the past/],
  ])(
    'does not publish an event that %s',
    async (_, fields, expectedMessage) => {
      await renderEventEditor({ isPublished: false, ...fields });

      await pressButton('Publish');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('saves a new event as a draft when it gets an image', async () => {
    const { library } = await renderNewEventEditor();

    await pressButton('Add image');

    await screen.findByRole('button', { name: 'Replace image' });
    expect(await listAdminRows(library, 'events')).toMatchObject([
      { title: 'Open Day', imageKey: expect.any(String), publishedAt: null },
    ]);
  });

  it('leaves without asking once the image has saved the draft', async () => {
    await renderNewEventEditor();
    await fillFields({ Title: 'Open Day ' });
    await pressButton('Add image');
    await screen.findByRole('button', { name: 'Replace image' });

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /^Open Day.*Draft$/ }),
    ).toBeOnTheScreen();
  });

  it('removes the image', async () => {
    const { library } = await renderNewEventEditor();
    await pressButton('Add image');

    await pressButton('Remove image');
    await pressButton('Remove');

    await screen.findByRole('button', { name: 'Add image' });
    expect(await listAdminRows(library, 'events')).toMatchObject([
      { imageKey: null },
    ]);
  });

  it('deletes a published event', async () => {
    await renderEventEditor();

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});

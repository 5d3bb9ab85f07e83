import { screen, waitFor } from '@testing-library/react-native';

import {
  openBookDetail,
  openProfileItem,
  pressButton,
  pressControl,
} from '../support/appActions';
import {
  createLibraryWithLentTitle,
  createLibraryWithTitle,
} from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';
import { buildSamplePdf } from '../support/sampleBooks';
import { buildJsonResponse, interceptUrl } from '../support/store/responses';

async function renderBookDetail({ library, title, account }, deviceState) {
  const device = await renderApp({ library, account, ...deviceState });
  await openBookDetail(title);
  return device;
}

describe('Book Detail', () => {
  it.each([
    [{ copiesTotal: 3 }, '3 of 3 available'],
    [{ unlimitedCopies: true }, 'Always available'],
  ])('states the availability of %j', async (titleFields, expectedText) => {
    await renderBookDetail(await createLibraryWithTitle(titleFields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('warns that a PDF is a scan', async () => {
    const file = buildSamplePdf({ pageTexts: ['', ''] });

    await renderBookDetail(await createLibraryWithTitle({ file }));

    expect(await screen.findByText(/scan with no text/)).toBeOnTheScreen();
  });

  it('collapses a long description until Show more is pressed', async () => {
    const description = 'A long sentence about liberty. '.repeat(30).trim();
    await renderBookDetail(await createLibraryWithTitle({ description }));
    expect(await screen.findByText(description)).toHaveProp('numberOfLines', 5);

    await pressButton('Show more');

    expect(screen.getByText(description)).not.toHaveProp('numberOfLines', 5);
  });

  it('leads from the loan limit to My Shelf', async () => {
    const scenario = await createLibraryWithTitle();
    for (let index = 0; index < 5; index += 1) {
      await scenario.account.borrowTitle(await scenario.library.createTitle());
    }
    await renderBookDetail(scenario);

    await pressButton('Borrow');
    await pressButton('See my loans');

    expect(await screen.findByText('5 of 5 loans')).toBeOnTheScreen();
  });

  it('shares a citation in the chosen style', async () => {
    const device = await renderBookDetail(
      await createLibraryWithTitle({
        author: 'John Stuart Mill',
        publicationYear: 1859,
      }),
    );

    await pressButton('Cite this book');
    await pressControl('radio', 'MLA');
    await pressButton('Share citation');

    await waitFor(() =>
      expect(device.getState().sharedTexts).toMatchObject([
        { message: 'Mill, John Stuart. On Liberty. 1859.' },
      ]),
    );
  });

  it('returns screen-reader focus to the button that opened a sheet', async () => {
    const device = await renderBookDetail(await createLibraryWithTitle());
    await pressButton('Cite this book');

    await pressButton('Close');

    await waitFor(() =>
      expect(device.focusedElements.at(-1)?.props.accessibilityLabel).toBe(
        'Cite this book',
      ),
    );
  });

  it('adds the book to Saved for later', async () => {
    await renderBookDetail(await createLibraryWithTitle());

    await pressButton('Save for later');

    await screen.findByRole('button', { name: 'Remove from Saved for later' });
    await pressButton('Back');
    await openProfileItem(/^Saved for later/);
    expect(
      await screen.findByRole('button', { name: /^On Liberty.*available/ }),
    ).toBeOnTheScreen();
  });

  it('removes the book from Saved for later', async () => {
    const scenario = await createLibraryWithTitle();
    await scenario.account.client.put(`/saved-titles/${scenario.title.id}`);
    await renderBookDetail(scenario);

    await pressButton('Remove from Saved for later');

    await screen.findByRole('button', { name: 'Save for later' });
    expect(await scenario.account.listItems('/saved-titles')).toEqual([]);
  });

  it('opens another book of the category', async () => {
    const scenario = await createLibraryWithTitle();
    await scenario.library.createTitle({ title: 'Leviathan' });
    await renderBookDetail(scenario);
    await screen.findByText('More in this category');

    await pressButton(/^Leviathan/);

    expect(
      await screen.findByRole('heading', { name: 'Leviathan' }),
    ).toBeOnTheScreen();
  });

  it('opens from a link at launch', async () => {
    const { library, title, account } = await createLibraryWithTitle();

    await renderApp({
      library,
      account,
      initialUrl: `civicshelf://books/${title.id}`,
    });

    expect(
      await screen.findByRole('heading', { name: 'On Liberty' }),
    ).toBeOnTheScreen();
  });
});

describe('Book Detail with every copy out', () => {
  it('estimates the wait before joining', async () => {
    await renderBookDetail(await createLibraryWithLentTitle());

    expect(
      await screen.findByText('About 14 days to wait if you join now'),
    ).toBeOnTheScreen();
  });

  it('estimates the wait after joining', async () => {
    await renderBookDetail(await createLibraryWithLentTitle(), {
      notificationPermission: 'granted',
    });

    await pressButton('Join queue');

    expect(
      await screen.findByText(/^About 14 days to wait\. We will tell you/),
    ).toBeOnTheScreen();
  });

  it('explains notifications before the system asks', async () => {
    const device = await renderBookDetail(await createLibraryWithLentTitle());

    await pressButton('Join queue');

    expect(
      await screen.findByText('Know when it is your turn'),
    ).toBeOnTheScreen();
    expect(device.getState().notificationPermission).toBe('undetermined');
  });

  it('requests permission once the user agrees', async () => {
    const device = await renderBookDetail(await createLibraryWithLentTitle());
    await pressButton('Join queue');

    await pressButton('Allow notifications');

    await waitFor(() =>
      expect(device.getState().notificationPermission).toBe('granted'),
    );
  });

  it('points to the inbox when the system prompt is refused', async () => {
    await renderBookDetail(await createLibraryWithLentTitle(), {
      notificationPromptResult: 'denied',
    });
    await pressButton('Join queue');

    await pressButton('Allow notifications');

    expect(await screen.findByText(/inbox/)).toBeOnTheScreen();
  });

  it('leads from the hold limit to Queue on My Shelf', async () => {
    const device = await renderBookDetail(await createLibraryWithLentTitle());
    interceptUrl(device, '/holds', ({ method }, sendRequest) =>
      method === 'post'
        ? buildJsonResponse(409, { code: 'hold_limit' })
        : sendRequest(),
    );

    await pressButton('Join queue');
    await pressButton('See my queues');

    expect(await screen.findByRole('tab', { name: 'Queue' })).toBeSelected();
  });

  it('leaves the queue after confirmation', async () => {
    const scenario = await createLibraryWithLentTitle();
    await scenario.account.joinQueue(scenario.title);
    await renderBookDetail(scenario);

    await pressButton('Leave queue');
    await screen.findByText('Leave the queue?');
    await pressButton('Leave queue');

    await screen.findByRole('button', { name: 'Join queue' });
    expect(await scenario.account.listItems('/holds')).toEqual([]);
  });
});

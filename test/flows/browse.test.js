import { screen, waitFor } from '@testing-library/react-native';

import {
  fillFields,
  pressButton,
  pressControl,
  selectTab,
} from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { renderApp } from '../support/renderApp';
import { recordRequests } from '../support/store/responses';

async function openBrowse() {
  const library = await createLibrary();
  await library.createTitle({ title: 'Ballot Basics', levels: ['basic'] });
  const pdfTitle = await library.createTitle({
    title: 'Voting Law',
    format: 'pdf',
    language: 'es',
    levels: ['higher'],
  });
  await library.createCategory({ name: 'Civil rights' });
  const device = await renderApp({
    library,
    account: await library.createReader(),
  });
  await selectTab('Browse');
  return { library, device, pdfTitle };
}

async function openCategory() {
  await openBrowse();
  await pressButton(/^Democracy basics/);
  await screen.findByText('2 books · Newest first');
}

function listTitleNames() {
  return screen
    .getAllByRole('button', { name: /Voter Education Office, .*(ePUB|PDF)$/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

describe('Browse', () => {
  it('counts the books of the chosen level', async () => {
    await openBrowse();

    await pressControl('radio', 'Higher');

    expect(
      await screen.findByRole('button', { name: 'Democracy basics, 1 book' }),
    ).toBeOnTheScreen();
  });

  it('says that a category has no books yet', async () => {
    await openBrowse();

    await pressButton(/^Civil rights/);

    expect(
      await screen.findByText('No books in this category yet'),
    ).toBeOnTheScreen();
  });

  it('loads a failed list again with Retry', async () => {
    const { device } = await openBrowse();
    await screen.findByRole('button', { name: /^Democracy basics/ });
    device.interceptRequests(() => ({
      status: 429,
      data: { code: 'rate_limited', message: 'limit=0' },
    }));
    await pressButton(/^Democracy basics/);
    await screen.findByText('This did not load');

    device.interceptRequests(null);
    await pressButton('Retry');

    expect(await screen.findByText('2 books · Newest first')).toBeOnTheScreen();
  });
});

describe('a category', () => {
  it('searches its titles', async () => {
    await openCategory();

    await fillFields({ 'Search in Democracy basics': 'ballot' });

    await waitFor(() => expect(listTitleNames()).toEqual(['Ballot Basics']));
  });

  it.each([
    [/^Format/, 'PDF', ['Voting Law']],
    [/^Language/, 'Spanish', ['Voting Law']],
    [/^Sort/, 'Title A–Z', ['Ballot Basics', 'Voting Law']],
  ])(
    'applies the %s option %s',
    async (chipName, optionName, expectedNames) => {
      await openCategory();

      await pressButton('Filter and sort');
      await pressButton(chipName);
      await pressControl('radio', optionName);

      await waitFor(() => expect(listTitleNames()).toEqual(expectedNames));
    },
  );

  it('requests no loans for its rows', async () => {
    const { device } = await openBrowse();
    await screen.findByRole('button', { name: /^Democracy basics/ });
    const requests = recordRequests(device);

    await pressButton(/^Democracy basics/);

    await waitFor(() => expect(listTitleNames()).toHaveLength(2));
    expect(requests.map(({ url }) => url)).not.toContain('/loans');
  });

  it('hides lent books under Available now', async () => {
    const { library, pdfTitle } = await openBrowse();
    await (await library.createReader()).borrowTitle(pdfTitle);
    await pressButton(/^Democracy basics/);

    await pressButton('Filter and sort');
    await pressControl('checkbox', 'Available now');

    await waitFor(() => expect(listTitleNames()).toEqual(['Ballot Basics']));
  });
});

describe('search of the whole collection', () => {
  const SEARCH_LABEL = 'Search titles, authors and text';

  it('lists title matches', async () => {
    await openBrowse();

    await fillFields({ [SEARCH_LABEL]: 'voting law' });

    await waitFor(() => expect(listTitleNames()).toEqual(['Voting Law']));
  });

  it('offers to borrow the book of a tapped passage', async () => {
    await openBrowse();
    await fillFields({ [SEARCH_LABEL]: '"page 2 of the election guide"' });

    await pressButton(/^This is page 2/);

    expect(await screen.findByText('Opens at this passage')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openBrowse();

    await fillFields({ [SEARCH_LABEL]: 'zeppelin' });

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});

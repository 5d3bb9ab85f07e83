import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { fillFields, pressButton } from '../../support/appActions';
import { WINDOW_SIZE } from '../../support/jest/addLayout';
import {
  expectLastCommand,
  findSlider,
  renderReader,
} from '../../support/renderReader';

const POSITION = { locator: 'epubcfi(/6/4!/4/8)', progress: 0.6 };
const LINK_URL = 'https://publisher.invalid/about';

async function submitPageLabel(label) {
  await pressButton('More options');
  await pressButton('Go to page');
  await fillFields({ Page: label });
  await pressButton('Go');
}

it('goes to a print page', async () => {
  const { page } = await renderReader();

  await submitPageLabel('12');

  await expectLastCommand(page, 'goTo', { target: { pageLabel: '12' } });
});

it('refuses a page outside the book', async () => {
  await renderReader();

  await submitPageLabel('41');

  expect(
    await screen.findByText('Enter a number from 1 to 40.'),
  ).toBeOnTheScreen();
});

it('jumps once, to where a drag of the slider ends', async () => {
  const { page } = await renderReader();

  fireGestureHandler(getByGestureTestId('progress-drag'), [
    { x: 10 },
    { x: 50 },
    { x: WINDOW_SIZE.width / 2 },
  ]);

  await expectLastCommand(page, 'goTo', { target: { progress: 0.5 } });
  expect(page.listCommands('goTo')).toHaveLength(1);
});

it('celebrates the finish award without leaving the page', async () => {
  const { device, page } = await renderReader();

  page.sendPosition('turn', { ...POSITION, progress: 0.95 });

  await waitFor(() =>
    expect(device.getState().announcements).toContainEqual(
      expect.stringContaining('+20 points'),
    ),
  );
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

it('cites the current page', async () => {
  const { page } = await renderReader();
  page.sendPosition('jump', { ...POSITION, pageLabel: '24' });
  await pressButton('More options');

  await pressButton('Cite this page');

  expect(await screen.findByText(/p\. 24/)).toBeOnTheScreen();
});

it('removes a bookmark from the list', async () => {
  await renderReader();
  await pressButton('Bookmark this page');
  await pressButton('Bookmarks');

  await pressButton('Remove bookmark: Chapter 1 · Page 1');

  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
});

describe('an external link', () => {
  it('asks before it opens', async () => {
    const { device, page } = await renderReader();

    page.sendMessage({ type: 'externalLinkTapped', url: LINK_URL });

    await screen.findByText('Open this link?');
    expect(device.getState().openedUrls).toEqual([]);
  });

  it('opens on confirmation only with a web or mail scheme', async () => {
    const { device, page } = await renderReader();
    page.sendMessage({ type: 'externalLinkTapped', url: LINK_URL });
    page.sendMessage({ type: 'externalLinkTapped', url: 'tel:100' });

    await pressButton('Open link');

    expect(device.getState().openedUrls).toEqual([LINK_URL]);
  });
});

describe('a newer position from another device', () => {
  async function renderWithRemotePosition() {
    const context = await renderReader();
    const { account, device, title } = context;
    await account.client.post('/sync', {
      readingStates: [
        { titleId: title.id, ...POSITION, updatedAt: new Date() },
      ],
    });
    device.setState({ isAppActive: false });
    device.setState({ isAppActive: true });
    await screen.findByText('You were at 60% on another device.');
    return context;
  }

  it('causes no jump', async () => {
    const { page } = await renderWithRemotePosition();

    expect(page.listCommands('goTo')).toEqual([]);
  });

  it('is opened by "Go there"', async () => {
    const { page } = await renderWithRemotePosition();

    await pressButton('Go there');

    await expectLastCommand(page, 'goTo', { target: POSITION });
  });
});

describe('with a screen reader', () => {
  const OPTIONS = { isScreenReaderEnabled: true };

  it('opens in scroll mode', async () => {
    const { page } = await renderReader(OPTIONS);

    await expectLastCommand(page, 'openBook', { settings: { mode: 'scroll' } });
  });

  it('speaks the position from a toolbar that a page turn does not hide', async () => {
    const { device, page } = await renderReader(OPTIONS);
    page.sendPosition('turn', POSITION);
    await screen.findByText(/60%/);

    await pressButton('Where am I?');

    expect(device.getState().announcements.at(-1)).toBe(
      'Chapter 1, Page 1, 60% read, 6 min left in chapter',
    );
  });

  it('moves the slider without a drag', async () => {
    const { page } = await renderReader(OPTIONS);

    fireEvent(await findSlider(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await expectLastCommand(page, 'goTo', { target: { progress: 0.05 } });
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../support/appActions';
import {
  expectLastCommand,
  findSlider,
  renderReader,
  reopenBook,
} from '../../support/renderReader';

const LATER_POSITION = { locator: 'epubcfi(/6/4!/4/8)', progress: 0.6 };

async function waitForPercent(percent) {
  const slider = await findSlider();
  await waitFor(() =>
    expect(slider).toHaveAccessibilityValue({ now: percent }),
  );
}

it('lets the web view load only the page and its own frames', async () => {
  await renderReader();
  const { onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;
  const pageUrls = [
    'https://reader.invalid/',
    'blob:https://reader.invalid/1',
    'about:blank',
  ];
  const otherUrls = ['https://publisher.invalid/', 'file:///book', 'tel:100'];

  const allowedUrls = [...pageUrls, ...otherUrls].filter(url =>
    onShouldStartLoadWithRequest({ url }),
  );

  expect(allowedUrls).toEqual(pageUrls);
});

it('keeps its position after a message that breaks the protocol', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { page } = await renderReader();

  page.sendPosition('turn', { progress: 7 });

  await waitFor(() => expect(warn).toHaveBeenCalled());
  expect(await findSlider()).toHaveAccessibilityValue({ now: 0 });
});

it.each(['ios', 'android'])(
  'restores the page after the web view process is killed on %s',
  async platform => {
    const { device, page } = await renderReader({ platform });
    page.sendPosition('turn', LATER_POSITION);
    await waitForPercent(60);

    device.terminateWebViewProcess();

    await expectLastCommand(page, 'openBook', { target: LATER_POSITION });
  },
);

it('saves no position for opening and reflow', async () => {
  const { page } = await renderReader();
  page.sendPosition('reflow', LATER_POSITION);
  await waitForPercent(60);

  await reopenBook();

  expect(page.listCommands('openBook')[1]).not.toHaveProperty('target');
});

it('multiplies the text size by the system font scale', async () => {
  const { page } = await renderReader({ fontScale: 2 });
  await pressButton('Text');

  await pressButton('Larger text');

  await expectLastCommand(page, 'applySettings', {
    settings: { textScale: 2.2 },
  });
});

it('turns the page on a swipe that the engine does not handle', async () => {
  const { page } = await renderReader();
  page.sendPosition('turn', { ...LATER_POSITION, needsSwipeGesture: true });
  await waitFor(() =>
    expect(getByGestureTestId('page-swipe').config.enabled).toBe(true),
  );

  fireGestureHandler(getByGestureTestId('page-swipe'), [
    { translationX: -120 },
  ]);

  await expectLastCommand(page, 'turnPage', { direction: 'right' });
});

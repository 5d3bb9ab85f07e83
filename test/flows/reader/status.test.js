import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/appActions';
import {
  borrowBook,
  findSlider,
  renderReader,
} from '../../support/renderReader';
import { buildSampleEpub } from '../../support/sampleBooks';

const MEGABYTE = 1024 * 1024;
const OUTDATED_WEB_VIEW = {
  platform: 'android',
  pageOptions: {
    firstMessage: { type: 'failed', code: 'outdated_webview', message: '' },
  },
};

function interceptFileRequests(getResponse) {
  return (config, sendRequest) =>
    config.url.endsWith('/file') ? getResponse() : sendRequest();
}

function borrowWithoutSpace() {
  return borrowBook({
    titleFields: { file: buildSampleEpub({ paddingBytes: MEGABYTE }) },
    freeBytes: MEGABYTE / 2,
  });
}

it('shows the progress of the download', async () => {
  await borrowBook({
    requestInterceptor: interceptFileRequests(() => new Promise(() => {})),
  });

  expect(
    await screen.findByRole('progressbar', { name: 'Download' }),
  ).toHaveAccessibilityValue({ now: 0 });
});

it('says how much space to free', async () => {
  await borrowWithoutSpace();

  expect(
    await screen.findByRole('heading', {
      name: /^Not enough space; free \d+ MB$/,
    }),
  ).toBeOnTheScreen();
});

it('opens the book on Retry once there is space', async () => {
  const { device } = await borrowWithoutSpace();
  await screen.findByRole('heading', { name: /^Not enough space/ });
  device.setState({ freeBytes: 1000 * MEGABYTE });

  await pressButton('Retry');

  expect(await findSlider()).toBeOnTheScreen();
});

it('opens the book on Retry after a failed download', async () => {
  const { device } = await borrowBook({
    requestInterceptor: interceptFileRequests(() => ({
      status: 404,
      data: { code: 'not_found', message: 'The file is absent' },
    })),
  });
  await screen.findByRole('heading', { name: 'The download stopped' });
  device.interceptRequests(null);

  await pressButton('Retry');

  expect(await findSlider()).toBeOnTheScreen();
});

it('opens an unreadable book again after Re-download', async () => {
  const { page } = await renderReader();
  page.sendMessage({ type: 'failed', code: 'unreadable_book', message: '' });
  await screen.findByRole('heading', { name: 'This book could not be opened' });

  await pressButton('Re-download');

  expect(await findSlider()).toBeOnTheScreen();
});

it('offers Re-download after three web views were killed before the first page', async () => {
  const { device } = await renderReader();
  const loadPage = jest.fn(() =>
    queueMicrotask(device.terminateWebViewProcess),
  );
  device.setWebViewPage(loadPage);

  device.terminateWebViewProcess();

  await screen.findByRole('button', { name: 'Re-download' });
  expect(loadPage).toHaveBeenCalledTimes(3);
});

it('asks for an update when the web view is too old for the text of a PDF', async () => {
  await renderReader({ ...OUTDATED_WEB_VIEW, titleFields: { format: 'pdf' } });

  await pressButton('Listen');

  expect(
    await screen.findByText(/^Update Android System WebView/),
  ).toBeOnTheScreen();
});

it('asks for an update when the web view is too old for an EPUB', async () => {
  await borrowBook(OUTDATED_WEB_VIEW);

  expect(
    await screen.findByText(/^Update Android System WebView/),
  ).toBeOnTheScreen();
});

describe('a PDF that the native view cannot open', () => {
  async function failPdfView() {
    const pdfView = await screen.findByTestId('pdf-view');
    fireEvent(pdfView, 'error', new Error('Load pdf failed'));
    await waitFor(() => expect(pdfView).not.toBeOnTheScreen());
  }

  it('is decrypted again after the first error', async () => {
    await renderReader({ titleFields: { format: 'pdf' } });

    await failPdfView();

    expect(await findSlider()).toBeOnTheScreen();
  });

  it('offers Re-download after the second error', async () => {
    await renderReader({ titleFields: { format: 'pdf' } });
    await failPdfView();

    await failPdfView();

    expect(
      await screen.findByRole('button', { name: 'Re-download' }),
    ).toBeOnTheScreen();
  });
});

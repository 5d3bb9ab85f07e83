import { screen, waitFor } from '@testing-library/react-native';

import { openBookDetail, pressButton } from './appActions';
import { createScriptedPage } from './createScriptedPage';
import { createLibraryWithTitle } from './lendingScenarios';
import { renderApp } from './renderApp';

export function findSlider() {
  return screen.findByRole('adjustable', { includeHiddenElements: true });
}

export function expectLastCommand(page, type, fields) {
  return waitFor(() =>
    expect(page.listCommands(type).at(-1)).toMatchObject(fields),
  );
}

/** Launches the App and presses Borrow, without waiting for the book to open. */
export async function borrowBook({
  titleFields,
  pageOptions,
  interceptRequest = null,
  ...deviceState
} = {}) {
  const { library, title, account } = await createLibraryWithTitle(titleFields);
  const device = await renderApp({ library, account, ...deviceState });
  const page = createScriptedPage(pageOptions);
  device.setWebViewPage(page.loadPage);
  device.interceptRequests(interceptRequest);

  await openBookDetail(title);
  await pressButton('Borrow');
  return { library, title, account, device, page };
}

/** Borrows a book and resolves when the Reader shows its first page. */
export async function renderReader(options) {
  const context = await borrowBook(options);
  await findSlider();
  return context;
}

/** Leaves the Reader and opens the same book again from Book Detail. */
export async function reopenBook() {
  await pressButton('Back');
  await pressButton('Read');
  await findSlider();
}

import { screen, waitFor } from '@testing-library/react-native';

import { openBookDetail, pressButton } from './appActions';
import { createScriptedPage } from './createScriptedPage';
import {
  createLibraryWithLoan,
  createLibraryWithTitle,
} from './lendingScenarios';
import { renderApp } from './renderApp';

export function findSlider() {
  return screen.findByRole('adjustable', { includeHiddenElements: true });
}

export function expectLastCommand(page, type, fields) {
  return waitFor(() =>
    expect(page.listCommands(type).at(-1)).toMatchObject(fields),
  );
}

async function renderWithScriptedPage({ pageOptions, ...appOptions }) {
  const device = await renderApp(appOptions);
  const page = createScriptedPage(pageOptions);
  device.setWebViewPage(page.loadPage);
  return { device, page };
}

async function openLoanFromHome() {
  await pressButton(/^(Start|Continue) reading,/);
  await findSlider();
}

/** Launches the App and presses Borrow, without waiting for the book to open. */
export async function borrowBook({ titleFields, ...options }) {
  const { library, title, account } = await createLibraryWithTitle(titleFields);
  const context = await renderWithScriptedPage({
    library,
    account,
    ...options,
  });
  await openBookDetail(title);
  await pressButton('Borrow');
  return context;
}

/** Opens a book that is on loan and resolves when the Reader shows its first page. */
export async function renderReader({ titleFields, ...options } = {}) {
  const { library, title, account } = await createLibraryWithLoan(titleFields);
  const context = await renderWithScriptedPage({
    library,
    account,
    ...options,
  });
  await openLoanFromHome();
  return { title, account, ...context };
}

export async function reopenBook() {
  await pressButton('Back');
  await openLoanFromHome();
}

import { screen } from '@testing-library/react-native';

import { openProfileItem, pressButton } from './appActions';
import { renderApp } from './renderApp';

/** A PNG of one pixel. */
export const SAMPLE_IMAGE = {
  name: 'image.png',
  type: 'image/png',
  bytes: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgaGgAAAGEAQFWjyAjAAAAAElFTkSuQmCC',
    'base64',
  ),
};

/** Signs in a librarian and opens the overview, then its `section` if given. */
export async function renderAdmin({
  library,
  section,
  account,
  ...deviceState
}) {
  const device = await renderApp({
    library,
    account: account ?? (await library.createLibrarian()),
    ...deviceState,
  });
  await openProfileItem('Manage the library');
  if (section) {
    await pressButton(new RegExp(`^${section}`));
  }
  return device;
}

/** Presses the button `name` and waits for the toast that reports `message`. */
export async function pressAndWaitForToast(name, message) {
  await pressButton(name);
  await screen.findByText(message);
}

/** Goes back from a section's list to the tabs. */
export async function leaveAdminSection() {
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Manage the library' });
  await pressButton('Back');
}

export async function listAdminRows(library, resourceName) {
  const client = await library.getAdminClient();
  const response = await client.get(`/admin/${resourceName}`);
  return response.data.items;
}

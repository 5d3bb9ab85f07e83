import { screen } from '@testing-library/react-native';

import { createLibrary } from '../support/createLibrary';
import { renderApp } from '../support/renderApp';

let library;

beforeEach(async () => {
  library = await createLibrary();
});

it('shows Welcome on a new device', async () => {
  await renderApp({ library });

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it("shows the server's titles to a signed-in reader", async () => {
  await library.createTitle({ title: 'Counting Votes', format: 'pdf' });

  await renderApp({ library, account: await library.createReader() });

  expect(
    await screen.findByRole('button', { name: /Counting Votes/ }),
  ).toBeOnTheScreen();
});

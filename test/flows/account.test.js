import { screen, waitFor } from '@testing-library/react-native';

import {
  borrowAndOpen,
  fillFields,
  openProfileItem,
  openShelf,
  pressButton,
  pressControl,
} from '../support/appActions';
import { createLibraryWithTitle } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

async function renderWithBookmarkedLoan({ isConnected = true } = {}) {
  const { library, title, account } = await createLibraryWithTitle({
    format: 'pdf',
  });
  const device = await renderApp({ library, account });
  await borrowAndOpen(title);
  device.setState({ isConnected });
  await pressButton('Bookmark this page');
  await screen.findByRole('button', { name: 'Remove bookmark' });
  await device.relaunch();
  return { library, account, device };
}

async function signOut() {
  await openProfileItem('Sign out');
  await pressButton('Sign out of this phone');
}

async function deleteAccount(password) {
  await openProfileItem('Settings');
  await pressButton('Delete account');
  await fillFields({ Password: password });
  await pressButton('Delete my account');
}

function findWelcome() {
  return screen.findByText('Read up on your democracy');
}

describe('Edit profile', () => {
  it('saves the name and education level', async () => {
    const { library, account } = await createLibraryWithTitle();
    await renderApp({ library, account });
    await openProfileItem('Edit profile');

    await fillFields({ Name: 'Civics class' });
    await pressControl('radio', 'Higher');
    await pressButton('Save');

    expect(await screen.findByText('Civics class')).toBeOnTheScreen();
    const { data: user } = await account.client.get('/account');
    expect(user.educationLevel).toBe('higher');
  });
});

describe('sign-out', () => {
  it('removes the downloads', async () => {
    const { device } = await renderWithBookmarkedLoan();

    await signOut();

    await findWelcome();
    await waitFor(async () => expect(await device.listFiles()).toEqual([]));
  });

  it('warns about changes that are not sent', async () => {
    await renderWithBookmarkedLoan({ isConnected: false });

    await signOut();

    expect(
      await screen.findByText('Some changes are not backed up'),
    ).toBeOnTheScreen();
  });

  it('shows the next account nothing of the first', async () => {
    const { library } = await renderWithBookmarkedLoan();
    const nextAccount = await library.createReader();
    await signOut();
    await findWelcome();

    await pressButton('Sign in');
    await fillFields({
      Email: nextAccount.email,
      Password: nextAccount.password,
    });
    await pressButton('Sign in');
    await openShelf();

    expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('erases the downloads and returns to Welcome', async () => {
    const { account, device } = await renderWithBookmarkedLoan();

    await deleteAccount(account.password);

    await findWelcome();
    await waitFor(async () => expect(await device.listFiles()).toEqual([]));
  });

  it('keeps everything when the password is wrong', async () => {
    const { device } = await renderWithBookmarkedLoan();

    await deleteAccount('wrong-password');

    await screen.findByText('That password is not right');
    expect(await device.listFiles()).not.toEqual([]);
  });
});

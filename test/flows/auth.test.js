import { screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import { borrowAndOpen, fillFields, pressButton } from '../support/appActions';
import { createLibrary } from '../support/createLibrary';
import { createLibraryWithTitle } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

async function openAuthScreen(buttonName) {
  const library = await createLibrary();
  const account = await library.createReader();
  const device = await renderApp({ library });
  await pressButton(buttonName);
  return { library, account, device };
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

describe('sign-up', () => {
  const VALID_FIELDS = {
    Name: 'New reader',
    Email: 'new@example.org',
    Password: 'long-enough',
  };

  it('leads to Home', async () => {
    await openAuthScreen('Create an account');

    await fillFields(VALID_FIELDS);
    await pressButton('Create account');

    expect(await findHomeTab()).toBeSelected();
  });

  it.each([
    [{ Name: '  ' }, 'Enter your name'],
    [{ Email: 'not-an-email' }, /^Enter an email like/],
    [{ Email: 'two..dots@example.org' }, 'Check this and try again'],
    [{ Password: '7-chars' }, 'Use at least 8 characters'],
  ])('explains the invalid value in %j', async (fields, expectedMessage) => {
    await openAuthScreen('Create an account');

    await fillFields({ ...VALID_FIELDS, ...fields });
    await pressButton('Create account');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when the email already has an account', async () => {
    const { account } = await openAuthScreen('Create an account');

    await fillFields({ ...VALID_FIELDS, Email: account.email });
    await pressButton('Create account');

    expect(await screen.findByText(/already exists/)).toBeOnTheScreen();
  });

  it('carries the email over to Sign in', async () => {
    await openAuthScreen('Create an account');
    await fillFields({ Email: 'voter@example.org' });

    await pressButton('I already have an account');

    await screen.findByRole('button', { name: 'Forgot your password?' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'voter@example.org',
    );
  });

  it('asks before it discards typed text', async () => {
    await openAuthScreen('Create an account');
    await fillFields({ Name: 'New reader' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('leads to Home', async () => {
    const { account } = await openAuthScreen('Sign in');

    await fillFields({ Email: account.email, Password: account.password });
    await pressButton('Sign in');

    expect(await findHomeTab()).toBeSelected();
  });

  it('shows a wrong password inline', async () => {
    const { account } = await openAuthScreen('Sign in');

    await fillFields({ Email: account.email, Password: 'wrong-password' });
    await pressButton('Sign in');

    expect(
      await screen.findByText('That email or password is not right.'),
    ).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestResetCode() {
    const { library, account } = await openAuthScreen('Sign in');
    await fillFields({ Email: account.email });
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    const mail = await library.waitForMail(account.email);
    return mail.text.match(/\b[A-Z2-7]{8}\b/)[0];
  }

  it('signs in with the emailed code and a new password', async () => {
    const code = await requestResetCode();

    await fillFields({ Code: code, 'New password': 'a-new-password' });
    await pressButton('Set password');

    expect(await findHomeTab()).toBeSelected();
  });

  it('shows a wrong code inline', async () => {
    await requestResetCode();

    await fillFields({ Code: 'AAAAAAAA', 'New password': 'a-new-password' });
    await pressButton('Set password');

    expect(
      await screen.findByText(/That code is wrong or has expired/),
    ).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  async function renderExpiredSession() {
    const { library, title, account } = await createLibraryWithTitle({
      loanDays: 90,
    });
    const device = await renderApp({ library, account });
    await borrowAndOpen(title);
    await library.advanceClock(milliseconds({ days: 61 }));
    await device.relaunch();
    await screen.findByRole('button', { name: 'Sign in again' });
    return account;
  }

  it('still opens a downloaded book', async () => {
    await renderExpiredSession();

    await pressButton(/reading, On Liberty/);

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  it('stops asking once the password is entered', async () => {
    const account = await renderExpiredSession();

    await pressButton('Sign in again');
    await fillFields({ Password: account.password });
    await pressButton('Sign in');

    await findHomeTab();
    expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
  });
});

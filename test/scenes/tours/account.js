import { getSeededAccount } from '../sampleData';

const signInStates = {
  name: 'sign-in states',
  scenes: {
    'SignUp.invalid': app => app.openRoute('SignUp', 'Create account'),
    'SignUp.discard-dialog': async app => {
      await app.fillFields({ Name: 'First-time voter' });
      await app.pressButton('Back');
    },
    'SignIn.refused': async app => {
      await app.pressButton('Discard');
      await app.signIn({ email: 'reader@example.org', password: 'incorrect' });
      await app.waitForText('That email or password is not right.');
    },
    'ResetPassword.code': async app => {
      await app.pressButtons('Forgot your password?', 'Send code');
      await app.waitForText('a code is on its way');
    },
    'SignIn.offline': async app => {
      await app.device.setState({ isConnected: false });
      await app.openRoute('SignIn');
    },
    'Welcome.startup-failure': async app => {
      await app.device.setState({ isKeychainLocked: true });
      await app.device.relaunch();
    },
  },
};

const settingsStates = {
  name: 'calendar, settings, reward and session states',
  prepareAccount: () => getSeededAccount('Reader'),
  deviceState: { notificationPermission: 'denied', calendarResult: 'denied' },
  scenes: {
    'EventDetail.ended': app => app.openEvent('How to read an opinion poll'),
    'EventDetail.calendar-denied': app =>
      app.openRoute('EventDetail', 'Add to calendar'),
    'EventDetail.no-calendar': async app => {
      await app.device.setState({ calendarResult: 'no_calendar' });
      await app.pressButtons('Cancel', 'Add to calendar');
    },
    'EventDetail.added': async app => {
      await app.device.setState({ calendarResult: 'added' });
      await app.pressButton('Add to calendar');
    },
    'Help.answer': app => app.openRoute('Help', 'How do loans work?'),
    'Settings.notifications-denied': app => app.openRoute('Settings'),
    'Settings.appearance-sheet': app => app.pressButton(/^Appearance/),
    'Settings.reading-mode-sheet': app =>
      app.pressButtons('Close', /^Default reading mode/),
    'Settings.sign-out-dialog': app => app.pressButtons('Close', 'Sign out'),
    'DeleteAccount.wrong-password': async app => {
      await app.pressButtons('Stay signed in', 'Delete account');
      await app.fillFields({ Password: 'incorrect' });
      await app.pressButton('Delete my account');
      await app.waitForText('That password is not right');
    },
    'Rewards.redeem-dialog': app =>
      app.openRoute('Rewards', 'Redeem, Bookmark set'),
    'Rewards.redeemed': async app => {
      await app.pressButton('Use 25 points');
      await app.waitForText('Redeemed.');
    },
    'HomeTab.session-expired': async app => {
      await app.page.getByText('Redeemed.').waitFor({ state: 'hidden' });
      await app.openRoute('HomeTab');
      await app.interceptRequests(route =>
        route.fulfill({ status: 401, json: { code: 'invalid_token' } }),
      );
      await app.device.runBackgroundFetch();
      await app.waitForText('Sign in again');
    },
    'SignIn.session-expired': app => app.pressButton('Sign in again'),
  },
};

export const accountTours = [signInStates, settingsStates];

import { screen, waitFor } from '@testing-library/react-native';

import { createTheme } from '../../src/theme';
import {
  borrowAndOpen,
  openProfileItem,
  openShelf,
  pressButton,
  pressControl,
  selectTab,
} from '../support/appActions';
import {
  createLibraryWithLoan,
  createLibraryWithTitle,
} from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

async function renderSettings(deviceState) {
  const { library, account } = await createLibraryWithLoan({ format: 'pdf' });
  await renderApp({ library, account, ...deviceState });
  await openProfileItem('Settings');
  return account;
}

function getTextStyle(themeOptions) {
  return { color: createTheme(themeOptions).colors.onSurface };
}

describe('Settings', () => {
  it('turns off one kind of notification', async () => {
    const account = await renderSettings();

    await pressControl('switch', /^Events/);

    await screen.findByRole('switch', { name: /^Events/, checked: false });
    const { data: user } = await account.client.get('/account');
    expect(user.pushEnabled).toEqual({ queue: true, due: true, events: false });
  });

  it('explains how to enable denied notifications', async () => {
    await renderSettings({ notificationPermission: 'denied' });

    expect(
      await screen.findByText(/^This phone blocks notifications/),
    ).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await renderSettings();

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    await waitFor(() =>
      expect(screen.getByText('Account')).toHaveStyle(
        getTextStyle({ isDark: true }),
      ),
    );
  });

  it('applies high contrast', async () => {
    await renderSettings();

    await pressControl('switch', /^High contrast/);

    await waitFor(() =>
      expect(screen.getByText('Account')).toHaveStyle(
        getTextStyle({ isHighContrast: true }),
      ),
    );
  });

  it('opens a book in the default reading mode', async () => {
    await renderSettings();

    await pressButton(/^Default reading mode/);
    await pressControl('radio', 'Scroll');
    await pressButton('Back');
    await selectTab('Home');
    await pressButton(/^Start reading/);

    expect(await screen.findByTestId('pdf-view')).toHaveProp(
      'enablePaging',
      false,
    );
  });

  it('holds a download for Wi-Fi', async () => {
    await renderSettings({ isWifi: false });
    await pressControl('switch', /^Download on Wi-Fi only/);
    await pressButton('Back');

    await openShelf();
    await pressButton('Download, On Liberty');

    expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  });

  it('removes the downloads and keeps the loan', async () => {
    const { library, title, account } = await createLibraryWithTitle();
    const device = await renderApp({ library, account });
    await borrowAndOpen(title);
    await device.relaunch();
    await openProfileItem('Settings');

    await pressButton('Remove downloads');
    await pressButton('Remove');

    await screen.findByText('No books on this phone');
    expect(await device.listFiles()).toEqual([]);
    expect(await account.listItems('/loans?state=active')).toHaveLength(1);
  });

  it('tells who can see a reading history', async () => {
    await renderSettings();

    await pressButton('Help and privacy');
    await pressButton('Who can see what I read?');

    expect(
      await screen.findByText(/technical staff who run the library's database/),
    ).toBeOnTheScreen();
  });
});

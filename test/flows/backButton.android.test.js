import { screen } from '@testing-library/react-native';

import { openBookDetail, pressButton } from '../support/appActions';
import { createLibraryWithLoan } from '../support/lendingScenarios';
import { renderApp } from '../support/renderApp';

describe('Android Back', () => {
  it.each([
    ['a sheet', 'Cite this book', 'Share citation'],
    ['a dialog', 'Return', 'Return book'],
  ])(
    'closes %s and stays on the screen',
    async (_, openerName, overlayButtonName) => {
      const { library, title, account } = await createLibraryWithLoan();
      const device = await renderApp({ library, account });
      await openBookDetail(title);
      await pressButton(openerName);
      await screen.findByRole('button', { name: overlayButtonName });

      device.pressBack();

      expect(await screen.findByText('About this book')).toBeOnTheScreen();
      expect(
        screen.queryByRole('button', { name: overlayButtonName }),
      ).toBeNull();
    },
  );
});

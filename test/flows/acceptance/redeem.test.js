import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/appActions';
import { renderRewards } from '../../support/renderRewards';

describe('acceptance check 10: redeem points', () => {
  it('disables Redeem with a balance of 30 and a cost of 50', async () => {
    await renderRewards({ balance: 30, cost: 50 });

    expect(
      await screen.findByRole('button', { name: /^Redeem,/ }),
    ).toBeDisabled();
  });

  it('leaves 10 of 60 points and creates a pending redemption', async () => {
    await renderRewards({ balance: 60, cost: 50 });

    await pressButton(/^Redeem,/);
    await pressButton('Use 50 points');

    expect(await screen.findByLabelText('10 points')).toBeOnTheScreen();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

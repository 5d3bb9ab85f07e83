import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressAndWaitForToast, renderAdmin } from '../../support/adminActions';
import { pressButton, selectTab } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';

async function createRedemption(library, account) {
  const reward = await library.createReward({ name: 'Tote bag', cost: 50 });
  await library.grantPoints(account, 60);
  const response = await account.client.post('/redemptions', {
    id: randomUUID(),
    rewardId: reward.id,
  });
  return response.data;
}

async function renderPendingRedemption() {
  const library = await createLibrary();
  const reader = await library.createReader({ displayName: 'Student' });
  const redemption = await createRedemption(library, reader);
  await renderAdmin({ library, section: 'Redemptions' });
  await screen.findByText(redemption.claimCode);
  return { library, reader, redemption };
}

describe('redemption queue', () => {
  it('moves a fulfilled redemption from Pending to Fulfilled', async () => {
    const { redemption } = await renderPendingRedemption();

    await pressButton('Fulfil, Tote bag, Student');
    await pressButton('Mark as fulfilled');
    await screen.findByText('Nothing to hand over');
    await selectTab('Fulfilled');

    expect(await screen.findByText(redemption.claimCode)).toBeOnTheScreen();
  });

  it('refunds the points of a rejected redemption', async () => {
    const { reader } = await renderPendingRedemption();

    await pressButton('Reject, Tote bag, Student');
    await pressAndWaitForToast('Reject and refund', 'Redemption rejected');

    const response = await reader.client.get('/points');
    expect(response.data.balance).toBe(60);
  });

  it('drops a redemption that another librarian has decided', async () => {
    const { library, redemption } = await renderPendingRedemption();
    const client = await library.getAdminClient();
    await client.patch(`/admin/redemptions/${redemption.id}`, {
      state: 'rejected',
    });

    await pressButton('Fulfil, Tote bag, Student');
    await pressAndWaitForToast('Mark as fulfilled', /already been decided/);

    expect(await screen.findByText('Nothing to hand over')).toBeOnTheScreen();
  });

  it("offers no decision on the librarian's own redemption", async () => {
    const library = await createLibrary();
    const account = await library.createLibrarian();
    await createRedemption(library, account);

    await renderAdmin({ library, account, section: 'Redemptions' });

    await screen.findByText(/^Another librarian has to decide/);
    expect(screen.queryByRole('button', { name: /^Fulfil/ })).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import {
  listAdminRows,
  pressAndWaitForToast,
  renderAdmin,
} from '../../support/adminActions';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';

async function renderNewRewardEditor() {
  const library = await createLibrary();
  const device = await renderAdmin({ library, section: 'Rewards' });
  await pressButton('Add reward');
  await fillFields({ Name: 'Badge', 'Cost in points': '25', 'In stock': '40' });
  return { library, device };
}

async function renderRewardEditor() {
  const library = await createLibrary();
  const reward = await library.createReward({ name: 'Tote bag', stock: 10 });
  await renderAdmin({ library, section: 'Rewards' });
  await pressButton(/^Tote bag/);
  return { library, reward };
}

describe('reward editor', () => {
  it('adds a reward to the list', async () => {
    await renderNewRewardEditor();

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Badge, 25 points, 40 left' }),
    ).toBeOnTheScreen();
  });

  it('saves the selected icon', async () => {
    const { library } = await renderRewardEditor();

    await pressControl('radio', 'Bag');
    await pressAndWaitForToast('Save', 'Reward saved');

    expect(await listAdminRows(library, 'rewards')).toMatchObject([
      { icon: 'bag' },
    ]);
  });

  it('hides a reward from readers', async () => {
    await renderRewardEditor();

    await pressControl('switch', /^Offer to readers/);
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /^Tote bag.*Hidden$/ }),
    ).toBeOnTheScreen();
  });

  it("replaces the list's stale values with the server's", async () => {
    const library = await createLibrary();
    const reward = await library.createReward({ stock: 10 });
    const client = await library.getAdminClient();
    await renderAdmin({ library, section: 'Rewards' });
    await screen.findByRole('button', { name: /10 left$/ });
    await client.patch(`/admin/rewards/${reward.id}`, { stock: 9 });

    await pressButton(/10 left$/);

    expect(await screen.findByDisplayValue('9')).toHaveAccessibleName(
      'In stock',
    );
  });

  it('keeps a stock that changed on the server while the form was open', async () => {
    const { library, reward } = await renderRewardEditor();
    const client = await library.getAdminClient();
    await fillFields({ Name: 'Canvas bag' });
    await client.patch(`/admin/rewards/${reward.id}`, { stock: 9 });

    await pressAndWaitForToast('Save', 'Reward saved');

    expect(await listAdminRows(library, 'rewards')).toMatchObject([
      { name: 'Canvas bag', stock: 9 },
    ]);
  });

  it('creates one reward, with the latest values, after a lost response', async () => {
    const { library, device } = await renderNewRewardEditor();
    device.interceptRequests(async (config, sendRequest) => {
      await sendRequest();
      return { status: 500 };
    });
    await pressButton('Save');
    await screen.findByText(/^The library is having a problem/);
    device.interceptRequests(null);

    await fillFields({ 'In stock': '60' });
    await pressAndWaitForToast('Save', 'Reward saved');

    expect(await listAdminRows(library, 'rewards')).toMatchObject([
      { name: 'Badge', stock: 60 },
    ]);
  });
});

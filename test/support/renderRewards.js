import { pressButton } from './appActions';
import { createLibrary } from './createLibrary';
import { renderApp } from './renderApp';

/** Opens Rewards for a reader with `balance`, in a library with one reward. */
export async function renderRewards({ balance, ...rewardFields }) {
  const library = await createLibrary();
  const account = await library.createReader();
  await library.grantPoints(account, balance);
  await library.createReward(rewardFields);
  const device = await renderApp({ library, account });
  await pressButton(`${balance} points`);
  return { library, account, device };
}

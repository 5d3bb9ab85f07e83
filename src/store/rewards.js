import { listRedemptions, listRewards } from '../api/rewards';
import { useListQuery } from './queries';
import { useAccount } from './StoreContext';

export function useRewards() {
  return useListQuery({
    queryKey: ['rewards'],
    fetchPage: (client, cursor) => listRewards(client, { cursor }),
  });
}

export function useRedemptions() {
  return useListQuery({
    queryKey: ['redemptions'],
    fetchPage: (client, cursor) => listRedemptions(client, { cursor }),
  });
}

export function useRewardActions() {
  return useAccount().rewardActions;
}

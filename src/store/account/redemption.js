import { createRedemption } from '../../api/rewards';
import { invalidateQueryRoots, REWARD_QUERY_ROOTS } from './queryCache';

const UNKNOWN_OUTCOME_CODES = ['offline', 'server_error'];

export function createRewardActions({
  services,
  client,
  queryClient,
  tasks,
  user,
}) {
  // After a lost response, the next attempt reuses the id and is not charged again.
  const redemptionIdByRewardId = new Map();

  async function sendRedemption(rewardId) {
    const id =
      redemptionIdByRewardId.get(rewardId) ?? services.cipher.createUuid();
    redemptionIdByRewardId.set(rewardId, id);
    try {
      const redemption = await createRedemption(client, { id, rewardId });
      redemptionIdByRewardId.delete(rewardId);
      return redemption;
    } catch (error) {
      if (!UNKNOWN_OUTCOME_CODES.includes(error.code)) {
        redemptionIdByRewardId.delete(rewardId);
      }
      throw error;
    }
  }

  return {
    async redeemReward(rewardId) {
      try {
        return await sendRedemption(rewardId);
      } finally {
        tasks.run(user.refresh);
        invalidateQueryRoots(queryClient, REWARD_QUERY_ROOTS);
      }
    },
  };
}

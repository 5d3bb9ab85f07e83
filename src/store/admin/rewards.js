import {
  createReward,
  getAdminReward,
  listAdminRewards,
  updateReward,
} from '../../api/admin/rewards';
import { listLoadedItems, useListQuery } from '../queries';
import { useRowEditor } from './rowEditor';

const REWARD_RESOURCE = {
  scope: 'rewards',
  listLoadedRows: queryClient => listLoadedItems(queryClient, 'adminRewards'),
  getRow: getAdminReward,
  createRow: createReward,
  updateRow: updateReward,
};

export function useAdminRewards() {
  return useListQuery({
    queryKey: ['adminRewards'],
    fetchPage: (client, cursor) => listAdminRewards(client, { cursor }),
  });
}

export function useRewardEditor(rewardId) {
  const { query, saveRow } = useRowEditor(REWARD_RESOURCE, rewardId);
  return { query, saveReward: saveRow };
}

function getRewardPath(rewardId) {
  return `/admin/rewards/${encodeURIComponent(rewardId)}`;
}

/** @returns {Promise<import('../schema').components['schemas']['RewardPage']>} */
export async function listAdminRewards(client, params) {
  const response = await client.get('/admin/rewards', { params });
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Reward']>} */
export async function getAdminReward(client, rewardId) {
  const response = await client.get(getRewardPath(rewardId));
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Reward']>} */
export async function createReward(client, fields) {
  const response = await client.post('/admin/rewards', fields);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Reward']>} */
export async function updateReward(client, rewardId, changes) {
  const response = await client.patch(getRewardPath(rewardId), changes);
  return response.data;
}

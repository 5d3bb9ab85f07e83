/** @returns {Promise<import('./schema').components['schemas']['RewardPage']>} */
export async function listRewards(client, params) {
  const response = await client.get('/rewards', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['RedemptionPage']>} */
export async function listRedemptions(client, params) {
  const response = await client.get('/redemptions', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Redemption']>} */
export async function createRedemption(client, { id, rewardId }) {
  const response = await client.post('/redemptions', { id, rewardId });
  return response.data;
}

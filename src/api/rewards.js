export async function listRewards(client, params) {
  const response = await client.get('/rewards', { params });
  return response.data;
}

export async function listRedemptions(client, params) {
  const response = await client.get('/redemptions', { params });
  return response.data;
}

export async function createRedemption(client, { id, rewardId }) {
  const response = await client.post('/redemptions', { id, rewardId });
  return response.data;
}

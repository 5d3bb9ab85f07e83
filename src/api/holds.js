/** @returns {Promise<import('./schema').components['schemas']['HoldPage']>} */
export async function listHolds(client, params) {
  const response = await client.get('/holds', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Hold']>} */
export async function createHold(client, { id, titleId }) {
  const response = await client.post('/holds', { id, titleId });
  return response.data;
}

export async function deleteHold(client, holdId) {
  await client.delete(`/holds/${holdId}`);
}

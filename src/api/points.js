/** @returns {Promise<import('./schema').components['schemas']['PointPage']>} */
export async function listPointEntries(client, params) {
  const response = await client.get('/points', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Health']>} */
export async function getHealth(client) {
  const response = await client.get('/health');
  return response.data;
}

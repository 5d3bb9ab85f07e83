/** @returns {Promise<import('./schema').components['schemas']['SyncResponse']>} */
export async function exchangeChanges(client, changes) {
  const response = await client.post('/sync', changes);
  return response.data;
}

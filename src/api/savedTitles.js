/** @returns {Promise<import('./schema').components['schemas']['TitlePage']>} */
export async function listSavedTitles(client, params) {
  const response = await client.get('/saved-titles', { params });
  return response.data;
}

export async function createSavedTitle(client, titleId) {
  await client.put(`/saved-titles/${titleId}`);
}

export async function deleteSavedTitle(client, titleId) {
  await client.delete(`/saved-titles/${titleId}`);
}

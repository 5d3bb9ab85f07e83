export function getTitlePath(titleId) {
  return `/admin/titles/${encodeURIComponent(titleId)}`;
}

/** @returns {Promise<import('../schema').components['schemas']['AdminTitlePage']>} */
export async function listAdminTitles(client, params) {
  const response = await client.get('/admin/titles', { params });
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['AdminTitle']>} */
export async function getAdminTitle(client, titleId) {
  const response = await client.get(getTitlePath(titleId));
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['AdminTitle']>} */
export async function createTitle(client, fields) {
  const response = await client.post('/admin/titles', fields);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['AdminTitle']>} */
export async function updateTitle(client, titleId, changes) {
  const response = await client.patch(getTitlePath(titleId), changes);
  return response.data;
}

export async function deleteTitle(client, titleId) {
  await client.delete(getTitlePath(titleId));
}

/** @returns {Promise<import('./schema').components['schemas']['CategoryPage']>} */
export async function listCategories(client, params) {
  const response = await client.get('/categories', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['LanguagePage']>} */
export async function listLanguages(client, params) {
  const response = await client.get('/languages', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['TitlePage']>} */
export async function listTitles(client, params) {
  const response = await client.get('/titles', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['TitleDetail']>} */
export async function getTitle(client, titleId) {
  const response = await client.get(`/titles/${encodeURIComponent(titleId)}`);
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['SearchResultPage']>} */
export async function searchPassages(client, params) {
  const response = await client.get('/search', { params });
  return response.data;
}

export async function listCategories(client, params) {
  const response = await client.get('/categories', { params });
  return response.data;
}

export async function listLanguages(client, params) {
  const response = await client.get('/languages', { params });
  return response.data;
}

export async function listTitles(client, params) {
  const response = await client.get('/titles', { params });
  return response.data;
}

export async function getTitle(client, titleId) {
  const response = await client.get(`/titles/${encodeURIComponent(titleId)}`);
  return response.data;
}

export async function searchPassages(client, params) {
  const response = await client.get('/search', { params });
  return response.data;
}

export async function listHolds(client, params) {
  const response = await client.get('/holds', { params });
  return response.data;
}

export async function createHold(client, { id, titleId }) {
  const response = await client.post('/holds', { id, titleId });
  return response.data;
}

export async function deleteHold(client, holdId) {
  await client.delete(`/holds/${holdId}`);
}

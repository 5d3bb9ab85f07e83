export async function exchangeChanges(client, changes) {
  const response = await client.post('/sync', changes);
  return response.data;
}

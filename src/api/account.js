/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export async function getAccount(client) {
  const response = await client.get('/account');
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export async function updateAccount(client, changes) {
  const response = await client.patch('/account', changes);
  return response.data;
}

export async function deleteAccount(client, { password }) {
  await client.delete('/account', { data: { password } });
}

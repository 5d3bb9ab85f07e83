/** @returns {Promise<import('./schema').components['schemas']['NotificationPage']>} */
export async function listNotifications(client, params) {
  const response = await client.get('/notifications', { params });
  return response.data;
}

export async function markNotificationsRead(client, ids) {
  await client.post('/notifications/read', { ids });
}

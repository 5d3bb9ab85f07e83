/** @returns {Promise<import('./schema').components['schemas']['EventPage']>} */
export async function listEvents(client, params) {
  const response = await client.get('/events', { params });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Event']>} */
export async function getEvent(client, eventId) {
  const response = await client.get(`/events/${encodeURIComponent(eventId)}`);
  return response.data;
}

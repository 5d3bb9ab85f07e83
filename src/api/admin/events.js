export function getEventPath(eventId) {
  return `/admin/events/${encodeURIComponent(eventId)}`;
}

/** @returns {Promise<import('../schema').components['schemas']['EventPage']>} */
export async function listAdminEvents(client, params) {
  const response = await client.get('/admin/events', { params });
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Event']>} */
export async function getAdminEvent(client, eventId) {
  const response = await client.get(getEventPath(eventId));
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Event']>} */
export async function createEvent(client, fields) {
  const response = await client.post('/admin/events', fields);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Event']>} */
export async function updateEvent(client, eventId, changes) {
  const response = await client.patch(getEventPath(eventId), changes);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Event']>} */
export async function publishEvent(client, eventId) {
  const response = await client.post(`${getEventPath(eventId)}/publish`);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Event']>} */
export async function deleteEventImage(client, eventId) {
  const response = await client.delete(`${getEventPath(eventId)}/image`);
  return response.data;
}

export async function deleteEvent(client, eventId) {
  await client.delete(getEventPath(eventId));
}

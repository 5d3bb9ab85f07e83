export async function listEvents(client, params) {
  const response = await client.get('/events', { params });
  return response.data;
}

export async function getEvent(client, eventId) {
  const response = await client.get(`/events/${encodeURIComponent(eventId)}`);
  return response.data;
}

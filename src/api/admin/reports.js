/** @returns {Promise<import('../schema').components['schemas']['Overview']>} */
export async function getOverview(client, params) {
  const response = await client.get('/admin/overview', { params });
  return response.data;
}

/** @returns {Promise<string>} The report as CSV. */
export async function getUsageReport(client, params) {
  const response = await client.get('/admin/reports/usage', { params });
  return response.data;
}

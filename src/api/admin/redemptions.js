/** @returns {Promise<import('../schema').components['schemas']['AdminRedemptionPage']>} */
export async function listAdminRedemptions(client, params) {
  const response = await client.get('/admin/redemptions', { params });
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['AdminRedemption']>} */
export async function updateRedemption(client, redemptionId, changes) {
  const response = await client.patch(
    `/admin/redemptions/${encodeURIComponent(redemptionId)}`,
    changes,
  );
  return response.data;
}

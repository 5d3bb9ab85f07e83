function getCategoryPath(categoryId) {
  return `/admin/categories/${encodeURIComponent(categoryId)}`;
}

/** @returns {Promise<import('../schema').components['schemas']['Category']>} */
export async function getAdminCategory(client, categoryId) {
  const response = await client.get(getCategoryPath(categoryId));
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Category']>} */
export async function createCategory(client, fields) {
  const response = await client.post('/admin/categories', fields);
  return response.data;
}

/** @returns {Promise<import('../schema').components['schemas']['Category']>} */
export async function updateCategory(client, categoryId, changes) {
  const response = await client.patch(getCategoryPath(categoryId), changes);
  return response.data;
}

export async function deleteCategory(client, categoryId) {
  await client.delete(getCategoryPath(categoryId));
}

export async function reorderCategories(client, ids) {
  await client.put('/admin/categories/order', { ids });
}

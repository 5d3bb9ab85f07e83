/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function createAccount(client, form) {
  const response = await client.post('/auth/signup', form);
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function createSession(client, { email, password }) {
  const response = await client.post('/auth/login', { email, password });
  return response.data;
}

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function refreshSession(client, refreshToken) {
  const response = await client.post('/auth/refresh', { refreshToken });
  return response.data;
}

export async function revokeSession(client, refreshToken) {
  await client.post('/auth/logout', { refreshToken });
}

export async function requestPasswordReset(client, { email }) {
  await client.post('/auth/reset', { email });
}

export async function confirmPasswordReset(client, { email, code, password }) {
  await client.post('/auth/reset/confirm', { email, code, password });
}

import { randomUUID } from 'node:crypto';

import axios from 'axios';

/** Creates an axios client whose errors quote the server's response. */
export function createApiClient(apiUrl) {
  const client = axios.create({ baseURL: apiUrl, adapter: 'fetch' });
  client.interceptors.response.use(null, ({ config, message, response }) => {
    throw new Error(
      `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
    );
  });
  return client;
}

/** Signs up a user and returns the User row with its password and API helpers. */
export async function createAccount(apiUrl, fields, getClockOffset) {
  const publicClient = createApiClient(apiUrl);
  const { email, password } = fields;
  const { data: session } = await publicClient.post('/auth/signup', fields);

  let { accessToken } = session;
  let tokenClockOffset = getClockOffset();

  // Moving the server clock can expire the token, so the client then signs in again.
  async function addAccessToken(config) {
    if (tokenClockOffset !== getClockOffset()) {
      const response = await publicClient.post('/auth/login', {
        email,
        password,
      });
      accessToken = response.data.accessToken;
      tokenClockOffset = getClockOffset();
    }
    config.headers.Authorization = `Bearer ${accessToken}`;
    return config;
  }

  const client = createApiClient(apiUrl);
  client.interceptors.request.use(addAccessToken);

  async function createTitleRow(path, title) {
    const response = await client.post(path, {
      id: randomUUID(),
      titleId: title.id,
    });
    return response.data;
  }

  return {
    ...session.user,
    password,
    client,
    borrowTitle: title => createTitleRow('/loans', title),
    joinQueue: title => createTitleRow('/holds', title),
    returnLoan: loan => client.delete(`/loans/${loan.id}`),
    listItems: async path => (await client.get(path)).data.items,
  };
}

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
export async function createAccount(apiUrl, fields) {
  const publicClient = createApiClient(apiUrl);
  const { email, password } = fields;
  const { data: session } = await publicClient.post('/auth/signup', fields);

  // A new token for each request stays valid however far a test moves the server clock.
  const client = createApiClient(apiUrl);
  client.interceptors.request.use(async config => {
    const { data } = await publicClient.post('/auth/login', {
      email,
      password,
    });
    config.headers.Authorization = `Bearer ${data.accessToken}`;
    return config;
  });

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

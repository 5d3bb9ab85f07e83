import { AxiosError } from 'axios';

import { createClient } from '../../../src/api/client';
import { createTestDevice } from '../../support/createTestDevice';
import {
  buildJsonResponse,
  CAPTIVE_PORTAL_RESPONSE,
} from '../../support/store/responses';

const SUCCESS_RESPONSE = buildJsonResponse(200, { items: [] });

function createTestClient(handleRequest) {
  const device = createTestDevice();
  const handler = jest.fn(handleRequest);
  const onReachability = jest.fn();
  device.interceptRequests(handler);
  return {
    client: createClient(device.services, onReachability),
    handler,
    onReachability,
  };
}

/** Runs the retry timers and returns the response or the error. */
async function settleRequest(request) {
  const outcome = request.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['no response', null, 'offline'],
  ['a captive portal', CAPTIVE_PORTAL_RESPONSE, 'offline'],
  [
    "a proxy's 401 page",
    { ...CAPTIVE_PORTAL_RESPONSE, status: 401 },
    'offline',
  ],
  ['truncated JSON', { ...SUCCESS_RESPONSE, data: '{"items": [' }, 'offline'],
  ['status 503', buildJsonResponse(503, { code: 'busy' }), 'offline'],
  ['status 500', buildJsonResponse(500, { code: 'internal' }), 'server_error'],
  [
    'a full server disk',
    buildJsonResponse(507, { code: 'storage_full' }),
    'storage_full',
  ],
  ['a refusal', buildJsonResponse(409, { code: 'loan_limit' }), 'loan_limit'],
])('maps %s to its error code', async (_, response, code) => {
  const { client } = createTestClient(() => response);

  expect(await settleRequest(client.get('/loans'))).toMatchObject({ code });
});

it('exposes the invalid fields of a 422', async () => {
  const body = {
    code: 'validation_error',
    fields: { email: 'not an address' },
  };
  const { client } = createTestClient(() => buildJsonResponse(422, body));

  expect(await settleRequest(client.post('/auth/signup'))).toMatchObject(body);
});

it('reads the error code of a binary request', async () => {
  const response = buildJsonResponse(403, { code: 'loan_required' });
  const data = new TextEncoder().encode(response.data).buffer;
  const { client } = createTestClient(() => ({ ...response, data }));

  const error = await settleRequest(
    client.get('/titles/1/file', { responseType: 'arraybuffer' }),
  );

  expect(error.code).toBe('loan_required');
});

it('retries twice with a growing delay', async () => {
  const times = [];
  const { client } = createTestClient(() => {
    times.push(Date.now());
    return null;
  });

  await settleRequest(client.get('/loans'));

  expect(times).toHaveLength(3);
  expect(times[2] - times[1]).toBeGreaterThan(times[1] - times[0]);
});

it('gives each attempt a timeout of 15 seconds', async () => {
  const timeouts = [];
  const { client } = createTestClient(config => {
    timeouts.push(config.timeout);
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  });

  await settleRequest(client.get('/loans'));

  expect(timeouts).toEqual([15_000, 15_000, 15_000]);
});

it('does not retry a refusal', async () => {
  const { client, handler } = createTestClient(() =>
    buildJsonResponse(409, { code: 'no_copies' }),
  );

  await settleRequest(client.post('/loans'));

  expect(handler).toHaveBeenCalledTimes(1);
});

it('reports the server as reachable when a retry succeeds', async () => {
  const { client, handler, onReachability } = createTestClient(
    () => SUCCESS_RESPONSE,
  );
  handler.mockReturnValueOnce(null);

  await settleRequest(client.get('/loans'));

  expect(onReachability.mock.calls).toEqual([[true]]);
});

it('cancels a request in flight when it is closed', async () => {
  const { client } = createTestClient(() => null);
  const request = client.get('/loans');

  client.close();

  expect(await settleRequest(request)).toMatchObject({ code: 'cancelled' });
});

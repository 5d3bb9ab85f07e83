import axios from 'axios';

import { createTestDevice } from '../../support/createTestDevice';

function sendRequest({ services }) {
  return axios.get('/health', { adapter: services.httpAdapter });
}

it('sends nothing while the device is offline', async () => {
  const device = createTestDevice({ isConnected: false });
  const handleRequest = jest.fn();
  device.interceptRequests(handleRequest);

  await expect(sendRequest(device)).rejects.toThrow('Network Error');

  expect(handleRequest).not.toHaveBeenCalled();
});

it('loses the response when the device goes offline during a request', async () => {
  const device = createTestDevice();
  device.interceptRequests(() => {
    device.setState({ isConnected: false });
    return { status: 200 };
  });

  await expect(sendRequest(device)).rejects.toThrow('Network Error');
});

it('rejects an intercepted error status with its response', async () => {
  const device = createTestDevice();
  device.interceptRequests(() => ({ status: 503 }));

  await expect(sendRequest(device)).rejects.toHaveProperty(
    'response.status',
    503,
  );
});

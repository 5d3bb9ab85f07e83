export const CAPTIVE_PORTAL_RESPONSE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Accept the terms to use this network</body></html>',
};

export function buildJsonResponse(status, body, headers) {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    data: JSON.stringify(body),
  };
}

/** Returns an array that receives the config of every later request of `device`. */
export function recordRequests(device) {
  const requests = [];
  device.interceptRequests((config, sendRequest) => {
    requests.push(config);
    return sendRequest();
  });
  return requests;
}

/** Passes the requests for `url` to `handler(config, sendRequest)` and sends all others. */
export function interceptUrl(device, url, handler) {
  device.interceptRequests((config, sendRequest) =>
    config.url === url ? handler(config, sendRequest) : sendRequest(),
  );
}

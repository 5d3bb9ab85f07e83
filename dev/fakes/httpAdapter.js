import axios, { AxiosError, AxiosHeaders } from 'axios';

function sendRequest(config) {
  // The phone uses XMLHttpRequest, which Node lacks.
  const adapter = axios.getAdapter(['xhr', 'fetch'], config);
  return adapter({ ...config, validateStatus: null });
}

function settleResponse(config, { status, data, headers, request = {} }) {
  const response = {
    status,
    data,
    headers: AxiosHeaders.from(headers),
    config,
    request,
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST,
      config,
      request,
      response,
    );
  }
  return response;
}

export function createFakeHttpAdapter({ state }) {
  function fetchResponse(config) {
    const { requestInterceptor } = state.get();
    return requestInterceptor
      ? requestInterceptor(config, () => sendRequest(config))
      : sendRequest(config);
  }

  async function handleRequest(config) {
    const response = state.get().isConnected && (await fetchResponse(config));
    // Going offline also loses the response to a request that is in flight.
    if (!response || !state.get().isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    return settleResponse(config, response);
  }

  /**
   * Passes each request to `handler(config, sendRequest)`, which returns
   * `{status, data, headers}`, or null for a network error. A null handler ends interception.
   */
  function interceptRequests(handler) {
    state.update({ requestInterceptor: handler });
  }

  return { service: handleRequest, controls: { interceptRequests } };
}

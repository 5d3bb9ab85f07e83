import axios, { isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import {
  CodedError,
  createResponseError,
  createTransportError,
} from './errors';

const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_STATUSES = [500, 502, 503, 504];

/** Adds axios's shorthand methods to a `request(config)` function. */
export function createRequestMethods(request) {
  return {
    request,
    get: (url, config) => request({ ...config, method: 'get', url }),
    delete: (url, config) => request({ ...config, method: 'delete', url }),
    post: (url, data, config) =>
      request({ ...config, method: 'post', url, data }),
    put: (url, data, config) =>
      request({ ...config, method: 'put', url, data }),
    patch: (url, data, config) =>
      request({ ...config, method: 'patch', url, data }),
  };
}

function isRetryable(error) {
  return error.response
    ? RETRY_STATUSES.includes(error.response.status)
    : !error.config.signal.aborted;
}

// A captive portal answers 200 with its own page; the API's 200 is JSON or CSV.
function isApiResponse({ status, headers, data }) {
  const contentType = headers['content-type'] ?? '';
  return (
    status !== 200 ||
    contentType.startsWith('text/csv') ||
    (contentType.startsWith('application/json') && typeof data === 'object')
  );
}

function readErrorBody({ config, headers, data }, encoding) {
  const isEncodedJson =
    config.responseType === 'arraybuffer' &&
    headers['content-type']?.startsWith('application/json');
  return isEncodedJson
    ? JSON.parse(encoding.decodeUtf8(new Uint8Array(data)))
    : data;
}

/**
 * Creates a client whose requests reject with a CodedError only.
 * `onReachability(isReachable)` receives the outcome of every request.
 */
export function createClient(
  { config, httpAdapter, encoding },
  onReachability,
) {
  const controllers = new Set();
  let isClosed = false;
  const instance = axios.create({
    baseURL: config.apiUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
  });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    // Without the error argument, a long Retry-After cannot stall the request.
    retryDelay: retryCount => exponentialDelay(retryCount),
    shouldResetTimeout: true,
  });

  function convertError(error, signal) {
    if (!isAxiosError(error)) {
      return error;
    }
    if (!error.response) {
      return createTransportError(error, signal);
    }
    return createResponseError({
      status: error.response.status,
      body: readErrorBody(error.response, encoding),
    });
  }

  async function sendRequest(requestConfig) {
    try {
      const response = await instance.request(requestConfig);
      if (!isApiResponse(response)) {
        throw createResponseError({ status: response.status });
      }
      onReachability(true);
      return response;
    } catch (cause) {
      const error = convertError(cause, requestConfig.signal);
      if (error.code !== 'cancelled') {
        onReachability(error.code !== 'offline');
      }
      throw error;
    }
  }

  async function sendAbortableRequest({ signal, ...requestConfig }) {
    if (isClosed || signal?.aborted) {
      throw new CodedError(
        'cancelled',
        'The request was aborted before it was sent',
      );
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    controllers.add(controller);
    try {
      return await sendRequest({ ...requestConfig, signal: controller.signal });
    } finally {
      controllers.delete(controller);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  /** Aborts the requests in flight and refuses new ones. */
  function close() {
    isClosed = true;
    controllers.forEach(controller => controller.abort());
  }

  return { ...createRequestMethods(sendAbortableRequest), close };
}

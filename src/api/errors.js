/** An error whose `code` selects the sentence that the user sees. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    Object.assign(this, details);
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

/**
 * Converts an unsuccessful response. A body without `code` did not come from
 * the API but from a proxy or captive portal, which counts as offline.
 */
export function createResponseError({ status, body }) {
  const isApiBody = typeof body?.code === 'string';
  if (status === 500) {
    return new CodedError('server_error', 'status=500', { status });
  }
  if (!isApiBody || GATEWAY_STATUSES.includes(status)) {
    return new CodedError('offline', `API unreachable: status=${status}`, {
      status,
    });
  }
  return new CodedError(body.code, body.message, {
    status,
    fields: body.fields,
  });
}

/** Converts the failure of a request that received no response. */
export function createTransportError(cause, signal) {
  return signal?.aborted
    ? new CodedError('cancelled', 'The request was aborted', { cause })
    : new CodedError('offline', `No response: ${cause.message}`, { cause });
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw new CodedError('cancelled', 'The operation was aborted');
  }
}

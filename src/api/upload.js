import {
  CodedError,
  createResponseError,
  createTransportError,
} from './errors';

// The upload service reports no headers, so the body itself tells JSON from a portal's page.
function parseBody(text) {
  return text.startsWith('{') ? JSON.parse(text) : null;
}

/** Streams `file` as a raw request body and returns the parsed response. */
export async function uploadFile(
  { config, documents },
  { path, headers, file, onProgress, signal },
) {
  const query = file.name ? `?filename=${encodeURIComponent(file.name)}` : '';
  const response = await documents
    .uploadFile({
      url: `${config.apiUrl}${path}${query}`,
      headers,
      file,
      onProgress,
      signal,
    })
    .catch(cause => {
      throw createTransportError(cause, signal);
    });

  // A reverse proxy with a lower size limit answers before the API does.
  if (response.status === 413) {
    throw new CodedError('file_too_large', `status=413, size=${file.size}`);
  }
  const body = parseBody(response.body);
  if (response.status >= 300 || body === null) {
    throw createResponseError({ status: response.status, body });
  }
  return body;
}

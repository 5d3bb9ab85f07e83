import { createResponseError, createTransportError } from './errors';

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

  const body = parseBody(response.body);
  if (response.status >= 300 || body === null) {
    throw createResponseError({ status: response.status, body });
  }
  return body;
}

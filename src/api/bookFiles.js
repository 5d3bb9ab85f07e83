import { CodedError } from './errors';

const RANGE_NOT_SATISFIABLE = 416;

/**
 * Fetches `length` bytes of the file that `fileVersion` and `size` identify.
 * If-Range is omitted because a mismatch would buffer the whole book.
 *
 * @returns {Promise<Uint8Array>}
 */
export async function getFileRange(
  client,
  { titleId, fileVersion, size },
  { position, length, signal },
) {
  const range = `${position}-${position + length - 1}`;
  const response = await client.get(`/titles/${titleId}/file`, {
    headers: { Range: `bytes=${range}` },
    responseType: 'arraybuffer',
    validateStatus: status => [206, RANGE_NOT_SATISFIABLE].includes(status),
    signal,
  });

  const { etag, 'content-range': contentRange } = response.headers;
  if (
    response.status === RANGE_NOT_SATISFIABLE ||
    etag !== `"${fileVersion}"`
  ) {
    throw new CodedError(
      'file_changed',
      `etag=${etag}, expected fileVersion=${fileVersion}`,
    );
  }
  const bytes = new Uint8Array(response.data);
  if (contentRange !== `bytes ${range}/${size}` || bytes.length !== length) {
    throw new CodedError(
      'server_error',
      `contentRange=${contentRange}, byteCount=${bytes.length}, expected range=${range}/${size}`,
    );
  }
  return bytes;
}

/** @returns {Promise<import('./schema').components['schemas']['TitleText']>} */
export async function listPageTexts(client, titleId, { params, signal }) {
  const response = await client.get(`/titles/${titleId}/text`, {
    params,
    signal,
  });
  return response.data;
}

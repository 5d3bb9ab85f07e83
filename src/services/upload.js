import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';

function startUpload({ url, headers, file, onProgress }) {
  const contentType = file.type ?? 'application/octet-stream';
  const job = uploadFiles({
    toUrl: url,
    method: 'POST',
    // A raw body streams from disk; iOS builds a multipart body in memory.
    binaryStreamOnly: true,
    // Android takes the content type from headers, and iOS from filetype.
    headers: { ...headers, 'Content-Type': contentType },
    files: [
      {
        filename: 'file',
        filepath: file.uri.replace('file://', ''),
        filetype: contentType,
      },
    ],
    progress: ({ jobId, totalBytesSent, totalBytesExpectedToSend }) => {
      // The library sends the events of every job to every listener.
      if (jobId === job.jobId) {
        onProgress?.(totalBytesSent / totalBytesExpectedToSend);
      }
    },
  });
  return job;
}

async function waitForResponse(job) {
  try {
    return await job.promise;
  } catch (error) {
    // A status of 400 or above rejects, with the response in error.result.
    if (error.result) {
      return error.result;
    }
    throw error;
  }
}

/** Posts a picked file. Resolves for any HTTP status, with the response text as body. */
export async function uploadFile({ signal, ...request }) {
  if (signal?.aborted) {
    throw new Error(`Upload to url=${request.url} was aborted`);
  }
  const job = startUpload(request);
  const stopJob = () => stopUpload(job.jobId);
  signal?.addEventListener('abort', stopJob);
  try {
    const { statusCode, body } = await waitForResponse(job);
    // iOS resolves without statusCode after a network failure or stopUpload.
    if (!statusCode) {
      throw new Error(`Upload to url=${request.url} received no response`);
    }
    return { status: statusCode, body };
  } finally {
    signal?.removeEventListener('abort', stopJob);
  }
}

import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';

import { uploadFile } from '../../../src/services/upload';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stopUpload: jest.fn(),
  uploadFiles: jest.fn(),
}));

const JOB_ID = 7;
const REQUEST = {
  url: 'https://library.example/file',
  headers: { Authorization: 'Bearer token' },
  file: { uri: 'file:///Caches/1/book', type: 'application/pdf' },
};

function mockJob(promise) {
  uploadFiles.mockReturnValue({ jobId: JOB_ID, promise });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockJob(Promise.resolve({ jobId: JOB_ID, statusCode: 200, body: '{}' }));
});

it('streams the file as a raw body', async () => {
  await uploadFile(REQUEST);

  expect(uploadFiles.mock.lastCall[0]).toMatchObject({
    toUrl: REQUEST.url,
    binaryStreamOnly: true,
    headers: {
      Authorization: 'Bearer token',
      'Content-Type': 'application/pdf',
    },
    files: [{ filepath: '/Caches/1/book', filetype: 'application/pdf' }],
  });
});

it('resolves with the status and body', async () => {
  expect(await uploadFile(REQUEST)).toEqual({ status: 200, body: '{}' });
});

it('resolves for an HTTP error status', async () => {
  const result = { jobId: JOB_ID, statusCode: 422, body: '{}' };
  mockJob(
    Promise.reject(
      Object.assign(new Error('Unprocessable Entity'), { result }),
    ),
  );

  expect(await uploadFile(REQUEST)).toEqual({ status: 422, body: '{}' });
});

it('rejects on an Android network failure', async () => {
  mockJob(Promise.reject(new Error('Connection reset')));

  await expect(uploadFile(REQUEST)).rejects.toThrow('Connection reset');
});

it('rejects when iOS resolves without a status', async () => {
  mockJob(Promise.resolve({ jobId: JOB_ID, body: '' }));

  await expect(uploadFile(REQUEST)).rejects.toThrow('received no response');
});

it('reports the progress of its own job only', async () => {
  const onProgress = jest.fn();
  const upload = uploadFile({ ...REQUEST, onProgress });
  const [{ progress: emitProgress }] = uploadFiles.mock.lastCall;

  emitProgress({
    jobId: JOB_ID,
    totalBytesSent: 25,
    totalBytesExpectedToSend: 100,
  });
  emitProgress({
    jobId: JOB_ID + 1,
    totalBytesSent: 90,
    totalBytesExpectedToSend: 100,
  });
  await upload;

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('stops the job when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = uploadFile({ ...REQUEST, signal: controller.signal });

  controller.abort();
  await upload;

  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});

it('starts no job for a signal that is already aborted', async () => {
  await expect(
    uploadFile({ ...REQUEST, signal: AbortSignal.abort() }),
  ).rejects.toThrow('was aborted');

  expect(uploadFiles).not.toHaveBeenCalled();
});

import { uploadFile } from '../../../src/api/upload';

const OPTIONS = { path: '/admin/titles/1/file', file: { name: 'Q&A #1.pdf' } };

function createServices(sendFile) {
  return {
    config: { apiUrl: 'https://api.invalid' },
    documents: { uploadFile: jest.fn(sendFile) },
  };
}

it('encodes the file name in the query', async () => {
  const services = createServices(async () => ({ status: 200, body: '{}' }));

  await uploadFile(services, OPTIONS);

  expect(services.documents.uploadFile.mock.calls[0][0].url).toBe(
    'https://api.invalid/admin/titles/1/file?filename=Q%26A%20%231.pdf',
  );
});

it.each([
  [422, '{"code": "protected_file"}', 'protected_file'],
  [413, '<html>Request Entity Too Large</html>', 'file_too_large'],
  [200, '<html>Sign in to this network</html>', 'offline'],
])('maps status %i with body %s to %s', async (status, body, code) => {
  const services = createServices(async () => ({ status, body }));

  await expect(uploadFile(services, OPTIONS)).rejects.toMatchObject({ code });
});

it.each([
  [false, 'offline'],
  [true, 'cancelled'],
])('maps a failed transfer with aborted=%s to %s', async (aborted, code) => {
  const services = createServices(() =>
    Promise.reject(new Error('Socket closed')),
  );

  await expect(
    uploadFile(services, { ...OPTIONS, signal: { aborted } }),
  ).rejects.toMatchObject({ code });
});

import { createRequestResponder } from '../../../../src/containers/Reader/viewer/createRequestResponder';

const BYTES = Buffer.from('0123456789');

function createResponder(bookFields) {
  return createRequestResponder({
    book: {
      size: BYTES.length,
      readRange: async (offset, length) =>
        BYTES.subarray(offset, offset + length),
      readPageTexts: async () => [
        { pageNumber: 1, text: 'First' },
        { pageNumber: 3, text: 'Third' },
      ],
      ...bookFields,
    },
    pageCount: 3,
    encoding: { encodeBase64: bytes => bytes.toString('base64') },
  });
}

function buildBytesRequest(offset, length) {
  return { type: 'bytesRequested', requestId: 7, offset, length };
}

function buildPagesRequest(firstPageNumber, lastPageNumber) {
  return {
    type: 'pagesRequested',
    requestId: 7,
    firstPageNumber,
    lastPageNumber,
  };
}

it('answers a byte range in base64', async () => {
  const response = await createResponder()(buildBytesRequest(7, 3));

  expect(response).toEqual({
    type: 'provideBytes',
    requestId: 7,
    base64: btoa('789'),
  });
});

it('answers a page without text with an empty string', async () => {
  const response = await createResponder()(buildPagesRequest(1, 3));

  expect(response.texts).toEqual(['First', '', 'Third']);
});

it('decrypts the page texts once', async () => {
  const readPageTexts = jest.fn(async () => []);
  const respondToRequest = createResponder({ readPageTexts });

  await respondToRequest(buildPagesRequest(1, 1));
  await respondToRequest(buildPagesRequest(2, 3));

  expect(readPageTexts).toHaveBeenCalledTimes(1);
});

it.each([buildBytesRequest(8, 3), buildPagesRequest(1, 2 ** 31)])(
  'rejects $type past the end of the book',
  async request => {
    const response = await createResponder()(request);

    expect(response).toMatchObject({ type: 'rejectRequest', requestId: 7 });
  },
);

it('rejects the request when decryption fails', async () => {
  const readRange = () => Promise.reject(new Error('Invalid tag'));

  const response = await createResponder({ readRange })(
    buildBytesRequest(0, 1),
  );

  expect(response).toMatchObject({
    type: 'rejectRequest',
    message: 'Invalid tag',
  });
});

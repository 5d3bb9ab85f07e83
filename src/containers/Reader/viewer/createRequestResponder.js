/**
 * Returns a function that resolves the page's `bytesRequested` and
 * `pagesRequested` messages to their responses. `pageCount` is set for a PDF.
 */
export function createRequestResponder({ book, pageCount = 0, encoding }) {
  let pageTextsPromise = null;

  async function readBytes({ offset, length }) {
    if (offset + length > book.size) {
      throw new RangeError(
        `offset=${offset} and length=${length} exceed size=${book.size}`,
      );
    }
    const bytes = await book.readRange(offset, length);
    return { type: 'provideBytes', base64: encoding.encodeBase64(bytes) };
  }

  async function readPages({ firstPageNumber, lastPageNumber }) {
    if (lastPageNumber > pageCount) {
      throw new RangeError(
        `lastPageNumber=${lastPageNumber} exceeds pageCount=${pageCount}`,
      );
    }
    pageTextsPromise ??= book
      .readPageTexts()
      .then(pages => new Map(pages.map(page => [page.pageNumber, page.text])));
    const textByPageNumber = await pageTextsPromise;
    const texts = Array.from(
      { length: lastPageNumber - firstPageNumber + 1 },
      (_, index) => textByPageNumber.get(firstPageNumber + index) ?? '',
    );
    return { type: 'providePages', texts };
  }

  return async function respondToRequest(request) {
    const readData = request.type === 'bytesRequested' ? readBytes : readPages;
    const response = await readData(request).catch(error => ({
      type: 'rejectRequest',
      message: error.message,
    }));
    return { ...response, requestId: request.requestId };
  };
}

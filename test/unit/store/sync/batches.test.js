import {
  buildRequest,
  splitIntoBatches,
} from '../../../../src/store/sync/batches';

function buildEntries(count, note = '') {
  return Array.from({ length: count }, (_, id) => ({
    collection: 'annotations',
    row: { id, note },
  }));
}

it.each([
  [0, []],
  [500, [500]],
  [1001, [500, 500, 1]],
])('splits %i rows into batches of %j', (rowCount, expectedLengths) => {
  const batches = splitIntoBatches(buildEntries(rowCount));

  expect(batches.map(batch => batch.length)).toEqual(expectedLengths);
});

it('keeps a request of long multi-byte notes under 2 MB', () => {
  const [batch] = splitIntoBatches(buildEntries(200, 'ก'.repeat(10_000)));

  const body = JSON.stringify(buildRequest(0, batch));

  expect(Buffer.byteLength(body)).toBeLessThan(2_000_000);
});

import { formatMegabytes } from '../../../src/utils/format';

describe('formatMegabytes', () => {
  it.each([
    [0, '0'],
    [2_000, '0.1'],
    [1_153_434, '1.1'],
    [314_572_800, '300'],
  ])('formats %i bytes as %p', (byteCount, expected) => {
    expect(formatMegabytes(byteCount)).toBe(expected);
  });
});

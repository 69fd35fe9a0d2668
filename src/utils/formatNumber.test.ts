import { formatByteSize } from './formatNumber';

describe('formatByteSize', () => {
  it.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [640 * 1024, '640 KB'],
    [1023 * 1024, '1 MB'],
    [1_260_000, '1.2 MB'],
    [25 * 1024 ** 2, '25 MB'],
    [1.5 * 1024 ** 3, '1.5 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatByteSize(sizeBytes)).toBe(expected);
  });
});

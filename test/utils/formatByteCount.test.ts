import { formatByteCount } from '../../src/utils/formatByteCount';

it.each([
  [0, '0 B'],
  [1024, '1 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [37.4 * 1024 ** 2, '37 MB'],
  [1.44 * 1024 ** 3, '1.4 GB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

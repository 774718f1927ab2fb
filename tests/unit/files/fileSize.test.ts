import { formatFileSize, formatTransferProgress } from '@/src/lib/model/fileSize';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1536, '1.5 KB'],
  [500_000, '488 KB'],
  [1_048_575, '1 MB'],
  [10_485_760, '10 MB'],
])('formatFileSize(%d) is %s', (sizeBytes, expected) => expect(formatFileSize(sizeBytes)).toBe(expected));

test('formatTransferProgress uses the unit of the total', () => {
  expect(formatTransferProgress(300_000, 4_823_450)).toBe('0.3 of 4.6 MB');
});

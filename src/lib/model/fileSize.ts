const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function getUnit(sizeBytes: number): { label: string; divisor: number } {
  if (sizeBytes >= 1000 * KILOBYTE) return { label: 'MB', divisor: MEGABYTE };
  if (sizeBytes >= KILOBYTE) return { label: 'KB', divisor: KILOBYTE };
  return { label: sizeBytes === 1 ? 'byte' : 'bytes', divisor: 1 };
}

function roundAmount(amount: number): number {
  return Number(amount.toFixed(amount < 100 ? 1 : 0));
}

/** formatFileSize(2_202_010) returns "2.1 MB". */
export function formatFileSize(sizeBytes: number): string {
  const { label, divisor } = getUnit(sizeBytes);
  return `${roundAmount(sizeBytes / divisor)} ${label}`;
}

/** Both amounts are in the unit of the total: "2.9 of 4.6 MB". */
export function formatTransferProgress(sentBytes: number, totalBytes: number): string {
  return `${roundAmount(sentBytes / getUnit(totalBytes).divisor)} of ${formatFileSize(totalBytes)}`;
}

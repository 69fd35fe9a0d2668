const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** "2,000" */
export function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

/** "640 KB", "1.2 MB" or "25 MB". Only an empty file reads "0 KB". */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes <= 999 * KILOBYTE) {
    return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  }
  return sizeBytes <= 999 * MEGABYTE
    ? `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`
    : `${Number((sizeBytes / GIGABYTE).toFixed(1))} GB`;
}

import type { Services } from '../../services';

/** Twice the largest file. */
const MIN_FREE_BYTES = 50 * 1024 * 1024;

/** Explains a failed write. The native modules share no error code for a full disk. */
export function isDiskFull({ device }: Services): Promise<boolean> {
  return device.getFreeDiskBytes().then(
    freeBytes => freeBytes < MIN_FREE_BYTES,
    () => false,
  );
}

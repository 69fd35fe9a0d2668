import type { RelativePath } from '../../services/files';
import type { ResizeOptions } from '../../services/media';
import type { SyncContext } from '../syncContext';
import { getThumbnailPath } from './filePaths';

const RESIZE_OPTIONS: ResizeOptions = { maxLongEdgePx: 256, jpegQuality: 0.7 };

/**
 * Returns the URI of a photo's thumbnail, creating it if it is missing. On iOS,
 * `Image` decodes a local file at full size however small its view is.
 */
export async function loadThumbnail(
  { services: { files, imageResizer }, signal, userId }: SyncContext,
  sourcePath: RelativePath,
): Promise<string> {
  const path = getThumbnailPath(userId, sourcePath);
  if (!(await files.hasFile(path))) {
    const { uri } = await imageResizer.resizeImage(
      files.getUri(sourcePath),
      RESIZE_OPTIONS,
    );
    // Nothing may be stored after sign-out has deleted the user's directory.
    await (signal.aborted
      ? files.deleteTemporaryFile(uri)
      : files.importFile(uri, path));
  }
  return files.getUri(path);
}

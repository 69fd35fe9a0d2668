import NativeImageResizer from '../../specs/NativeImageResizer';
import type { ImageResizer } from '../media';

export const imageResizer: ImageResizer = {
  resizeImage: (sourceUri, { maxLongEdgePx, jpegQuality }) =>
    NativeImageResizer.resizeImage(sourceUri, maxLongEdgePx, jpegQuality),
};

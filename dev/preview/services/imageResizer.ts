import type { ImageResizer } from '../../../src/services/media';
import { readTemporaryFile } from './files';

export async function encodeJpeg(
  { width, height }: { width: number; height: number },
  quality: number,
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, so transparent pixels would otherwise be black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  drawImage(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const canvasImageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxLongEdgePx, jpegQuality }) {
    const bitmap = await createImageBitmap(await readTemporaryFile(sourceUri), {
      imageOrientation: 'from-image',
    });
    const scale = Math.min(
      1,
      maxLongEdgePx / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const jpeg = await encodeJpeg({ width, height }, jpegQuality, context =>
      context.drawImage(bitmap, 0, 0, width, height),
    );
    bitmap.close();
    return {
      uri: URL.createObjectURL(jpeg),
      width,
      height,
      sizeBytes: jpeg.size,
    };
  },
};

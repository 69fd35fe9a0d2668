import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

export const MEGABYTE = 1024 * 1024;
const RGB_CHANNEL_COUNT = 3;

/** Has the shape that Playwright's `setFiles` accepts. Every fixture has unique bytes. */
export interface Fixture {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface JpegOptions {
  name?: string;
  width?: number;
  height?: number;
}

interface PdfOptions {
  name?: string;
  sizeBytes?: number;
}

/** Encodes random pixels, which take about one byte each. */
export async function createJpeg({
  name = 'Photo.jpg',
  width = 320,
  height = 240,
}: JpegOptions = {}): Promise<Fixture> {
  const buffer = await sharp(randomBytes(width * height * RGB_CHANNEL_COUNT), {
    raw: { width, height, channels: RGB_CHANNEL_COUNT },
  })
    .jpeg({ quality: 95 })
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Creates a 12.5-megapixel photo of just over 12 MB. */
export function createLargeJpeg(name?: string): Promise<Fixture> {
  return createJpeg({ name, width: 4080, height: 3072 });
}

/** Creates a PDF with one blank page, padded with white space to exactly `sizeBytes`. */
export function createPdf({
  name = 'Document.pdf',
  sizeBytes = 2048,
}: PdfOptions = {}): Fixture {
  const body = [
    '%PDF-1.4',
    `%${randomBytes(16).toString('hex')}`,
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
  ].join('\n');
  const trailer = '\ntrailer <</Root 1 0 R>>\n%%EOF\n';
  const buffer = Buffer.from(body.padEnd(sizeBytes - trailer.length) + trailer);
  return { name, mimeType: 'application/pdf', buffer };
}

/** Returns the path of the written file. Playwright takes seconds to pass a large fixture to a page as a buffer. */
export async function writeFixture(
  { name, buffer }: Fixture,
  outputDirectory: string,
): Promise<string> {
  const path = join(outputDirectory, name);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path, buffer);
  return path;
}

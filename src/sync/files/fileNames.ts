export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';

/** The server's limit, in code points. */
export const MAX_FILE_NAME_LENGTH = 255;

const UNCATEGORIZED_PREFIX = 'File';

export const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
  '.heic': 'image/heic',
  '.heif': 'image/heif',
  '.jpeg': JPEG_MIME_TYPE,
  '.jpg': JPEG_MIME_TYPE,
  '.pdf': PDF_MIME_TYPE,
  '.png': 'image/png',
};

/** Returns the extension of an accepted type, with its dot, or '': "Room 1.2" has none. */
export function getExtension(fileName: string): string {
  const suffix = /\.\w+$/.exec(fileName)?.[0] ?? '';
  return suffix.toLowerCase() in MIME_TYPE_BY_EXTENSION ? suffix : '';
}

export function getStem(fileName: string): string {
  return fileName.slice(0, fileName.length - getExtension(fileName).length);
}

export function inferMimeType(fileName: string): string | undefined {
  return MIME_TYPE_BY_EXTENSION[getExtension(fileName).toLowerCase()];
}

export function isImage({ mimeType }: { mimeType: string }): boolean {
  return mimeType.startsWith('image/');
}

/** Changes `fileName` only if it is too long or its extension does not match `mimeType` (PDF or JPEG). */
export function normalizeFileName(fileName: string, mimeType: string): string {
  const defaultExtension = mimeType === PDF_MIME_TYPE ? '.pdf' : '.jpg';
  const extension =
    inferMimeType(fileName) === mimeType
      ? getExtension(fileName)
      : defaultExtension;
  const stem = Array.from(getStem(fileName))
    .slice(0, MAX_FILE_NAME_LENGTH - extension.length)
    .join('');
  return stem + extension;
}

/** Returns 3 for "Site photo 3.jpg" in `category` "Site photo", and 0 for a name of any other form. */
export function getSequenceNumber(
  fileName: string,
  category: string | null,
): number {
  const [, prefix, digits] = /^(.+) (\d{1,9})$/.exec(getStem(fileName)) ?? [];
  const expectedPrefix = category ?? UNCATEGORIZED_PREFIX;
  return prefix?.toLowerCase() === expectedPrefix.toLowerCase()
    ? Number(digits)
    : 0;
}

/** Names a file after its category, with a number above those in `existingNames`. */
export function createSequentialName(
  { category, mimeType }: { category: string | null; mimeType: string },
  existingNames: string[],
): string {
  const lastNumber = Math.max(
    0,
    ...existingNames.map(name => getSequenceNumber(name, category)),
  );
  return normalizeFileName(
    `${category ?? UNCATEGORIZED_PREFIX} ${lastNumber + 1}`,
    mimeType,
  );
}

import type { NamedFile } from '../../files';

/** The first extension is the one that gets added. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string[]> = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
};
const RESERVED_CHARACTER = /[\\/:*?"<>|\p{Cc}\p{Cs}]/u;
/** File systems allow 255 bytes, which leaves room for the extension. */
const MAX_STEM_BYTES = 240;

function truncateStem(stem: string): string {
  let byteCount = 0;
  return [...stem]
    .filter(character => {
      byteCount += encodeURIComponent(character).replace(/%../g, '_').length;
      return byteCount <= MAX_STEM_BYTES;
    })
    .join('');
}

/** Returns `fileName` as one valid path segment, with the extension by which viewers recognize `mimeType`. */
export function getExportName({
  fileName,
  mimeType,
}: Omit<NamedFile, 'path'>): string {
  const safeName = [...fileName]
    .map(character => (RESERVED_CHARACTER.test(character) ? '_' : character))
    .join('')
    .trim();
  const extensions = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? [];
  const currentExtension =
    extensions.find(candidate => safeName.toLowerCase().endsWith(candidate)) ??
    '';
  const stemLength = safeName.length - currentExtension.length;
  const stem = truncateStem(safeName.slice(0, stemLength).replace(/^\.+/, ''));
  const extension = safeName.slice(stemLength) || (extensions[0] ?? '');
  return (stem || '_') + extension;
}

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** The file system library removes the scheme of a URI but does not percent-decode it. */
export function convertUriToPath(fileUri: string): string {
  if (!fileUri.startsWith(FILE_SCHEME)) {
    throw new Error(`fileUri must start with ${FILE_SCHEME}`);
  }
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the sorted paths under `directory` that match `pattern`. */
export function findFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

export const packageJson = JSON.parse(readText('package.json'));

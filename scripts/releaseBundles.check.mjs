import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, test } from 'node:test';

const outputDirectory = mkdtempSync(join(tmpdir(), 'placard-bundles-'));
after(() => rmSync(outputDirectory, { recursive: true }));

/** Builds the release bundle and returns the project-relative paths in its source map. */
function listBundledPaths(platform) {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => relative(process.cwd(), source));
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle contains the app and no development code`, () => {
    const paths = listBundledPaths(platform);

    assert.ok(paths.includes('App.tsx'), 'App.tsx is not in the source map');
    assert.deepEqual(
      paths.filter(path => /^(dev|e2e|server)\b/.test(path)),
      [],
    );
  });
}

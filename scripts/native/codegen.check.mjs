import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { findFiles, packageJson, readText } from './files.mjs';

/** Runs codegen and returns the contents of the generated files that match `pattern`. */
function generateSources(platform, pattern) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'placard-codegen-'));
  try {
    execFileSync('npx', [
      'react-native',
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    return findFiles(outputDirectory, pattern).map(readText);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Codegen skips a spec whose name ends in the other platform's suffix. */
function listSpecNames(excludedSuffix) {
  return findFiles('src/specs', /\.ts$/)
    .map(filePath => path.basename(filePath, '.ts'))
    .filter(name => !name.endsWith(excludedSuffix));
}

function collapseWhitespace(source) {
  return source.replace(/\s+/g, ' ');
}

function assertContains(source, expectedText) {
  assert.ok(
    collapseWhitespace(source).includes(collapseWhitespace(expectedText)),
    `The native sources do not contain: ${expectedText}`,
  );
}

it('registers and implements every generated Android spec', () => {
  const specNames = listSpecNames('IOS');
  const kotlinSource = findFiles('android/app/src/main/java', /\.kt$/)
    .map(readText)
    .join('\n');

  const specs = generateSources(
    'android',
    new RegExp(`/(${specNames.join('|')})Spec\\.java$`),
  );

  assert.equal(specs.length, specNames.length);
  for (const spec of specs) {
    assertContains(
      kotlinSource,
      `${spec.match(/(?<=abstract class )\w+/)}.NAME to`,
    );
    for (const methodName of spec.match(/(?<=abstract \w+ )\w+(?=\()/g)) {
      assertContains(kotlinSource, `override fun ${methodName}(`);
    }
  }
});

it('registers and implements every generated iOS spec', () => {
  const { modulesProvider } = packageJson.codegenConfig.ios;

  const [header] = generateSources('ios', /\/PlacardSpecs\.h$/);

  for (const specName of listSpecNames('Android')) {
    const className = modulesProvider[specName.replace(/^Native/, '')];
    const source = readText(`ios/Placard/Modules/${className}.mm`);
    const [protocol] = header.match(
      new RegExp(`@protocol ${specName}Spec .*?@end`, 's'),
    );
    assertContains(source, `${specName}SpecJSI`);
    for (const signature of protocol.match(/^- [^;]+/gm)) {
      assertContains(source, signature);
    }
  }
});

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { it } from 'node:test';
import {
  ANDROID_MANIFEST_PATH,
  findFiles,
  packageJson,
  readText,
} from './files.mjs';

const { dependencies } = JSON.parse(
  execFileSync('npx', ['react-native', 'config']),
);

const NATIVE_ENTRY_PATTERNS = { android: /^android$/, ios: /\.podspec$/ };
const libraryNames = Object.keys(packageJson.dependencies).filter(
  name => name !== 'react-native',
);

for (const [platform, pattern] of Object.entries(NATIVE_ENTRY_PATTERNS)) {
  it(`autolinks exactly the runtime dependencies that have ${platform} code`, () => {
    const expectedNames = libraryNames.filter(name =>
      readdirSync(`node_modules/${name}`).some(entry => pattern.test(entry)),
    );

    const linkedNames = Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    );

    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  });
}

it("omits Crashlytics' build phase, which requires Firebase's files", () => {
  const { ios } = dependencies['@react-native-firebase/crashlytics'].platforms;

  assert.deepEqual(ios.scriptPhases, []);
});

function listPermissions(manifestPath) {
  const pattern = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;
  return readText(manifestPath).match(pattern) ?? [];
}

it("declares or removes every permission in a library's Android sources", () => {
  const reviewedPermissions = listPermissions(ANDROID_MANIFEST_PATH);

  const unreviewedPermissions = Object.values(dependencies)
    .filter(({ platforms }) => platforms.android)
    .flatMap(({ platforms }) =>
      findFiles(
        `${platforms.android.sourceDir}/src`,
        /AndroidManifest\w*\.xml$/,
      ),
    )
    .flatMap(listPermissions)
    .filter(permission => !reviewedPermissions.includes(permission));

  assert.deepEqual(unreviewedPermissions, []);
});

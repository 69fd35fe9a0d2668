import { XcodeProject } from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import {
  ANDROID_MANIFEST_PATH,
  findFiles,
  packageJson,
  readText,
} from './files.mjs';

const KOTLIN_ROOT = 'android/app/src/main/java';

const iosTarget = XcodeProject.open(
  'ios/Placard.xcodeproj/project.pbxproj',
).rootObject.getMainAppTarget();

it('compiles every Swift and Objective-C++ file in the iOS target', () => {
  const compiledPaths = iosTarget
    .getSourcesBuildPhase()
    .props.files.map(file =>
      path.relative('.', file.props.fileRef.getRealPath()),
    );

  assert.deepEqual(
    compiledPaths.sort(),
    findFiles('ios/Placard', /\.(swift|mm?)$/),
  );
});

it('declares the scene delegate that the iOS 27 SDK requires', () => {
  const infoPlist = readText('ios/Placard/Info.plist');

  const [, className] = infoPlist.match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );

  assert.match(
    readText(`ios/Placard/${className}.swift`),
    new RegExp(`class ${className}: .*UIWindowSceneDelegate`),
  );
});

it("gives both iOS configurations package.json's version", () => {
  const versions =
    iosTarget.props.buildConfigurationList.props.buildConfigurations.map(
      configuration => configuration.props.buildSettings.MARKETING_VERSION,
    );

  assert.deepEqual(versions, [packageJson.version, packageJson.version]);
});

it('keeps every Kotlin file in the source set, under its package', () => {
  for (const filePath of findFiles('android/app/src', /\.kt$/)) {
    const [packageName] = readText(filePath).match(/(?<=^package )\S+/m);

    assert.equal(
      path.dirname(filePath),
      path.join(KOTLIN_ROOT, ...packageName.split('.')),
    );
  }
});

it('has a Kotlin file for every class in the Android manifest', () => {
  const manifest = readText(ANDROID_MANIFEST_PATH);

  const missingPaths = manifest
    .match(/(?<=android:name=")\.[^"]+/g)
    .map(name => `${KOTLIN_ROOT}/app/placard${name.replaceAll('.', '/')}.kt`)
    .filter(filePath => !existsSync(filePath));

  assert.deepEqual(missingPaths, []);
});

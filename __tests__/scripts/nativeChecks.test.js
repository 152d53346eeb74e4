import {checkAndroidPermissions} from '../../scripts/nativeChecks/androidPermissions';
import {checkAndroidProject} from '../../scripts/nativeChecks/androidProject';
import {checkBillingModules} from '../../scripts/nativeChecks/billingModules';
import {findDevelopmentSources} from '../../scripts/nativeChecks/bundles';
import {checkIosProperties} from '../../scripts/nativeChecks/iosProperties';
import {checkPatches} from '../../scripts/nativeChecks/patches';
import {checkXcodeProject} from '../../scripts/nativeChecks/xcodeProject';
import {PROJECT_FILES} from '../../scripts/projectFiles';
import {createProjectCopy} from './createProjectCopy';

const {
  androidManifest,
  androidResources,
  androidSources,
  fonts,
  infoPlist,
  iosSources,
} = PROJECT_FILES;

let project;

beforeEach(() => {
  project = createProjectCopy();
});

afterEach(() => {
  project.dispose();
});

function writePatch(hunk) {
  project.writeFile(
    'patches/example.patch',
    `diff --git a/a.txt b/a.txt\n--- a/a.txt\n+++ b/a.txt\n@@ -1 +1 @@\n${hunk}`,
  );
}

test("only the project's own development directories count as development code", () => {
  const sources = [
    '/app/dev/a.js',
    '/app/src/device/a.js',
    '/app/node_modules/x/dev/a.js',
  ];
  expect(findDevelopmentSources(sources, '/app')).toEqual(['dev/a.js']);
});

test.each([
  ['replacement', ' a\n-b\n+c\n', 'a\nb\n', 'a\nc\n'],
  ['deletion at the start', '-a\n b\n', 'a\nb\n', 'b\n'],
  ['addition at the end', ' a\n+b\n', 'a\n', 'a\nb\n'],
])(
  'a %s is reported until it is applied',
  (description, hunk, originalText, patchedText) => {
    writePatch(hunk);
    project.writeFile('a.txt', originalText);
    expect(checkPatches(project)).toEqual([
      'example.patch is not applied to a.txt.',
    ]);
    project.writeFile('a.txt', patchedText);
    expect(checkPatches(project)).toEqual([]);
  },
);

test.each(['WRITE_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM'])(
  "a library's %s is reported unless the app removes it",
  async name => {
    project.replaceText(androidManifest, new RegExp(`.*${name}.*`), '');
    expect(await checkAndroidPermissions(project)).toEqual([
      `Android permissions: android.permission.${name} is unexpected.`,
    ]);
  },
);

test('a malformed Android resource throws', () => {
  project.writeFile(
    `${androidResources}/values/colors.xml`,
    '<resources><color></resources>',
  );
  expect(() => checkAndroidProject(project)).toThrow(
    'colors.xml is not well-formed',
  );
});

test('a missing notification icon is reported', () => {
  project.deleteFile(`${androidResources}/drawable/ic_notification.xml`);
  expect(checkAndroidProject(project)).toEqual([
    expect.stringContaining('@drawable/ic_notification'),
  ]);
});

test('enabled Android backup is reported', () => {
  project.replaceText(
    androidManifest,
    'allowBackup="false"',
    'allowBackup="true"',
  );
  expect(checkAndroidProject(project)).toEqual([
    expect.stringContaining('allowBackup'),
  ]);
});

test('an unregistered Android package is reported', () => {
  project.replaceText(
    `${androidSources}/MainApplication.kt`,
    'add(PlayBillingPackage())',
    '',
  );
  expect(checkAndroidProject(project)).toEqual([
    expect.stringContaining('PlayBillingPackage is missing'),
  ]);
});

test('a Swift file outside the Xcode project is reported', () => {
  project.writeFile(`${iosSources}/Extra.swift`, '');
  expect(checkXcodeProject(project)).toEqual([
    'Xcode sources: Tankarte/Extra.swift is missing.',
  ]);
});

test('a font that iOS does not bundle and register is reported', () => {
  project.writeFile(`${fonts}/Extra.ttf`, '');
  expect([
    ...checkXcodeProject(project),
    ...checkIosProperties(project),
  ]).toEqual([
    'Xcode resources: ../src/assets/fonts/Extra.ttf is missing.',
    'UIAppFonts: Extra.ttf is missing.',
  ]);
});

test('an unintended iOS usage text is reported', () => {
  project.replaceText(
    infoPlist,
    '<dict>',
    '<dict><key>NSMicrophoneUsageDescription</key><string>a</string>',
  );
  expect(checkIosProperties(project)).toEqual([
    expect.stringContaining('NSMicrophoneUsageDescription is unexpected'),
  ]);
});

test('an untranslated usage text is reported', () => {
  project.replaceText(
    `${iosSources}/ja.lproj/InfoPlist.strings`,
    /"NSCamera.*/,
    '',
  );
  expect(checkIosProperties(project)).toEqual([
    'ja.lproj/InfoPlist.strings: NSCameraUsageDescription is missing.',
  ]);
});

test('a Swift selector that differs from the bridge is reported', () => {
  project.replaceText(
    `${iosSources}/AppStoreBilling.swift`,
    'synchronize:reject:',
    'synchronize:rejecter:',
  );
  expect(checkBillingModules(project)).toContain(
    'AppStoreBilling.swift selectors: synchronize:reject: is missing.',
  );
});

// Checks what can be checked of the phone builds without Xcode or the Android
// SDK. Each check returns a list of problems or throws.

const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {checkAndroidPermissions} = require('./nativeChecks/androidPermissions');
const {checkAndroidProject} = require('./nativeChecks/androidProject');
const {checkBillingModules} = require('./nativeChecks/billingModules');
const {checkBundle} = require('./nativeChecks/bundles');
const {checkIosProperties} = require('./nativeChecks/iosProperties');
const {checkAutolinking, checkCodegen} = require('./nativeChecks/libraries');
const {checkPatches} = require('./nativeChecks/patches');
const {checkVersions} = require('./nativeChecks/versions');
const {checkXcodeProject} = require('./nativeChecks/xcodeProject');
const {PROJECT_DIRECTORY} = require('./projectFiles');

const CHECKS = {
  Versions: checkVersions,
  Patches: checkPatches,
  'Android project': checkAndroidProject,
  'Android permissions': checkAndroidPermissions,
  'Xcode project': checkXcodeProject,
  'iOS property lists': checkIosProperties,
  'Billing modules': checkBillingModules,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle and bytecode': context => checkBundle('android', context),
  'iOS bundle and bytecode': context => checkBundle('ios', context),
};

async function collectProblems(runCheck, context) {
  try {
    return await runCheck(context);
  } catch (error) {
    return [error.message];
  }
}

async function runChecks() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'tankarte-native-'),
  );
  const context = {projectDirectory: PROJECT_DIRECTORY, outputDirectory};
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = await collectProblems(runCheck, context);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
  fs.rmSync(outputDirectory, {recursive: true});
}

runChecks();

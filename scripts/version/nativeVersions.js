const path = require('node:path');

const {PROJECT_FILES, readJson, readText} = require('../projectFiles');

const VERSION_PATTERN = /^(\d+)\.(\d{1,2})\.(\d{1,2})$/;

/** 1.2.3 gives 10203, so the build number grows with the version. */
function calculateBuildNumber(version) {
  const match = VERSION_PATTERN.exec(version);
  if (!match) {
    throw new Error(
      `version must be MAJOR.MINOR.PATCH with MINOR and PATCH below 100: ${version}`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 10000 + minor * 100 + patch;
}

function replaceSettings(text, replacements, filePath) {
  return replacements.reduce((result, [pattern, value]) => {
    if (!result.match(pattern)) {
      throw new Error(`${filePath} has no setting that matches ${pattern}.`);
    }
    return result.replace(pattern, value);
  }, text);
}

/**
 * Returns `[{filePath, text}]` for each native file whose version differs from
 * package.json; `text` is the corrected content.
 */
function planVersionUpdates(projectDirectory) {
  const {version} = readJson(projectDirectory, 'package.json');
  const buildNumber = calculateBuildNumber(version);
  const replacementsByFile = {
    [PROJECT_FILES.androidBuild]: [
      [/versionCode \d+/g, `versionCode ${buildNumber}`],
      [/versionName ".*"/g, `versionName "${version}"`],
    ],
    [PROJECT_FILES.xcodeProject]: [
      [
        /CURRENT_PROJECT_VERSION = .*;/g,
        `CURRENT_PROJECT_VERSION = ${buildNumber};`,
      ],
      [/MARKETING_VERSION = .*;/g, `MARKETING_VERSION = ${version};`],
    ],
  };
  return Object.entries(replacementsByFile).flatMap(([file, replacements]) => {
    const filePath = path.join(projectDirectory, file);
    const currentText = readText(filePath);
    const text = replaceSettings(currentText, replacements, filePath);
    return text === currentText ? [] : [{filePath, text}];
  });
}

module.exports = {calculateBuildNumber, planVersionUpdates};

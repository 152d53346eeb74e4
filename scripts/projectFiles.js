const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const PROJECT_FILES = {
  androidBuild: 'android/app/build.gradle',
  androidManifest: 'android/app/src/main/AndroidManifest.xml',
  androidResources: 'android/app/src/main/res',
  androidSources: 'android/app/src/main/java/jp/tankarte/app',
  fonts: 'src/assets/fonts',
  infoPlist: 'ios/Tankarte/Info.plist',
  iosSources: 'ios/Tankarte',
  xcodeProject: 'ios/Tankarte.xcodeproj/project.pbxproj',
};

function readText(...segments) {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

function readJson(...segments) {
  return JSON.parse(readText(...segments));
}

/** Lists the paths below a directory that match `pattern`, relative to it. */
function listFiles(directory, pattern) {
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(filePath => pattern.test(filePath))
    .sort();
}

module.exports = {
  PROJECT_DIRECTORY,
  PROJECT_FILES,
  listFiles,
  readJson,
  readText,
};

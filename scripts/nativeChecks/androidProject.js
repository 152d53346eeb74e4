const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_FILES, listFiles, readText} = require('../projectFiles');
const {compareLists} = require('./compareLists');
const {findCaptures, readXml} = require('./parseFiles');

const RESOURCE_REFERENCE_PATTERN =
  /[">]@((?:color|drawable|mipmap|string|style|xml)\/\w+)/g;
// AppCompat defines the resources with this prefix.
const APPCOMPAT_PREFIX = 'drawable/abc_';

/** Returns the `type/name` of each resource that one file defines. */
function listDefinedResources(filePath) {
  const {documentElement} = readXml(filePath);
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...documentElement.children].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

function checkResources(projectDirectory) {
  const directory = path.join(projectDirectory, PROJECT_FILES.androidResources);
  const filePaths = listFiles(directory, /\.xml$/).map(file =>
    path.join(directory, file),
  );
  const definedResources = filePaths.flatMap(listDefinedResources);
  const notificationIcons = findCaptures(
    readText(projectDirectory, 'src/device/notifications.js'),
    /smallIcon: '(\w+)'/g,
  );
  return [
    path.join(projectDirectory, PROJECT_FILES.androidManifest),
    ...filePaths,
  ]
    .flatMap(filePath =>
      findCaptures(readText(filePath), RESOURCE_REFERENCE_PATTERN),
    )
    .concat(notificationIcons.map(name => `drawable/${name}`))
    .filter(
      name =>
        !name.startsWith(APPCOMPAT_PREFIX) && !definedResources.includes(name),
    )
    .map(name => `The Android resource @${name} is not defined.`);
}

function checkBackupIsOff(projectDirectory) {
  const manifest = readXml(
    path.join(projectDirectory, PROJECT_FILES.androidManifest),
  );
  const [application] = manifest.getElementsByTagName('application');
  const isBackupOff =
    application.getAttribute('android:allowBackup') === 'false' &&
    application.hasAttribute('android:dataExtractionRules');
  return isBackupOff
    ? []
    : ['The manifest needs allowBackup="false" and dataExtractionRules.'];
}

function checkPackageRegistration(projectDirectory) {
  const directory = path.join(projectDirectory, PROJECT_FILES.androidSources);
  return compareLists(
    'Packages in MainApplication.kt',
    findCaptures(
      readText(directory, 'MainApplication.kt'),
      /add\((\w+)\(\)\)/g,
    ),
    listFiles(directory, /Package\.kt$/).map(file => path.parse(file).name),
  );
}

function checkFontAssets(projectDirectory) {
  const buildPath = path.join(projectDirectory, PROJECT_FILES.androidBuild);
  const assetFontDirectories = findCaptures(
    readText(buildPath),
    /assets\.srcDir "(.*)"/g,
  ).map(directory => path.join(path.dirname(buildPath), directory, 'fonts'));
  const fontDirectory = path.join(projectDirectory, PROJECT_FILES.fonts);
  return assetFontDirectories.includes(fontDirectory) &&
    fs.existsSync(fontDirectory)
    ? []
    : [
        `${PROJECT_FILES.androidBuild} does not package ${PROJECT_FILES.fonts}.`,
      ];
}

function checkAndroidProject({projectDirectory}) {
  return [
    checkResources,
    checkBackupIsOff,
    checkPackageRegistration,
    checkFontAssets,
  ].flatMap(runCheck => runCheck(projectDirectory));
}

module.exports = {checkAndroidProject};

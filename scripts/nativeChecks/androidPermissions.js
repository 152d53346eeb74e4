const path = require('node:path');
const {text: readStreamText} = require('node:stream/consumers');
const {promisify} = require('node:util');
const yauzl = require('yauzl');

const {PROJECT_FILES, listFiles} = require('../projectFiles');
const {compareLists} = require('./compareLists');
const {listNativeLibraries} = require('./libraries');
const {parseXml, readXml} = require('./parseFiles');

// docs/release.md gives the reason for each.
const INTENDED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const LIBRARY_MANIFEST_PATTERN = /android.src.main.AndroidManifest\w*\.xml$/;
const LIBRARY_ARCHIVE_PATTERN = /^android.libs.*\.aar$/;

async function readArchiveManifest(archivePath) {
  const zipFile = await promisify(yauzl.open)(archivePath);
  const manifestText = await new Promise((resolve, reject) => {
    zipFile.on('error', reject);
    zipFile.on('close', () =>
      reject(new Error(`${archivePath} has no manifest.`)),
    );
    zipFile.on('entry', entry => {
      if (entry.fileName === 'AndroidManifest.xml') {
        zipFile.openReadStream(entry, (error, stream) =>
          error ? reject(error) : resolve(readStreamText(stream)),
        );
      }
    });
  });
  return parseXml(manifestText, archivePath);
}

function readLibraryManifests({directory}) {
  const findPaths = pattern =>
    listFiles(directory, pattern).map(file => path.join(directory, file));
  return [
    ...findPaths(LIBRARY_MANIFEST_PATTERN).map(readXml),
    ...findPaths(LIBRARY_ARCHIVE_PATTERN).map(readArchiveManifest),
  ];
}

function listPermissions(manifest) {
  return [...manifest.getElementsByTagName('uses-permission')].map(element => ({
    name: element.getAttribute('android:name'),
    isRemoval: element.getAttribute('tools:node') === 'remove',
  }));
}

/** Merges the manifests in the repository and node_modules, not Maven's. */
async function checkAndroidPermissions({projectDirectory}) {
  const appPermissions = listPermissions(
    readXml(path.join(projectDirectory, PROJECT_FILES.androidManifest)),
  );
  const libraryManifests = await Promise.all(
    listNativeLibraries(projectDirectory).flatMap(readLibraryManifests),
  );
  const removedNames = appPermissions
    .filter(({isRemoval}) => isRemoval)
    .map(({name}) => name);
  const mergedNames = [
    ...appPermissions,
    ...libraryManifests.flatMap(listPermissions),
  ]
    .map(({name}) => name)
    .filter(name => !removedNames.includes(name));
  return compareLists('Android permissions', mergedNames, INTENDED_PERMISSIONS);
}

module.exports = {checkAndroidPermissions};

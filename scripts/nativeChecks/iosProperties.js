const path = require('node:path');

const {PROJECT_FILES, listFiles, readText} = require('../projectFiles');
const {compareLists} = require('./compareLists');
const {findCaptures, readPlist, readXml} = require('./parseFiles');

const LANGUAGES = ['en', 'ja'];
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PERMISSION_HANDLERS = ['Camera', 'Notifications'];
const PRIVACY_API_TYPES = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
].map(category => `NSPrivacyAccessedAPICategory${category}`);

function checkLocalizedTexts(sourceDirectory) {
  return LANGUAGES.flatMap(language => {
    const file = `${language}.lproj/InfoPlist.strings`;
    const keys = findCaptures(
      readText(sourceDirectory, file),
      /^"(\w+)" = ".+";$/gm,
    );
    return compareLists(file, keys, ['CFBundleDisplayName', ...USAGE_KEYS]);
  });
}

function checkPermissionHandlers(projectDirectory) {
  const [handlerList = ''] = findCaptures(
    readText(projectDirectory, 'ios/Podfile'),
    /^setup_permissions\(\[([^\]]*)\]\)/gm,
  );
  return compareLists(
    'Podfile permissions',
    findCaptures(handlerList, /'(\w+)'/g),
    PERMISSION_HANDLERS,
  );
}

function checkPrivacyManifest(sourceDirectory) {
  const manifest = readPlist(
    path.join(sourceDirectory, 'PrivacyInfo.xcprivacy'),
  );
  return compareLists(
    'Privacy manifest',
    manifest.NSPrivacyAccessedAPITypes.map(
      entry => entry.NSPrivacyAccessedAPIType,
    ),
    PRIVACY_API_TYPES,
  );
}

function checkIosProperties({projectDirectory}) {
  const sourceDirectory = path.join(projectDirectory, PROJECT_FILES.iosSources);
  const info = readPlist(path.join(projectDirectory, PROJECT_FILES.infoPlist));
  readXml(
    path.join(sourceDirectory, `${info.UILaunchStoryboardName}.storyboard`),
  );
  return [
    ...compareLists(
      'Info.plist usage texts',
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      USAGE_KEYS,
    ),
    ...compareLists(
      'UIAppFonts',
      info.UIAppFonts,
      listFiles(path.join(projectDirectory, PROJECT_FILES.fonts), /\.ttf$/),
    ),
    ...(info.UIApplicationSceneManifest
      ? []
      : ['Info.plist has no UIApplicationSceneManifest.']),
    ...checkLocalizedTexts(sourceDirectory),
    ...checkPermissionHandlers(projectDirectory),
    ...checkPrivacyManifest(sourceDirectory),
  ];
}

module.exports = {checkIosProperties};

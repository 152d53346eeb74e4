// Writes the icons of both native projects from scripts/icons/artwork.js.

const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const {
  BACKGROUND_COLOR,
  COLOR_LAYERS,
  MONOCHROME_LAYERS,
} = require('./icons/artwork');
const {renderSvg, renderVectorDrawable} = require('./icons/vectorFormats');
const {PROJECT_DIRECTORY, PROJECT_FILES} = require('./projectFiles');

const ANDROID_DRAWABLES = {
  ic_launcher_foreground: {layers: COLOR_LAYERS, inset: 0, sizeDp: 108},
  ic_launcher_monochrome: {layers: MONOCHROME_LAYERS, inset: 0, sizeDp: 108},
  ic_notification: {layers: MONOCHROME_LAYERS, inset: 25, sizeDp: 24},
};
const IOS_ICON = {
  layers: COLOR_LAYERS,
  inset: 17,
  backgroundColor: BACKGROUND_COLOR,
};
const LAUNCH_LOGO_POINTS = 120;

async function writeAndroidIcons() {
  const directory = path.join(
    PROJECT_DIRECTORY,
    PROJECT_FILES.androidResources,
    'drawable',
  );
  for (const [name, options] of Object.entries(ANDROID_DRAWABLES)) {
    await fs.writeFile(
      path.join(directory, `${name}.xml`),
      renderVectorDrawable(options),
    );
  }
}

async function writeIosIcons() {
  const directory = path.join(
    PROJECT_DIRECTORY,
    PROJECT_FILES.iosSources,
    'Images.xcassets',
  );
  // App Store Connect rejects an icon with an alpha channel.
  await sharp(Buffer.from(renderSvg(IOS_ICON)))
    .removeAlpha()
    .toFile(path.join(directory, 'AppIcon.appiconset/AppIcon.png'));

  const launchLogo = Buffer.from(renderSvg({...IOS_ICON, cornerRadius: 17}));
  for (const scale of [2, 3]) {
    await sharp(launchLogo)
      .resize(LAUNCH_LOGO_POINTS * scale)
      .toFile(
        path.join(directory, `LaunchLogo.imageset/LaunchLogo@${scale}x.png`),
      );
  }
}

writeAndroidIcons().then(writeIosIcons);

import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const OVERVIEW_GAP = 16;

async function writeOverview(imagePaths, overviewPath) {
  const layers = [];
  let left = OVERVIEW_GAP;
  let maxHeight = 0;
  for (const input of imagePaths) {
    const {width, height} = await sharp(input).metadata();
    layers.push({input, left, top: OVERVIEW_GAP});
    left += width + OVERVIEW_GAP;
    maxHeight = Math.max(maxHeight, height);
  }
  const height = maxHeight + 2 * OVERVIEW_GAP;
  fs.mkdirSync(path.dirname(overviewPath), {recursive: true});
  await sharp({create: {width: left, height, channels: 3, background: '#777'}})
    .composite(layers)
    .toFile(overviewPath);
}

/** Opens a scene once, then captures it in each `{theme, width}` of `displays`. */
export async function captureScene(
  session,
  {scene, language, displays, outputDirectory},
) {
  const baseName = `${scene.name}.${language}`;
  await session.installApp({...scene.options, language, ...displays[0]});
  await scene.openScene?.({...session, language});
  // The pointer would leave a hover style that no phone shows.
  await session.page.mouse.move(0, 0);

  const imagePaths = [];
  for (const {theme, width} of displays) {
    const fileName = `${baseName}.${theme}.${width}.png`;
    const imagePath = path.join(outputDirectory, fileName);
    await session.setControls({theme, width});
    await session.waitUntilIdle();
    await session.page.screenshot({path: imagePath});
    imagePaths.push(imagePath);
  }
  await writeOverview(
    imagePaths,
    path.join(outputDirectory, 'overview', `${baseName}.png`),
  );
  if (session.pageErrors.length > 0) {
    throw new Error(session.pageErrors.join('\n'));
  }
}

import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from '../support/paths';
import {drawTankPicture} from './drawTankPicture';

const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/tank-pictures',
);

/** Resolves the path of a cached JPEG, which callers must not change. */
export async function renderTankPicture(subject) {
  const svg = drawTankPicture(subject);
  const hash = createHash('sha256').update(svg).digest('hex');
  const picturePath = path.join(CACHE_DIRECTORY, `${hash}.jpg`);
  if (!fs.existsSync(picturePath)) {
    // The rename keeps parallel test workers from reading a partial file.
    const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.tmp`);
    fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
    await sharp(Buffer.from(svg)).jpeg({quality: 88}).toFile(temporaryPath);
    fs.renameSync(temporaryPath, picturePath);
  }
  return picturePath;
}

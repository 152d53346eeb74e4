import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {openServices} from './device';
import {createDraftJob} from './records';

const COLORS = {red: '#f00', green: '#0f0', blue: '#00f', yellow: '#ff0'};

/** The quadrants of `drawQuadrants`: top left, top right, bottom left, bottom right. */
export const UPRIGHT_COLORS = Object.keys(COLORS);

/** Resolves a sharp image with a different colour in each quadrant. */
export async function drawQuadrants({width = 400, height = 300} = {}) {
  const rectangles = Object.values(COLORS).map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`,
  );
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${rectangles.join('')}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).png().toBuffer());
}

/** Resolves the names of an image's four colours, in the order of `UPRIGHT_COLORS`. */
export async function readQuadrantColors(imagePath) {
  const pixels = await sharp(imagePath)
    .resize(2, 2, {fit: 'fill'})
    .raw()
    .toBuffer();
  return [0, 3, 6, 9].map(offset => {
    const digits = [...pixels.subarray(offset, offset + 3)].map(value =>
      value > 127 ? 'f' : '0',
    );
    return UPRIGHT_COLORS.find(name => COLORS[name] === `#${digits.join('')}`);
  });
}

/** Writes `image` outside the app's directories, as the phone's library holds it. */
export async function writeLibraryImage(device, image, extension = 'jpg') {
  const imagePath = path.join(
    device.dataDirectory,
    `${randomUUID()}.${extension}`,
  );
  await (image ?? (await drawQuadrants())).toFile(imagePath);
  return imagePath;
}

/** Returns every file in the app's directories other than its databases and thumbnails. */
export function listPhotoFiles({fileSystem}) {
  return [fileSystem.documentsDirectory, fileSystem.cacheDirectory]
    .flatMap(directory =>
      fs.readdirSync(directory, {recursive: true, withFileTypes: true}),
    )
    .filter(entry => entry.isFile() && !entry.name.includes('.db'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .filter(filePath => !filePath.includes('/thumbnail/'))
    .sort();
}

export function truncateFile(filePath) {
  fs.truncateSync(filePath, Math.floor(fs.statSync(filePath).size / 2));
}

/** Opens the services with a draft job, and returns helpers for that job's photos. */
export async function openPhotoJob() {
  const {device, adapters, services} = await openServices();
  const {jobId} = await createDraftJob(services);
  const listPhotos = async () => (await services.jobs.getJob(jobId)).photos;

  async function getPhoto(id) {
    const photo = (await listPhotos()).find(each => each.id === id);
    return {
      ...photo,
      owner: {type: 'step', id, jobId},
      absolutePath: await services.photoStore.getAbsolutePath(photo.filePath),
    };
  }

  async function importPhoto({
    image,
    extension,
    timestamp = null,
    step = 'draining',
  } = {}) {
    const imagePath = await writeLibraryImage(device, image, extension);
    const [id] = await services.stepPhotos.importLibraryPhotos({
      jobId,
      step,
      photos: [{path: imagePath, timestamp}],
    });
    return getPhoto(id);
  }

  function capturePhoto(step = 'draining') {
    return services.stepPhotos.captureStepPhoto({
      jobId,
      step,
      capturePhoto: () => adapters.camera.capturePhoto({subject: step}),
    });
  }

  return {
    device,
    adapters,
    services,
    jobId,
    listPhotos,
    getPhoto,
    importPhoto,
    capturePhoto,
  };
}

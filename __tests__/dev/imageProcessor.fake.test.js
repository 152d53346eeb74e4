import sharp from 'sharp';
import {STEPS} from '../../src/domain/enums';
import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();

async function resizeLandscapeImage({orientation = 1, ...options}) {
  const sourcePath = fakes.getPath('source.jpg');
  await sharp({create: {width: 80, height: 40, channels: 3, background: 'red'}})
    .withMetadata({orientation})
    .toFile(sourcePath);
  return fakes.imageProcessor.resizeImage({
    sourcePath,
    maxEdge: 1600,
    quality: 80,
    ...options,
  });
}

test.each([
  [{}, 80, 40],
  [{maxEdge: 40}, 40, 20],
  [{orientation: 6}, 40, 80],
  [{rotation: 90}, 40, 80],
  [{orientation: 6, rotation: 90}, 80, 40],
])(
  'resizing 80 by 40 with %j gives %i by %i',
  async (options, width, height) => {
    expect(await resizeLandscapeImage(options)).toMatchObject({width, height});
  },
);

test('resizing strips metadata', async () => {
  const {path} = await resizeLandscapeImage({orientation: 6});
  expect((await sharp(path).metadata()).exif).toBeUndefined();
});

test('the camera gives a different picture for each subject', async () => {
  const subjects = [...STEPS, 'defect'];
  const hashes = await Promise.all(
    subjects.map(subject =>
      fakes.camera.capturePhoto({subject}).then(fakes.fileSystem.hashFile),
    ),
  );
  expect(new Set(hashes).size).toBe(12);
});

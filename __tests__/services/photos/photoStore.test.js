import {createHash} from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import {
  UPRIGHT_COLORS,
  drawQuadrants,
  listPhotoFiles,
  openPhotoJob,
  readQuadrantColors,
  truncateFile,
} from '../../support/photos';

// How a camera lays out the pixels of an upright scene for each EXIF orientation.
const SENSOR_LAYOUTS = [
  [1, image => image],
  [2, image => image.flop()],
  [3, image => image.rotate(180)],
  [4, image => image.flip()],
  [5, image => image.flop().rotate(270)],
  [6, image => image.rotate(270)],
  [7, image => image.flop().rotate(90)],
  [8, image => image.rotate(90)],
];

/** Calls `effect(path)` on the output of the next resize. */
function interceptResize({imageProcessor}, effect) {
  const {resizeImage} = imageProcessor;
  jest
    .spyOn(imageProcessor, 'resizeImage')
    .mockImplementationOnce(async options => {
      const image = await resizeImage(options);
      await effect(image.path);
      return image;
    });
}

describe('a stored photo', () => {
  test.each(SENSOR_LAYOUTS)(
    'is upright for EXIF orientation %i',
    async (orientation, layOutPixels) => {
      const {importPhoto} = await openPhotoJob();
      const image = layOutPixels(await drawQuadrants()).withMetadata({
        orientation,
      });

      const photo = await importPhoto({image});

      expect(await readQuadrantColors(photo.absolutePath)).toEqual(
        UPRIGHT_COLORS,
      );
      expect(photo).toMatchObject({width: 400, height: 300});
    },
  );

  test('is a JPEG of 1600 px on the long edge', async () => {
    const {importPhoto} = await openPhotoJob();
    const image = await drawQuadrants({width: 1500, height: 2000});

    const {absolutePath} = await importPhoto({image, extension: 'png'});

    expect(await sharp(absolutePath).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
  });

  test('has no GPS or other metadata', async () => {
    const {importPhoto} = await openPhotoJob();
    const image = (await drawQuadrants()).withIccProfile('p3').withExif({
      IFD0: {Model: 'Field phone'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1'},
    });

    const {absolutePath} = await importPhoto({image});

    const {exif, icc, iptc, xmp} = await sharp(absolutePath).metadata();
    expect([exif, icc, iptc, xmp].filter(Boolean)).toEqual([]);
  });

  test('has a relative path under its generation and month', async () => {
    const {importPhoto} = await openPhotoJob();

    const {filePath, absolutePath} = await importPhoto();

    expect(filePath).toMatch(/^2027-01\/[0-9a-f-]{36}\.jpg$/);
    expect(absolutePath).toContain(`/photos/initial/${filePath}`);
  });

  test('is recorded with the size and hash of its file', async () => {
    const {services, importPhoto} = await openPhotoJob();

    const {owner, absolutePath} = await importPhoto();

    const bytes = fs.readFileSync(absolutePath);
    expect(await services.photos.getPhoto(owner)).toMatchObject({
      byteSize: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });
});

describe('a failed capture leaves no row and no file', () => {
  async function expectCleanFailure(
    {adapters, capturePhoto, listPhotos},
    code,
  ) {
    await expect(capturePhoto()).rejects.toMatchObject({code});
    expect(await listPhotos()).toEqual([]);
    expect(listPhotoFiles(adapters)).toEqual([]);
  }

  test('when storage is full', async () => {
    const job = await openPhotoJob();
    job.adapters.fileSystem.setFreeByteCount(0);

    await expectCleanFailure(job, 'storage_full');
  });

  test('when the write is silently truncated', async () => {
    const job = await openPhotoJob();
    interceptResize(job.adapters, truncateFile);

    await expectCleanFailure(job, 'photo_incomplete');
  });

  test('when the write gives an empty file', async () => {
    const job = await openPhotoJob();
    interceptResize(job.adapters, path => fs.truncateSync(path, 0));

    await expectCleanFailure(job, 'photo_incomplete');
  });

  test('when storage fills during the write', async () => {
    const job = await openPhotoJob();
    interceptResize(job.adapters, path => {
      truncateFile(path);
      job.adapters.fileSystem.setFreeByteCount(0);
    });

    await expectCleanFailure(job, 'storage_full');
  });

  test('when storage fills and the resize rejects', async () => {
    const job = await openPhotoJob();
    const {fileSystem, imageProcessor} = job.adapters;
    const {resizeImage} = imageProcessor;
    jest.spyOn(imageProcessor, 'resizeImage').mockImplementation(options => {
      fileSystem.setFreeByteCount(1000);
      return resizeImage(options);
    });

    await expectCleanFailure(job, 'storage_full');
  });

  test('when the camera rejects', async () => {
    const job = await openPhotoJob();
    jest
      .spyOn(job.adapters.camera, 'capturePhoto')
      .mockRejectedValue(new Error('Session closed'));

    await expectCleanFailure(job, 'capture_failed');
  });

  test('when the job is completed', async () => {
    const job = await openPhotoJob();
    await job.services.jobs.completeJob(job.jobId);

    await expectCleanFailure(job, 'job_completed');
  });
});

describe('a resized copy', () => {
  test('is made once for concurrent requests', async () => {
    const {adapters, services, importPhoto} = await openPhotoJob();
    const {filePath} = await importPhoto();
    const resizeImage = jest.spyOn(adapters.imageProcessor, 'resizeImage');

    const paths = await Promise.all(
      [1, 2, 3].map(() =>
        services.photoStore.getResizedPath(filePath, 'thumbnail'),
      ),
    );

    expect(new Set(paths).size).toBe(1);
    expect(resizeImage).toHaveBeenCalledTimes(1);
  });

  test('is made again when the cached file is truncated', async () => {
    const {services, importPhoto} = await openPhotoJob();
    const {filePath} = await importPhoto();
    truncateFile(await services.photoStore.getResizedPath(filePath, 'report'));

    const copyPath = await services.photoStore.getResizedPath(
      filePath,
      'report',
    );

    expect(await readQuadrantColors(copyPath)).toEqual(UPRIGHT_COLORS);
  });

  test('waits while two other images are being resized', async () => {
    const {adapters, services, importPhoto} = await openPhotoJob();
    const photos = await Promise.all(
      Array.from({length: 8}, () => importPhoto()),
    );
    const {resizeImage} = adapters.imageProcessor;
    const runningCounts = [];
    let runningCount = 0;
    jest
      .spyOn(adapters.imageProcessor, 'resizeImage')
      .mockImplementation(options => {
        runningCounts.push(++runningCount);
        return resizeImage(options).finally(() => runningCount--);
      });

    await Promise.all(
      photos.map(({filePath}) =>
        services.photoStore.getResizedPath(filePath, 'thumbnail'),
      ),
    );

    expect(runningCounts).toHaveLength(8);
    expect(Math.max(...runningCounts)).toBeLessThanOrEqual(2);
  });

  test.each([
    ['missing', fs.rmSync],
    ['truncated', truncateFile],
  ])('of a %s file is null, and the row stays', async (name, damageFile) => {
    const {services, importPhoto, listPhotos} = await openPhotoJob();
    const {filePath, absolutePath} = await importPhoto();
    damageFile(absolutePath);

    expect(
      await services.photoStore.getResizedPath(filePath, 'thumbnail'),
    ).toBeNull();
    expect(await listPhotos()).toHaveLength(1);
  });

  test('is not left behind by a photo that is deleted meanwhile', async () => {
    const {adapters, services, importPhoto} = await openPhotoJob();
    const {filePath, owner} = await importPhoto();
    interceptResize(adapters, () => services.photos.deletePhoto({owner}));

    await services.photoStore.getResizedPath(filePath, 'report');

    expect(listPhotoFiles(adapters)).toEqual([]);
  });
});

describe('deletion', () => {
  test('removes the row, the file and its copies', async () => {
    const {adapters, services, importPhoto, listPhotos} = await openPhotoJob();
    const {filePath, owner} = await importPhoto();
    await services.photoStore.getResizedPath(filePath, 'report');

    await services.photos.deletePhoto({owner});

    expect(await listPhotos()).toEqual([]);
    expect(listPhotoFiles(adapters)).toEqual([]);
  });

  test('continues past a file that cannot be deleted', async () => {
    const {adapters, services, jobId, importPhoto} = await openPhotoJob();
    const lockedPhoto = await importPhoto();
    await importPhoto();
    const {deletePath} = adapters.fileSystem;
    jest
      .spyOn(adapters.fileSystem, 'deletePath')
      .mockImplementation(path =>
        path === lockedPhoto.absolutePath
          ? Promise.reject(new Error('Locked'))
          : deletePath(path),
      );

    await services.jobs.deleteJob(jobId);

    expect(listPhotoFiles(adapters)).toEqual([lockedPhoto.absolutePath]);
  });
});

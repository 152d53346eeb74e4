import fs from 'node:fs';
import path from 'node:path';
import {
  drawQuadrants,
  listPhotoFiles,
  openPhotoJob,
  writeLibraryImage,
} from '../../support/photos';

const PICKER_TIME = '2026-12-24T08:00:00.000+0900';

async function drawWithExif(tags) {
  return (await drawQuadrants()).withExif({IFD2: tags});
}

function writeTextFile({dataDirectory}) {
  const filePath = path.join(dataDirectory, 'notes.jpg');
  fs.writeFileSync(filePath, 'This is not an image.');
  return filePath;
}

/** Picks `paths` from the library and adds them to a step. */
function pickPhotos({adapters, services, jobId}, paths) {
  adapters.photoLibrary.queuePhotos(paths.map(each => ({path: each})));
  return services.photoSources.saveLibraryPhotos({limit: 0}, photos =>
    services.stepPhotos.importLibraryPhotos({jobId, step: 'refill', photos}),
  );
}

test('photos are listed in step order, whatever order they were shot in', async () => {
  const {capturePhoto, listPhotos} = await openPhotoJob();

  const refillId = await capturePhoto('refill');
  const firstId = await capturePhoto('draining');
  const secondId = await capturePhoto('draining');

  expect((await listPhotos()).map(photo => photo.id)).toEqual([
    firstId,
    secondId,
    refillId,
  ]);
});

test('a camera photo has the time of the shutter press, not of the save', async () => {
  const {adapters, capturePhoto, getPhoto} = await openPhotoJob();

  const capture = capturePhoto();
  adapters.clock.setNow(new Date('2027-01-10T15:00:00'));

  expect((await getPhoto(await capture)).takenAt).toMatch(/^2027-01-10T10:0/);
});

test("the camera's temporary file is deleted", async () => {
  const {adapters, capturePhoto, getPhoto} = await openPhotoJob();

  const {absolutePath} = await getPhoto(await capturePhoto());

  expect(listPhotoFiles(adapters)).toEqual([absolutePath]);
});

test('a library photo takes its EXIF time and offset before the picker time', async () => {
  const {importPhoto} = await openPhotoJob();
  const image = await drawWithExif({
    DateTimeOriginal: '2027:01:09 00:30:05',
    OffsetTimeOriginal: '+09:00',
  });

  const {takenAt} = await importPhoto({image, timestamp: PICKER_TIME});

  expect(takenAt).toBe('2027-01-09T00:30:05+09:00');
});

test('a library photo with a blank EXIF time takes the picker time', async () => {
  const {importPhoto} = await openPhotoJob();
  const image = await drawWithExif({DateTimeOriginal: '0000:00:00 00:00:00'});

  const {takenAt} = await importPhoto({image, timestamp: PICKER_TIME});

  expect(takenAt).toBe('2026-12-24T08:00:00+09:00');
});

test.each(['jpg', 'png'])(
  'a %s without any time has an unknown time',
  async extension => {
    const {importPhoto} = await openPhotoJob();

    expect((await importPhoto({extension})).takenAt).toBeNull();
  },
);

test("a pick of several photos keeps only the stored files, not the picker's copies", async () => {
  const job = await openPhotoJob();
  const imagePath = await writeLibraryImage(job.device);

  const ids = await pickPhotos(job, [imagePath, imagePath]);

  const photos = await Promise.all(ids.map(job.getPhoto));
  expect(photos).toHaveLength(2);
  expect(listPhotoFiles(job.adapters)).toEqual(
    photos.map(photo => photo.absolutePath).sort(),
  );
});

test('an import leaves the files that it is given', async () => {
  const {device, services, jobId} = await openPhotoJob();
  const imagePath = await writeLibraryImage(device);

  await services.stepPhotos.importLibraryPhotos({
    jobId,
    step: 'refill',
    photos: [{path: imagePath}],
  });

  expect(fs.existsSync(imagePath)).toBe(true);
});

test('a cancelled pick resolves null', async () => {
  expect(await pickPhotos(await openPhotoJob(), [])).toBeNull();
});

test('a picked file that is no image is refused, and its copy is deleted', async () => {
  const job = await openPhotoJob();

  await expect(
    pickPhotos(job, [writeTextFile(job.device)]),
  ).rejects.toMatchObject({code: 'photo_unreadable'});

  expect(listPhotoFiles(job.adapters)).toEqual([]);
});

test('one unreadable file is reported, and the rest of the pick is saved', async () => {
  const job = await openPhotoJob();
  const paths = [
    writeTextFile(job.device),
    await writeLibraryImage(job.device),
  ];

  await expect(pickPhotos(job, paths)).rejects.toMatchObject({
    code: 'import_incomplete',
    details: {savedCount: 1, photoCount: 2},
  });

  expect(await job.listPhotos()).toHaveLength(1);
});

test('storage that fills during a pick is reported with the saved count', async () => {
  const job = await openPhotoJob();
  const imagePath = await writeLibraryImage(job.device);
  const {fileSystem} = job.adapters;
  const {hashFile} = fileSystem;
  jest.spyOn(fileSystem, 'hashFile').mockImplementation(filePath => {
    fileSystem.setFreeByteCount(0);
    return hashFile(filePath);
  });

  await expect(pickPhotos(job, [imagePath, imagePath])).rejects.toMatchObject({
    code: 'import_storage_full',
    details: {savedCount: 1, photoCount: 2},
  });
});

test('a moved photo keeps its file and time', async () => {
  const {services, jobId, importPhoto, getPhoto} = await openPhotoJob();
  const photo = await importPhoto({timestamp: PICKER_TIME});

  await services.stepPhotos.moveStepPhoto({
    jobId,
    photoId: photo.id,
    step: 'rewash',
  });

  expect(await getPhoto(photo.id)).toEqual({...photo, step: 'rewash'});
});

test('an unknown step is refused', async () => {
  const {importPhoto} = await openPhotoJob();

  await expect(importPhoto({step: 'lunch'})).rejects.toMatchObject({
    code: 'invalid_value',
  });
});

import fs from 'node:fs';
import {FULL_CROP} from '../../../src/domain/crop';
import {
  listPhotoFiles,
  openPhotoJob,
  readQuadrantColors,
  truncateFile,
  writeLibraryImage,
} from '../../support/photos';

const TOP_HALF = {...FULL_CROP, bottom: 0.5};

async function setLibraryPhoto({device, services}, owner) {
  const photo = {path: await writeLibraryImage(device), timestamp: null};
  const filePath = await services.photos.setLibraryPhoto({owner, photo});
  return services.photoStore.getAbsolutePath(filePath);
}

async function addDefect({services, jobId}) {
  const fields = {description: 'Vent screen torn', severity: 'repair'};
  const id = await services.jobEntries.addDefect({jobId, fields});
  return {type: 'defect', id, jobId};
}

async function saveFirm({services}) {
  await services.firm.saveFirm({name: 'Sample Tank Service'});
  return {type: 'seal', id: (await services.firm.getFirm()).id};
}

describe('an edit', () => {
  test.each([
    [{crop: TOP_HALF, rotation: 0}, ['red', 'green', 'red', 'green']],
    [{crop: FULL_CROP, rotation: 90}, ['blue', 'red', 'yellow', 'green']],
    [{crop: TOP_HALF, rotation: 90}, ['blue', 'red', 'blue', 'red']],
    [{crop: TOP_HALF, rotation: 270}, ['green', 'yellow', 'green', 'yellow']],
  ])('%j stores the pixels that the frame showed', async (edit, colors) => {
    const {services, importPhoto, getPhoto} = await openPhotoJob();
    const {id, owner} = await importPhoto();

    await services.photos.editPhoto({owner, ...edit});

    expect(await readQuadrantColors((await getPhoto(id)).absolutePath)).toEqual(
      colors,
    );
  });

  test('keeps the time of the photo', async () => {
    const {services, importPhoto, getPhoto} = await openPhotoJob();
    const {id, owner} = await importPhoto({
      timestamp: '2027-01-09T08:00:00+0900',
    });

    await services.photos.editPhoto({owner, crop: TOP_HALF, rotation: 0});

    expect((await getPhoto(id)).takenAt).toBe('2027-01-09T08:00:00+09:00');
  });

  test('leaves only the new file', async () => {
    const {adapters, services, importPhoto, getPhoto} = await openPhotoJob();
    const {id, owner} = await importPhoto();

    await services.photos.editPhoto({owner, crop: TOP_HALF, rotation: 0});

    expect(listPhotoFiles(adapters)).toEqual([
      (await getPhoto(id)).absolutePath,
    ]);
  });

  test('keeps the previous photo when storage is full', async () => {
    const {adapters, services, importPhoto, getPhoto} = await openPhotoJob();
    const photo = await importPhoto();
    adapters.fileSystem.setFreeByteCount(0);

    await expect(
      services.photos.editPhoto({
        owner: photo.owner,
        crop: TOP_HALF,
        rotation: 0,
      }),
    ).rejects.toMatchObject({code: 'storage_full'});

    expect(await getPhoto(photo.id)).toEqual(photo);
    expect(listPhotoFiles(adapters)).toEqual([photo.absolutePath]);
  });

  test('keeps the previous photo when the crop is silently truncated', async () => {
    const {adapters, services, importPhoto} = await openPhotoJob();
    const {owner, absolutePath} = await importPhoto();
    const {cropImage} = adapters.imageProcessor;
    jest
      .spyOn(adapters.imageProcessor, 'cropImage')
      .mockImplementation(async options => {
        const image = await cropImage(options);
        truncateFile(image.path);
        return image;
      });

    await expect(
      services.photos.editPhoto({owner, crop: TOP_HALF, rotation: 0}),
    ).rejects.toMatchObject({
      code: 'photo_incomplete',
    });

    expect(listPhotoFiles(adapters)).toEqual([absolutePath]);
  });

  test('of a missing file names the cause', async () => {
    const {services, importPhoto} = await openPhotoJob();
    const {owner, absolutePath} = await importPhoto();
    fs.rmSync(absolutePath);

    await expect(
      services.photos.editPhoto({owner, crop: TOP_HALF, rotation: 0}),
    ).rejects.toMatchObject({
      code: 'photo_missing',
    });
  });
});

test('a completed job refuses to delete a photo', async () => {
  const {services, jobId, importPhoto} = await openPhotoJob();
  const {owner} = await importPhoto();
  await services.jobs.completeJob(jobId);

  await expect(services.photos.deletePhoto({owner})).rejects.toMatchObject({
    code: 'job_completed',
  });
});

test("a defect's new photo replaces its previous file", async () => {
  const job = await openPhotoJob();
  const owner = await addDefect(job);
  await setLibraryPhoto(job, owner);

  const absolutePath = await setLibraryPhoto(job, owner);

  expect(listPhotoFiles(job.adapters)).toEqual([absolutePath]);
});

test("deleting a defect's photo keeps the defect", async () => {
  const job = await openPhotoJob();
  const owner = await addDefect(job);
  await setLibraryPhoto(job, owner);

  await job.services.photos.deletePhoto({owner});

  expect((await job.services.jobs.getJob(job.jobId)).defects).toMatchObject([
    {id: owner.id, photoPath: null},
  ]);
});

test('a photo for a deleted defect is refused and leaves no file', async () => {
  const job = await openPhotoJob();

  await expect(
    setLibraryPhoto(job, {type: 'defect', id: 'deleted', jobId: job.jobId}),
  ).rejects.toMatchObject({
    code: 'not_found',
  });

  expect(listPhotoFiles(job.adapters)).toEqual([]);
});

test("a removed seal's file stays for a completed job", async () => {
  const job = await openPhotoJob();
  const owner = await saveFirm(job);
  const absolutePath = await setLibraryPhoto(job, owner);
  await job.services.jobs.completeJob(job.jobId);

  await job.services.photos.deletePhoto({owner});

  expect((await job.services.firm.getFirm()).sealPath).toBeNull();
  expect(listPhotoFiles(job.adapters)).toEqual([absolutePath]);
});

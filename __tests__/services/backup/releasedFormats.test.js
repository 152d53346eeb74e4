import fs from 'node:fs';
import path from 'node:path';
import {restoreBackupFile} from '../../support/backups';
import {openServices} from '../../support/device';

const FORMAT_1_PATH = path.join(
  __dirname,
  '../../fixtures/backup-format-1.zip',
);

async function restoreFormat1Job() {
  const phone = await openServices();
  await restoreBackupFile(phone, FORMAT_1_PATH);
  const [{id}] = await phone.services.jobs.listJobs({});
  return {services: phone.services, job: await phone.services.jobs.getJob(id)};
}

test('a format 1 backup restores its completed job', async () => {
  const {job} = await restoreFormat1Job();

  expect(job).toMatchObject({
    status: 'completed',
    reportNumber: '2027-0001',
    property: {name: '髙橋ビル①'},
    supervisor: {name: 'Suzuki'},
    photos: [{step: 'before_cleaning'}, {step: 'after_cleaning'}],
    defects: [{description: '防虫網の破れ', severity: 'repair'}],
  });
});

test('a format 1 backup restores its step, defect and seal images', async () => {
  const {services, job} = await restoreFormat1Job();
  const filePaths = [
    ...job.photos.map(photo => photo.filePath),
    job.defects[0].photoPath,
    job.firm.sealPath,
  ];

  const absolutePaths = await Promise.all(
    filePaths.map(services.photoStore.getAbsolutePath),
  );

  expect(absolutePaths.filter(fs.existsSync)).toHaveLength(4);
});

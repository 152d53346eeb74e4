import fs from 'node:fs';
import path from 'node:path';
import {createPaths} from '../../../src/services/paths';
import {openServices, TODAY} from '../../support/device';
import {createDraftJob, createSite} from '../../support/records';

const TOMORROW = '2027-01-11';
const SITE = {clientName: 'Aoba', propertyName: 'Heights', kind: 'elevated'};
const CHEMICAL = {name: 'DPD', kind: 'reagent', expiresOn: '2027-02-01'};

let services;
let adapters;
let registers;

beforeEach(async () => {
  ({services, adapters} = await openServices());
  ({registers} = services);
});

async function createJobWithPhoto() {
  const ids = await createDraftJob(services);
  await services.stepPhotos.addStepPhoto({
    jobId: ids.jobId,
    step: 'draining',
    sourcePath: await adapters.camera.capturePhoto({subject: 'draining'}),
    takenAt: null,
  });
  const {photos} = await services.jobs.getJob(ids.jobId);
  const photoPath = await services.photoStore.getAbsolutePath(
    photos[0].filePath,
  );
  return {...ids, photoPath};
}

describe('adding', () => {
  test('text is trimmed, and a blank is stored as null', async () => {
    const id = await registers.createRecord('client', {
      name: ' Aoba ',
      contact: '  ',
    });

    expect(await registers.getRecord('client', id)).toMatchObject({
      name: 'Aoba',
      contact: null,
    });
  });

  test('SQL in a name is stored as typed', async () => {
    const name = "'); DROP TABLE clients; --";

    await registers.createRecord('client', {name});

    expect(await registers.listRecords('client')).toMatchObject([{name}]);
  });

  test('a site adds a client, a property and a tank', async () => {
    const id = await registers.createRecord('site', SITE);

    expect(await registers.listTanks()).toMatchObject([
      {id, kind: 'elevated', propertyName: 'Heights', clientName: 'Aoba'},
    ]);
  });

  test('a site past the property limit adds no client either', async () => {
    for (let index = 0; index < 3; index++) {
      const {clientId} = await createSite(services);
      await registers.setArchived('client', clientId, true);
    }
    services.limits.setEntitlement({isPro: false});

    await expect(registers.createRecord('site', SITE)).rejects.toMatchObject({
      code: 'limit_reached',
    });
    expect(await registers.listRecords('client')).toHaveLength(3);
  });

  test.each([
    ['tank', 'lastCleanedOn', {propertyId: 'id', kind: 'receiving'}],
    ['site', 'lastCleanedOn', SITE],
    ['worker', 'lastStoolTestOn', {name: 'Sato', role: 'worker'}],
    ['equipment', 'lastInspectedOn', {name: 'Fan', cycleDays: 30}],
    ['inspection', 'date', {equipmentId: 'id', result: 'Good'}],
  ])('a %s with a future %s is refused', async (type, field, fields) => {
    await expect(
      registers.createRecord(type, {...fields, [field]: TOMORROW}),
    ).rejects.toMatchObject({code: 'date_in_future', details: {field}});
  });

  test('a cleaning dated today is accepted', async () => {
    await createSite(services, {tank: {lastCleanedOn: TODAY}});

    expect(await registers.listTanks()).toMatchObject([
      {latestCleanedOn: TODAY},
    ]);
  });

  test('a registration that expires before it starts is refused', async () => {
    const fields = {number: '1', registeredOn: TOMORROW, expiresOn: TODAY};

    await expect(
      registers.createRecord('registration', fields),
    ).rejects.toMatchObject({code: 'expiry_before_registration'});
  });
});

describe('editing', () => {
  test('fields that are not given keep their values', async () => {
    const {tankId} = await createSite(services, {tank: {capacityM3: 24}});

    await registers.updateRecord('tank', tankId, {material: 'FRP'});

    expect(await registers.getRecord('tank', tankId)).toMatchObject({
      material: 'FRP',
      capacityM3: 24,
    });
  });

  test('a deleted record is reported as not found', async () => {
    await expect(
      registers.updateRecord('client', 'missing', {name: 'Aoba'}),
    ).rejects.toMatchObject({code: 'not_found'});
  });

  test('a moved property takes its tanks to the other client', async () => {
    const {propertyId, tankId} = await createSite(services);
    const clientId = await registers.createRecord('client', {name: 'Sakura'});

    await registers.updateRecord('property', propertyId, {clientId});

    expect(await registers.listTanks({clientId})).toMatchObject([{id: tankId}]);
  });

  test('an open job follows a renamed worker', async () => {
    const {jobId, supervisorId} = await createDraftJob(services);

    await registers.updateRecord('worker', supervisorId, {name: 'Ito'});

    expect((await services.jobs.getJob(jobId)).supervisor.name).toBe('Ito');
  });

  test('a completed job is unchanged by register edits and deletions', async () => {
    const ids = await createDraftJob(services);
    await services.jobs.completeJob(ids.jobId);

    await registers.updateRecord('property', ids.propertyId, {name: 'Other'});
    await registers.deleteRecord('worker', ids.supervisorId);

    expect(await services.jobs.getJob(ids.jobId)).toMatchObject({
      property: {name: 'Aoba Heights'},
      supervisor: {name: 'Suzuki'},
    });
  });

  test('an invalid replacement leaves the old lot active', async () => {
    const id = await registers.createRecord('chemical', CHEMICAL);

    await expect(
      registers.replaceRecord('chemical', id, {...CHEMICAL, expiresOn: null}),
    ).rejects.toMatchObject({code: 'required'});
    expect((await registers.getRecord('chemical', id)).archivedAt).toBeNull();
  });

  test('saving the firm again replaces its profile', async () => {
    await services.firm.saveFirm({name: 'Aqua', phone: '03'});

    await services.firm.saveFirm({name: 'Aqua Service'});

    expect(await services.firm.getFirm()).toMatchObject({
      name: 'Aqua Service',
      phone: null,
    });
  });
});

describe('archiving', () => {
  test('an archived client takes its properties and tanks out of the counts', async () => {
    await createSite(services);
    const {clientId} = await createSite(services);

    await registers.setArchived('client', clientId, true);

    expect(await registers.countActiveRecords()).toMatchObject({
      client: 1,
      property: 1,
      tank: 1,
    });
  });

  test('an archived tank keeps its jobs', async () => {
    const {tankId} = await createDraftJob(services);

    await registers.setArchived('tank', tankId, true);

    expect(await services.jobs.listJobs({tankId})).toHaveLength(1);
  });
});

describe.each(['client', 'property', 'tank'])('deleting a %s', type => {
  test('counts its jobs and photos first', async () => {
    const ids = await createJobWithPhoto();
    await createDraftJob(services);

    expect(await registers.countDependents(type, ids[`${type}Id`])).toEqual({
      jobCount: 1,
      photoCount: 1,
    });
  });

  test('removes its own photo files and no others', async () => {
    const deleted = await createJobWithPhoto();
    const kept = await createJobWithPhoto();

    await registers.deleteRecord(type, deleted[`${type}Id`]);

    expect(fs.existsSync(deleted.photoPath)).toBe(false);
    expect(fs.existsSync(kept.photoPath)).toBe(true);
  });

  test('removes the generated PDFs', async () => {
    const ids = await createDraftJob(services);
    const {reportsDirectory} = createPaths(adapters.fileSystem);
    const pdfPath = path.join(reportsDirectory, ids.jobId, 'report.pdf');
    fs.mkdirSync(path.dirname(pdfPath), {recursive: true});
    fs.writeFileSync(pdfPath, '%PDF');

    await registers.deleteRecord(type, ids[`${type}Id`]);

    expect(fs.existsSync(pdfPath)).toBe(false);
  });
});

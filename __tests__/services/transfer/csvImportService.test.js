import fs from 'node:fs';
import {proposeMapping} from '../../../src/domain/import/columnMapping';
import {
  importContent,
  previewContent,
  readSample,
  writePickedFile,
} from '../../support/csvFiles';
import {openServices} from '../../support/device';
import {createSite} from '../../support/records';

const NOTHING = {client: 0, property: 0, tank: 0};

const createLargeFile = rowCount =>
  [
    'Property,Kind',
    ...Array.from({length: rowCount}, (_, index) => `Site ${index},receiving`),
  ].join('\n');

async function exportTanks({services}, language) {
  const {path} = await services.csvExport.exportTables({
    tables: ['tanks'],
    language,
  });
  return fs.readFileSync(path);
}

test('a preview counts the new records and saves none', async () => {
  const phone = await openServices();
  const {addedCounts} = await previewContent(phone, readSample('en'));
  expect(addedCounts).toEqual({client: 3, property: 4, tank: 4});
  expect(await phone.services.limits.getCounts()).toMatchObject(NOTHING);
});

test('importing twice adds nothing, also for two unnamed tanks of one kind', async () => {
  const phone = await openServices();
  const text = '物件名,種別\n青葉,受水槽\n青葉,受水槽';
  expect(await importContent(phone, text)).toEqual({
    client: 1,
    property: 1,
    tank: 2,
  });
  expect(await importContent(phone, text)).toEqual(NOTHING);
});

test('a corrected file adds only the row that was wrong', async () => {
  const phone = await openServices();
  const text = readSample('en');
  await importContent(phone, text.replace('2026-05-10', '2026-05-32'));
  expect(await importContent(phone, text)).toEqual({...NOTHING, tank: 1});
});

test('an existing record keeps its values', async () => {
  const phone = await openServices();
  const {tankId} = await createSite(phone.services, {
    tank: {name: 'No. 1', capacityM3: 20},
  });
  await importContent(phone, readSample('en'));
  expect(
    await phone.services.registers.getRecord('tank', tankId),
  ).toMatchObject({capacityM3: 20});
});

test('a tank without a kind gets the chosen one', async () => {
  const phone = await openServices();
  await importContent(phone, 'Property,Capacity\nAoba,4', 'elevated');
  expect(await phone.services.registers.listRecords('tank')).toMatchObject([
    {kind: 'elevated'},
  ]);
});

test('a file past the free limits adds nothing at all', async () => {
  const phone = await openServices();
  phone.services.limits.setEntitlement({isPro: false});
  await expect(importContent(phone, readSample('en'))).rejects.toMatchObject({
    code: 'limit_reached',
  });
  expect(await phone.services.limits.getCounts()).toMatchObject(NOTHING);
});

test('a cancel after the first batch adds nothing at all', async () => {
  const phone = await openServices();
  const {rows} = await previewContent(phone, createLargeFile(1200));
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(
    phone.services.csvImport.importRows({rows}, task),
  ).rejects.toThrow('cancelled');
  expect(await phone.services.limits.getCounts()).toMatchObject(NOTHING);
});

test('checking a large file reports its progress in steps', async () => {
  const {device, services} = await openServices();
  const sheetRows = await services.csvImport.readFile(
    writePickedFile(device, createLargeFile(3500)),
  );
  const fractions = [];
  await services.csvImport.previewImport(sheetRows, proposeMapping(sheetRows), {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('the picker’s copy is deleted, also when the file is refused', async () => {
  const {device, services} = await openServices();
  const file = writePickedFile(device, 'PK\u0003\u0004');
  await expect(services.csvImport.readPickedFile(file)).rejects.toThrow(
    'import_workbook',
  );
  expect(fs.existsSync(file.path)).toBe(false);
});

describe.each(['en', 'ja'])('in %s', language => {
  const FIELDS = {
    client: {name: '=1+1', contact: '+81 00-0000-0000'},
    property: {name: '髙橋ビル①, "East"', location: "'-1-2\nB1"},
    tank: {
      name: '@roof',
      kind: 'elevated',
      material: 'FRP',
      capacityM3: 1.234,
      dimensions: '2×2×1 m',
      lastCleanedOn: '2026-05-10',
    },
  };

  test('the tank export recreates its records on another phone', async () => {
    const source = await openServices();
    await createSite(source.services, FIELDS);
    const target = await openServices();
    await importContent(target, await exportTanks(source, language));
    for (const [type, fields] of Object.entries(FIELDS)) {
      expect(await target.services.registers.listRecords(type)).toMatchObject([
        fields,
      ]);
    }
  });

  test('the tank export adds nothing to its own phone', async () => {
    const phone = await openServices();
    await createSite(phone.services, FIELDS);
    await createSite(phone.services);
    await createSite(phone.services);
    expect(
      await importContent(phone, await exportTanks(phone, language)),
    ).toEqual(NOTHING);
  });

  test('all ten columns of the template are recognized', async () => {
    const {services} = await openServices();
    const {path} = await services.csvExport.exportImportTemplate(language);
    const sheetRows = await services.csvImport.readFile({
      path,
      byteSize: fs.statSync(path).size,
    });
    expect(Object.keys(proposeMapping(sheetRows).columns)).toHaveLength(10);
  });
});

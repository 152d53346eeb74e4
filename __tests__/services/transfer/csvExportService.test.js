import fs from 'node:fs';
import {EXPORT_TABLES} from '../../../src/domain/exportTables';
import {parseCsvRecords} from '../../support/csvFiles';
import {openServices} from '../../support/device';
import {createDraftJob, createSite} from '../../support/records';

const ALL_TABLES = Object.keys(EXPORT_TABLES);

async function exportText(services, table, language = 'en') {
  const {path} = await services.csvExport.exportTables({
    tables: [table],
    language,
  });
  return fs.readFileSync(path, 'utf8');
}

const exportRecords = async (services, table) =>
  parseCsvRecords(await exportText(services, table));

test.each(['en', 'ja'])(
  'each empty table is a byte order mark and a header row in %s',
  async language => {
    const {services} = await openServices();
    for (const table of ALL_TABLES) {
      const text = await exportText(services, table, language);
      expect(text).toMatch(/^\ufeff[^\r\n]+\r\n$/);
      expect(text).not.toContain('csv.columns');
    }
  },
);

test('a client row has its text unchanged, empty blanks and CRLF', async () => {
  const {services} = await openServices();
  const id = await services.registers.createRecord('client', {
    name: '髙橋ビル①',
    notes: 'a "b", c\nd',
  });
  expect(await exportText(services, 'clients', 'ja')).toBe(
    `\ufeff顧客名,連絡先,備考,アーカイブ日時,顧客ID\r\n髙橋ビル①,,"a ""b"", c\nd",,${id}\r\n`,
  );
});

test('a name that looks like a formula stays text', async () => {
  const {services} = await openServices();
  await createSite(services, {property: {name: '=1+1'}});
  expect(await exportRecords(services, 'properties')).toMatchObject([
    {Property: "'=1+1"},
  ]);
});

test('a tank has the names beside the ids of its property and client', async () => {
  const {services} = await openServices();
  const {clientId, propertyId, tankId} = await createSite(services);
  expect(await exportRecords(services, 'tanks')).toMatchObject([
    {
      Client: 'Aoba Management',
      'Client ID': clientId,
      Property: 'Aoba Heights',
      'Property ID': propertyId,
      'Tank ID': tankId,
      Kind: 'Receiving tank',
    },
  ]);
});

test('a tank was last cleaned at its latest completed job', async () => {
  const {services} = await openServices();
  const {jobId} = await createDraftJob(services, {
    workDate: '2024-05-10',
    tank: {lastCleanedOn: '2023-06-01'},
  });
  await services.jobs.completeJob(jobId);
  expect(await exportRecords(services, 'tanks')).toMatchObject([
    {'Last cleaned': '2024-05-10', 'Next cleaning due': '2025-05-09'},
  ]);
});

test('equipment was last inspected at its latest inspection', async () => {
  const {services} = await openServices();
  const {createRecord} = services.registers;
  const equipmentId = await createRecord('equipment', {
    name: 'Fan',
    cycleDays: 90,
    lastInspectedOn: '2026-01-01',
  });
  await createRecord('inspection', {
    equipmentId,
    date: '2026-06-01',
    result: 'Good',
  });
  expect(await exportRecords(services, 'equipment')).toMatchObject([
    {'Last inspected': '2026-06-01'},
  ]);
});

test('an archived record is exported with the time of its archiving', async () => {
  const {services} = await openServices();
  const {tankId} = await createSite(services);
  await services.registers.setArchived('tank', tankId, true);
  expect(await exportRecords(services, 'tanks')).toMatchObject([
    {Archived: '2027-01-10 10:00'},
  ]);
});

test.each(['jobs', 'chemicalUses', 'waterReadings'])(
  'in %s, a completed job keeps the names of its snapshot',
  async table => {
    const {services} = await openServices();
    const {jobId, propertyId} = await createDraftJob(services);
    await services.jobs.completeJob(jobId);
    await services.registers.updateRecord('property', propertyId, {
      name: 'Renamed',
    });
    const [record] = await exportRecords(services, table);
    expect(record).toMatchObject({
      Property: 'Aoba Heights',
      'Report number': '2027-0001',
    });
  },
);

test('an open job has the current names and no due date', async () => {
  const {services} = await openServices();
  const {propertyId} = await createDraftJob(services);
  await services.registers.updateRecord('property', propertyId, {
    name: 'Renamed',
  });
  expect(await exportRecords(services, 'jobs')).toMatchObject([
    {
      Property: 'Renamed',
      Status: 'Draft',
      Supervisor: 'Suzuki',
      Workers: 'Sato',
      'Next cleaning due': '',
    },
  ]);
});

test('an unmeasured point has an empty value and an empty result', async () => {
  const {services} = await openServices();
  await createDraftJob(services);
  const [reading] = await exportRecords(services, 'waterReadings');
  expect(reading).toMatchObject({
    'Residual chlorine (mg/L)': '',
    'Chlorine result': '',
  });
});

test('the job ledger holds the jobs of its filter, oldest first', async () => {
  const {device, services} = await openServices();
  for (const workDate of ['2026-09-01', '2025-12-31', '2026-03-01']) {
    await createDraftJob(services, {workDate});
  }
  const path = `${device.dataDirectory}/ledger.csv`;
  await services.csvExport.writeJobLedger({
    filter: {fromDate: '2026-01-01'},
    language: 'ja',
    path,
  });
  const text = fs.readFileSync(path, 'utf8');
  expect(parseCsvRecords(text).map(job => job['作業日'])).toEqual([
    '2026-03-01',
    '2026-09-01',
  ]);
});

test('a full disk is reported as such', async () => {
  const {adapters, services} = await openServices();
  adapters.fileSystem.setFreeByteCount(0);
  await expect(exportText(services, 'tanks')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('a cancel stops the export', async () => {
  const {services} = await openServices();
  const controller = new AbortController();
  const request = {
    tables: ALL_TABLES,
    language: 'en',
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(services.csvExport.exportTables(request)).rejects.toThrow(
    'cancelled',
  );
});

test('the count of each table is the number of rows in its file', async () => {
  const {services} = await openServices();
  await createDraftJob(services);
  const rowCounts = {};
  for (const table of ALL_TABLES) {
    rowCounts[table] = (await exportRecords(services, table)).length;
  }
  expect(await services.csvExport.countRecords()).toEqual(rowCounts);
});

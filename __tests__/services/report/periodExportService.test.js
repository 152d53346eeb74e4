import fs from 'node:fs';
import {recordSampleJob} from '../../../dev/sample/recordSampleJob';
import {openServices} from '../../support/device';
import {readPdfText} from '../../support/previewPdf';
import {createCrew, createSite} from '../../support/records';

const YEAR_2026 = {fromDate: '2026-01-01', toDate: '2026-12-31'};

/** 2026 has two completed jobs, on its first and last day, and one open job. */
async function setUpJobs() {
  const {adapters, services} = await openServices();
  const crew = await createCrew(services);
  const aoba = await createSite(services);
  const sakura = await createSite(services, {
    client: {name: 'Sakura Estate'},
    property: {name: 'さくらコート'},
  });
  for (const [{tankId}, workDate, isCompleted] of [
    [aoba, '2025-12-31', true],
    [aoba, '2026-01-01', true],
    [aoba, '2026-06-01', false],
    [sakura, '2026-12-31', true],
  ]) {
    await recordSampleJob(services, adapters, {
      ...crew,
      tankId,
      workDate,
      isCompleted,
      steps: ['rewash'],
    });
  }
  const exportPeriod = (filter, options) =>
    services.periodExport.exportPeriod({filter, language: 'en'}, options);
  async function extractPeriod(filter) {
    const {file} = await exportPeriod(filter);
    const targetDirectory = `${adapters.fileSystem.cacheDirectory}/extracted`;
    await adapters.archive.extractArchive({
      archivePath: file.path,
      targetDirectory,
    });
    return targetDirectory;
  }
  return {adapters, services, aoba, sakura, exportPeriod, extractPeriod};
}

function listExportedFiles({fileSystem}) {
  return fs
    .readdirSync(fileSystem.cacheDirectory, {recursive: true})
    .filter(name => /\.(zip|pdf|csv)$/.test(name));
}

test('the count follows the dates, client and property', async () => {
  const {services, aoba, sakura} = await setUpJobs();
  const counts = await Promise.all(
    [{}, {clientId: aoba.clientId}, {propertyId: sakura.propertyId}].map(
      scope => services.periodExport.countJobs({...YEAR_2026, ...scope}),
    ),
  );
  expect(counts).toEqual([
    {jobCount: 3, completedCount: 2},
    {jobCount: 2, completedCount: 1},
    {jobCount: 1, completedCount: 1},
  ]);
});

test('the ZIP holds the ledger and the PDF of each completed job', async () => {
  const {extractPeriod} = await setUpJobs();
  const directory = await extractPeriod(YEAR_2026);
  const names = fs.readdirSync(directory).sort();
  expect(names).toEqual([
    'Job ledger.csv',
    'Report_2026-0001_Aoba Heights_Receiving tank.pdf',
    'Report_2026-0002_さくらコート_Receiving tank.pdf',
  ]);
  expect(readPdfText(`${directory}/${names[2]}`)).toContain('Sakura Estate');
});

test('a client’s ledger lists that client’s jobs only, open ones included', async () => {
  const {aoba, extractPeriod} = await setUpJobs();
  const directory = await extractPeriod({
    ...YEAR_2026,
    clientId: aoba.clientId,
  });
  const [, ...rows] = fs
    .readFileSync(`${directory}/Job ledger.csv`, 'utf8')
    .trim()
    .split('\n');
  expect(rows).toEqual([
    expect.stringContaining('2026-01-01'),
    expect.stringContaining('2026-06-01'),
  ]);
});

test('progress rises to the end', async () => {
  const {exportPeriod} = await setUpJobs();
  const fractions = [];
  await exportPeriod(YEAR_2026, {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

test('a cancel after the first report leaves no file', async () => {
  const {adapters, exportPeriod} = await setUpJobs();
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.5 && controller.abort();
  await expect(
    exportPeriod(YEAR_2026, {signal: controller.signal, onProgress}),
  ).rejects.toThrow('cancelled');
  expect(listExportedFiles(adapters)).toEqual([]);
});

test('a full disk is named', async () => {
  const {adapters, exportPeriod} = await setUpJobs();
  adapters.fileSystem.setFreeByteCount(0);
  await expect(exportPeriod(YEAR_2026)).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test.each([
  [{fromDate: '2026-02-01', toDate: '2026-01-31'}, 'period_reversed'],
  [{fromDate: '2020-01-01', toDate: '2020-12-31'}, 'period_empty'],
])('the filter %j is refused as %s', async (filter, code) => {
  const {services} = await openServices();
  await expect(
    services.periodExport.exportPeriod({filter, language: 'en'}),
  ).rejects.toMatchObject({code});
});

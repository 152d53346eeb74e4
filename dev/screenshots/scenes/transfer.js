import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const readSample = language =>
  fs.readFileSync(
    path.join(__dirname, `../../sample/tanks.${language}.csv`),
    'utf8',
  );

const pressButton = ({page, t}, key, values) =>
  page
    .getByRole('button', {name: t(key, values)})
    .first()
    .click();

async function openFromSettings(preview, key) {
  const {page, t} = preview;
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('button', {name: t(key)}).click();
}

/** Picks the sample file of the scene's language after `editText` has changed it. */
async function pickSample(preview, editText = text => text) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tankarte-'));
  const filePath = path.join(directory, 'tanks-2026.csv');
  fs.writeFileSync(filePath, editText(readSample(preview.language)));
  await openFromSettings(preview, 'settings.csvImport');
  await preview.chooseFiles([filePath], () =>
    pressButton(preview, 'csvImport.chooseFile'),
  );
  await preview.page.getByText('tanks-2026.csv').waitFor();
  fs.rmSync(directory, {recursive: true});
}

const addProblems = text =>
  text
    .replace(',12,', ',12-15,')
    .replace(/202.\D0?2\D0?3/, '2/3/2026')
    .replace(/Receiving tank|受水槽/, '');
const renameHeaders = text =>
  text
    .replace(/Property|物件名/, 'Site')
    .replace(/Last cleaned|前回清掃日/, '2026');

const PRO_OPTIONS = {data: 'fresh', billingStatus: 'pro'};

function createImportScene(name, editText, finishScene, options = PRO_OPTIONS) {
  return {
    name: `import-${name}`,
    options,
    async openScene(preview) {
      await pickSample(preview, editText);
      await finishScene?.(preview);
    },
  };
}

function createExportScene(name, controls, buttonKey) {
  return {
    name: `csv-export-${name}`,
    options: {data: 'sample'},
    async openScene(preview) {
      await openFromSettings(preview, 'settings.csvExport');
      await preview.waitUntilIdle();
      await preview.setControls(controls);
      if (buttonKey) {
        await pressButton(preview, buttonKey);
      }
    },
  };
}

function createSearchScene(name, queries, {data = 'sample', ...controls} = {}) {
  return {
    name: `search-${name}`,
    options: {data},
    async openScene(preview) {
      await pressButton(preview, 'common.search');
      await preview.setControls(controls);
      await preview.page.getByRole('searchbox').fill(queries[preview.language]);
    },
  };
}

const SITE_QUERIES = {en: 'aoba', ja: '青葉'};

export const scenes = [
  {
    name: 'import-intro',
    options: {data: 'fresh'},
    openScene: preview => openFromSettings(preview, 'settings.csvImport'),
  },
  createImportScene('refused', () => 'PK\u0003\u0004'),
  createImportScene('mapping', renameHeaders),
  createImportScene('column-picker', renameHeaders, preview =>
    pressButton(preview, 'csvImport.fields.propertyName'),
  ),
  createImportScene('preview'),
  createImportScene('problems', addProblems),
  createImportScene('over-limit', undefined, undefined, {data: 'fresh'}),
  createImportScene('done', undefined, preview =>
    pressButton(preview, 'csvImport.importRows', {count: 5}),
  ),
  createImportScene('running', undefined, async preview => {
    const name = preview.t('csvImport.importRows', {count: 5});
    await preview.page.getByRole('button', {name}).waitFor();
    await preview.setControls({storageFault: 'stalled'});
    await pressButton(preview, 'csvImport.importRows', {count: 5});
  }),
  {
    name: 'csv-export-error',
    async openScene(preview) {
      await preview.setControls({storageFault: 'failing'});
      await openFromSettings(preview, 'settings.csvExport');
    },
  },
  createExportScene('tables', {}),
  createExportScene(
    'running',
    {storageFault: 'stalled'},
    'csvExport.exportAll',
  ),
  createExportScene('ready', {}, 'csvExport.exportAll'),
  createExportScene(
    'storage-full',
    {isStorageFull: true},
    'csvExport.exportAll',
  ),
  createSearchScene('empty', {en: '', ja: ''}),
  createSearchScene('results', SITE_QUERIES),
  createSearchScene('long-names', SITE_QUERIES, {data: 'longNames'}),
  createSearchScene('reports', {en: '2026-', ja: '２０２６－'}),
  createSearchScene('no-results', {en: 'zebra', ja: 'しまうま'}),
  createSearchScene('loading', SITE_QUERIES, {storageFault: 'stalled'}),
  createSearchScene('error', SITE_QUERIES, {storageFault: 'failing'}),
];

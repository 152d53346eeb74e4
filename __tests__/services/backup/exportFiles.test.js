import fs from 'node:fs';
import {readArchive} from '../../support/backups';
import {openServices} from '../../support/device';

async function prepareExport() {
  const {services, adapters} = await openServices();
  const {createExportDirectory, writeZip} = services.exportFiles;
  const directory = await createExportDirectory();
  fs.mkdirSync(`${directory}/reports/2027`, {recursive: true});
  fs.writeFileSync(`${directory}/reports/2027/髙橋ビル①.pdf`, 'report');
  fs.writeFileSync(`${directory}/jobs.csv`, 'ledger');
  const sourcePaths = [`${directory}/reports`, `${directory}/jobs.csv`];
  const writeExport = name =>
    writeZip({sourcePaths, targetPath: `${directory}/${name}`});
  return {adapters, directory, writeExport};
}

test('a ZIP holds source files by name and the contents of source directories', async () => {
  const {adapters, directory, writeExport} = await prepareExport();

  await writeExport('all.zip');

  expect(
    Object.keys(await readArchive(adapters, `${directory}/all.zip`)),
  ).toEqual(['2027/髙橋ビル①.pdf', 'jobs.csv']);
});

test('two exports at once both succeed', async () => {
  const {directory, writeExport} = await prepareExport();

  await Promise.all([writeExport('first.zip'), writeExport('second.zip')]);

  expect(fs.readdirSync(directory)).toEqual(
    expect.arrayContaining(['first.zip', 'second.zip']),
  );
});

test('a readable ZIP that lacks an entry is refused and deleted', async () => {
  const {adapters, directory, writeExport} = await prepareExport();
  const {createArchive} = adapters.archive;
  adapters.archive.createArchive = options =>
    createArchive({...options, sourcePaths: options.sourcePaths.slice(1)});

  await expect(writeExport('all.zip')).rejects.toMatchObject({
    code: 'archive_incomplete',
  });

  expect(fs.existsSync(`${directory}/all.zip`)).toBe(false);
});

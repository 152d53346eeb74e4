import fs from 'node:fs';
import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();

async function createArchive(options) {
  const manifestPath = await fakes.writeText('manifest.json', '{}');
  await fakes.writeText('photos/aa/写真.jpg', 'x'.repeat(500000));
  const targetPath = fakes.getPath('backup.zip');
  const sourcePaths = [manifestPath, fakes.getPath('photos')];
  await fakes.archive.createArchive({sourcePaths, targetPath, ...options});
  return targetPath;
}

test('a source directory contributes its contents without its own name', async () => {
  expect(await fakes.archive.listEntries(await createArchive())).toEqual([
    {path: 'manifest.json', byteSize: 2, isDirectory: false},
    {path: 'aa/写真.jpg', byteSize: 500000, isDirectory: false},
  ]);
});

test('extraction restores the bytes of a file', async () => {
  const archivePath = await createArchive();

  await fakes.archive.extractArchive({
    archivePath,
    targetDirectory: fakes.getPath('output'),
  });

  const {hashFile} = fakes.fileSystem;
  expect(await hashFile(fakes.getPath('output/aa/写真.jpg'))).toBe(
    await hashFile(fakes.getPath('photos/aa/写真.jpg')),
  );
});

test('cancel rejects the running call', async () => {
  const onProgress = progress => progress > 0 && fakes.archive.cancel();
  await expect(createArchive({onProgress})).rejects.toThrow('aborted');
});

test('listEntries rejects a truncated archive', async () => {
  const archivePath = await createArchive();
  fs.truncateSync(archivePath, 1000);

  await expect(fakes.archive.listEntries(archivePath)).rejects.toThrow(
    /central directory/i,
  );
});

test('extraction refuses an entry that points outside the target directory', async () => {
  const archivePath = await createArchive();
  const content = fs.readFileSync(archivePath, 'latin1');
  fs.writeFileSync(archivePath, content.replaceAll('aa/', '../'), 'latin1');

  await expect(
    fakes.archive.extractArchive({
      archivePath,
      targetDirectory: fakes.getPath('output'),
    }),
  ).rejects.toThrow('is outside');
});

test('entryPaths limits extraction to those entries', async () => {
  const targetDirectory = fakes.getPath('output');

  await fakes.archive.extractArchive({
    archivePath: await createArchive(),
    targetDirectory,
    entryPaths: ['manifest.json'],
  });

  expect(fs.readdirSync(targetDirectory)).toEqual(['manifest.json']);
});

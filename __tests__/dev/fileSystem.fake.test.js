import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();

test.each(['moveFile', 'copyFile'])(
  '%s refuses an existing target',
  async method => {
    const sourcePath = await fakes.writeText('source.txt', 'new');
    const targetPath = await fakes.writeText('target.txt', 'old');

    await expect(
      fakes.fileSystem[method](sourcePath, targetPath),
    ).rejects.toThrow('already exists');
  },
);

test('a write past the free space fails without a code and leaves a partial file', async () => {
  fakes.fileSystem.setFreeByteCount(4);

  const error = await fakes
    .writeText('large.txt', '0123456789')
    .catch(reason => reason);

  expect(error.message).toMatch('failed');
  expect(error.code).toBeUndefined();
  expect(
    await fakes.fileSystem.readFile(fakes.getPath('large.txt'), 'utf8'),
  ).toBe('0123');
});

test('a write uses free space and a delete returns it', async () => {
  fakes.fileSystem.setFreeByteCount(10);

  const path = await fakes.writeText('small.txt', '0123');
  expect(await fakes.fileSystem.getFreeByteCount()).toBe(6);

  await fakes.fileSystem.deletePath(path);
  expect(await fakes.fileSystem.getFreeByteCount()).toBe(10);
});

test('readFileHead stops at the end of a short file', async () => {
  const path = await fakes.writeText('short.txt', 'abc');
  expect(await fakes.fileSystem.readFileHead(path, 100)).toBe('YWJj');
});

test('share refuses a file outside the cache directory', async () => {
  const path = await fakes.writeText('report.pdf', 'text');
  await expect(fakes.share.shareFile({path})).rejects.toThrow('is outside');
});

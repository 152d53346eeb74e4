import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createFakeAdapters} from '../../dev/createFakeAdapters';

export const START_TIME = new Date('2026-04-01T09:00:00+09:00');

/** Registers hooks that give each test new fakes as the properties of the returned object. */
export function setUpFakeAdapters() {
  let dataDirectory;
  const fakes = {
    getPath: name => path.join(fakes.fileSystem.documentsDirectory, name),

    async writeText(name, text) {
      const filePath = fakes.getPath(name);
      await fakes.fileSystem.makeDirectory(path.dirname(filePath));
      await fakes.fileSystem.writeFile(filePath, text, 'utf8');
      return filePath;
    },

    async restartProcess() {
      await fakes.dispose();
      startProcess();
    },
  };

  function startProcess() {
    Object.assign(fakes, createFakeAdapters({dataDirectory, now: START_TIME}));
  }

  beforeEach(() => {
    dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tankarte-'));
    startProcess();
  });

  afterEach(async () => {
    await fakes.dispose();
    fs.rmSync(dataDirectory, {recursive: true});
  });

  return fakes;
}

import {spawnSync} from 'node:child_process';
import {getSamplePath, writePickedFile} from '../support/csvFiles';
import {createDevice} from '../support/device';

function runPreview(filePath) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['-r', 'esbuild-register', 'dev/commands/previewImport.js', filePath],
    {encoding: 'utf8'},
  );
  return {status, stderr, output: JSON.parse(stdout)};
}

test('import:preview prints the rows of a file', () => {
  const {status, output} = runPreview(getSamplePath('ja'));
  expect(status).toBe(0);
  expect(output.rows[0]).toEqual({
    clientName: '青葉管理',
    propertyName: '髙橋ビル①',
    location: 'サンプル市青葉1-2-3',
    tankName: '1号',
    kind: 'receiving',
    material: 'FRP製',
    capacityM3: 24,
    dimensions: '4×3×2 m',
    lastCleanedOn: '2026-05-10',
    contact: '00-0000-0001',
  });
});

test('import:preview prints an error by row and column, and exits with 1', () => {
  const file = writePickedFile(
    createDevice(),
    'Property,Last cleaned\nAoba,1/2/2024',
  );
  expect(runPreview(file.path)).toEqual({
    status: 1,
    stderr: expect.stringContaining('can be read in several ways'),
    output: {
      rows: [],
      errors: [{rowNumber: 2, column: 'Last cleaned', code: 'ambiguous_date'}],
    },
  });
});

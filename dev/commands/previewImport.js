import fs from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {AppError} from '../../src/domain/AppError';
import {
  findIgnoredColumns,
  proposeMapping,
} from '../../src/domain/import/columnMapping';
import {createI18n} from '../../src/languages/createI18n';
import {createFormats} from '../../src/languages/formats';
import {createCsvImportService} from '../../src/services/transfer/csvImportService';
import {createFakeClock} from '../clock.fake';
import {createFakeFileSystem} from '../fileSystem.fake';
import {runCommand} from '../support/runCommand';

const {t} = createI18n('en');
const {formatError} = createFormats(t, 'en');

async function parseFile(path) {
  const csvImport = createCsvImportService({
    adapters: {
      clock: createFakeClock({}),
      fileSystem: createFakeFileSystem({storage: {}}),
    },
  });
  const {size} = await fs.stat(path);
  const sheetRows = await csvImport.readFile({path, byteSize: size});
  const mapping = proposeMapping(sheetRows);
  const [ambiguousField] = mapping.ambiguousFields;
  if (ambiguousField) {
    throw new AppError('duplicate_column', {
      rowNumber: sheetRows[mapping.headerIndex].rowNumber,
      column: t(`csvImport.fields.${ambiguousField}`),
    });
  }
  for (const {letters, header} of findIgnoredColumns(sheetRows, mapping)) {
    console.error(`Column ${letters} ("${header}") is not recognized.`);
  }
  return csvImport.parseRows(sheetRows, mapping);
}

function toRefusal(error) {
  if (!(error instanceof AppError)) {
    throw error;
  }
  const {code, details} = error;
  const {rowNumber = null, column = null} = details;
  return {rows: [], errors: [{rowNumber, column, code, details}]};
}

async function previewImport() {
  const {positionals} = parseArgs({allowPositionals: true});
  const [path] = positionals;
  const stats = await fs.stat(path ?? '').catch(() => null);
  if (positionals.length !== 1 || !stats?.isFile()) {
    console.error('Usage: npm run --silent import:preview -- EXISTING_FILE');
    process.exitCode = 2;
    return;
  }

  const {rows, errors} = await parseFile(path).catch(toRefusal);
  for (const {rowNumber, column, text, code, details} of errors) {
    const position =
      text === undefined ? '' : `Row ${rowNumber}, ${column}, "${text}": `;
    console.error(position + formatError(new AppError(code, details)));
  }
  const output = {
    rows: rows.map(({rowNumber, ...fields}) => fields),
    errors: errors.map(({rowNumber, column, code}) => ({
      rowNumber,
      column,
      code,
    })),
  };
  console.log(JSON.stringify(output, null, 2));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

runCommand(previewImport);

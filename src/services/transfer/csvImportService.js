import {toByteArray} from 'base64-js';
import {insertRecords, selectRecords} from '../../database/records';
import {splitIntoBatches} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toDate, toTimestamp} from '../../domain/dates';
import {findIgnoredColumns} from '../../domain/import/columnMapping';
import {listDataRows} from '../../domain/import/dataRows';
import {planImport} from '../../domain/import/importPlan';
import {createRowParser} from '../../domain/import/importRows';
import {MAX_FILE_MEGABYTES, readSheet} from '../../domain/import/readSheet';
import {throwIfAborted} from '../cancellation';
import {createUuid} from '../createUuid';

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
// The first three bytes of an .xlsx file (a ZIP) and of an .xls file, in base64.
const WORKBOOK_SIGNATURES = ['UEsD', '0M8R'];

/** Reports `fraction`, then lets the screen draw it and take a cancel. */
async function reportProgress(fraction, {signal, onProgress}) {
  onProgress?.(fraction);
  await new Promise(resolve => setTimeout(resolve, 0));
  throwIfAborted(signal);
}

async function createPlan(executor, rows) {
  const registers = {
    clients: await selectRecords(executor, 'client'),
    properties: await selectRecords(executor, 'property'),
    tanks: await selectRecords(executor, 'tank'),
  };
  return planImport(rows, registers, createUuid);
}

function countRecords({client, property, tank}) {
  return {property: property.length, client: client.length, tank: tank.length};
}

/** Adds clients, properties and tanks from a CSV file. A `task` is `{signal, onProgress}`. */
export function createCsvImportService({adapters, database, limits}) {
  const {clock, fileSystem} = adapters;

  /** Resolves the sheet rows of a file, or rejects with the reason for refusing it. */
  async function readFile({path, byteSize}, task = {}) {
    if (byteSize === 0) {
      throw new AppError('import_empty');
    }
    if (WORKBOOK_SIGNATURES.includes(await fileSystem.readFileHead(path, 3))) {
      throw new AppError('import_workbook');
    }
    if (byteSize > MAX_BYTE_COUNT) {
      throw new AppError('import_too_large', {megabytes: MAX_FILE_MEGABYTES});
    }
    const bytes = toByteArray(await fileSystem.readFile(path, 'base64'));
    await reportProgress(0.3, task);
    const sheetRows = readSheet(bytes);
    await reportProgress(1, task);
    return sheetRows;
  }

  /** Reads the copy that the document picker made, and deletes it. */
  function readPickedFile(file, task) {
    return readFile(file, task).finally(() => fileSystem.deletePath(file.path));
  }

  /** Resolves `{rows, errors}` for the sheet rows under the header. */
  async function parseRows(sheetRows, mapping, task = {}) {
    if (mapping.columns.propertyName === undefined) {
      throw new AppError('missing_property_column');
    }
    const today = toDate(clock.getNow());
    const parseBatch = createRowParser(sheetRows, mapping, today);
    const batches = splitIntoBatches(listDataRows(sheetRows, mapping));
    if (batches.length === 0) {
      throw new AppError('import_no_rows');
    }
    const results = [];
    for (const batch of batches) {
      results.push(parseBatch(batch));
      await reportProgress(results.length / batches.length, task);
    }
    return {
      rows: results.flatMap(result => result.rows),
      errors: results.flatMap(result => result.errors),
    };
  }

  /** Resolves what `importRows` would do, and changes nothing. */
  async function previewImport(sheetRows, mapping, task) {
    const {rows, errors} = await parseRows(sheetRows, mapping, task);
    const {records, newRows, existingRows} = await database.runExclusive(
      executor => createPlan(executor, rows),
    );
    return {
      rows,
      errors,
      invalidRowCount: new Set(errors.map(error => error.rowNumber)).size,
      ignoredColumns: findIgnoredColumns(sheetRows, mapping),
      newRows,
      existingRows,
      addedCounts: countRecords(records),
      currentCounts: await limits.getCounts(),
      missingKindCount: records.tank.filter(tank => !tank.kind).length,
    };
  }

  /**
   * Adds the new records of `rows`, all or none, and resolves their number by
   * type. A tank without a kind gets `defaultKind`.
   */
  function importRows({rows, defaultKind}, task = {}) {
    const createdAt = toTimestamp(clock.getNow());
    return limits.runLimitedTransaction(async transaction => {
      const {records} = await createPlan(transaction, rows);
      records.tank.forEach(tank => {
        tank.kind ??= defaultKind;
      });
      const batches = Object.entries(records).flatMap(([type, typeRecords]) =>
        splitIntoBatches(typeRecords).map(batch => ({type, batch})),
      );
      for (const [index, {type, batch}] of batches.entries()) {
        const newRecords = batch.map(record => ({...record, createdAt}));
        await insertRecords(transaction, type, newRecords);
        await reportProgress((index + 1) / batches.length, task);
      }
      return countRecords(records);
    });
  }

  return {readFile, readPickedFile, parseRows, previewImport, importRows};
}

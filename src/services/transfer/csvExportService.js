import {selectExportCounts} from '../../database/exportCounts';
import {selectJobExport} from '../../database/jobExports';
import {selectJobSummaries} from '../../database/jobSummaries';
import {selectRegisterExport} from '../../database/registerExports';
import {splitIntoBatches} from '../../database/rows';
import {CSV_MIME_TYPE} from '../../domain/csv';
import {toDate} from '../../domain/dates';
import {
  EXPORT_TABLES,
  JOB_TABLES,
  TEMPLATE_COLUMNS,
} from '../../domain/exportTables';
import {throwIfAborted} from '../cancellation';
import {writeWithFreeSpace} from '../storageSpace';
import {createCsvFormatter} from './csvFormatter';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** CSV files of the registers and jobs. A file is `{path, fileName, mimeType}`. */
export function createCsvExportService({adapters, database, exportFiles}) {
  const {clock, fileSystem} = adapters;
  const getToday = () => toDate(clock.getNow());

  /** Jobs are written oldest first. */
  function createTableCsv(table, {formatter, filter = {}, signal}) {
    const columns = EXPORT_TABLES[table];
    return database.runExclusive(async executor => {
      const parts = [formatter.formatHeader(columns)];
      if (table in JOB_TABLES) {
        const jobs = await selectJobSummaries(executor, filter);
        for (const batch of splitIntoBatches(jobs.reverse())) {
          throwIfAborted(signal);
          const records = await selectJobExport(executor, table, batch);
          parts.push(formatter.formatRecords(columns, records));
        }
      } else {
        const records = await selectRegisterExport(executor, table);
        parts.push(formatter.formatRecords(columns, records));
      }
      return parts.join('');
    });
  }

  async function writeCsvFile(directory, fileName, text) {
    const path = `${directory}/${fileName}`;
    await writeWithFreeSpace(
      fileSystem,
      text.length * MAX_UTF8_BYTES_PER_CODE_UNIT,
      () => fileSystem.writeFile(path, text, 'utf8'),
    );
    return {path, fileName, mimeType: CSV_MIME_TYPE};
  }

  async function writeTables(tables, {formatter, signal, onProgress}) {
    const directory = await exportFiles.createExportDirectory();
    const files = [];
    for (const table of tables) {
      onProgress?.(files.length / tables.length);
      const text = await createTableCsv(table, {formatter, signal});
      throwIfAborted(signal);
      const name = formatter.translate(`csv.tables.${table}`);
      files.push(
        await writeCsvFile(directory, `${name} ${getToday()}.csv`, text),
      );
    }
    return {directory, files};
  }

  return {
    countRecords: () => selectExportCounts(database),

    /** Resolves the CSV text of the jobs that match a `selectJobSummaries` filter. */
    createJobLedgerCsv: ({filter, language}) =>
      createTableCsv('jobs', {formatter: createCsvFormatter(language), filter}),

    /** Resolves the CSV file of one table, or a ZIP with the files of several. */
    async exportTables({tables, language, signal, onProgress}) {
      const formatter = createCsvFormatter(language);
      const {directory, files} = await writeTables(tables, {
        formatter,
        signal,
        onProgress,
      });
      if (files.length === 1) {
        return files[0];
      }
      const fileName = `${formatter.translate('csv.archiveName')} ${getToday()}.zip`;
      const path = `${directory}/${fileName}`;
      const sourcePaths = files.map(file => file.path);
      onProgress?.(1);
      await exportFiles.writeZip({sourcePaths, targetPath: path, signal});
      return {path, fileName, mimeType: 'application/zip'};
    },

    /** Resolves a file with only the headers that the import recognizes. */
    async exportImportTemplate(language) {
      const formatter = createCsvFormatter(language);
      return writeCsvFile(
        await exportFiles.createExportDirectory(),
        `${formatter.translate('csv.templateName')}.csv`,
        formatter.formatHeader(TEMPLATE_COLUMNS),
      );
    },
  };
}

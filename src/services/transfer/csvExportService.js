import {selectRowCounts} from '../../database/rowCounts';
import {CSV_MIME_TYPE} from '../../domain/csv';
import {toDate} from '../../domain/dates';
import {EXPORT_TABLES, TEMPLATE_COLUMNS} from '../../domain/exportTables';
import {getText} from '../../languages/getText';
import {throwIfAborted} from '../cancellation';
import {getFileName} from '../paths';
import {writeWithFreeSpace} from '../storageSpace';
import {createCsvFormatter} from './csvFormatter';
import {createCsvTexts} from './csvTexts';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** CSV files of the registers and jobs. A file is `{path, fileName, mimeType}`. */
export function createCsvExportService({adapters, database, exportFiles}) {
  const {clock, fileSystem} = adapters;

  // No write can come between two tables, so the files agree with each other.
  const readTexts = request =>
    database.runExclusive(executor => createCsvTexts(executor, request));

  async function writeCsvFile(path, text) {
    await writeWithFreeSpace(
      fileSystem,
      text.length * MAX_UTF8_BYTES_PER_CODE_UNIT,
      () => fileSystem.writeFile(path, text, 'utf8'),
    );
    return {path, fileName: getFileName(path), mimeType: CSV_MIME_TYPE};
  }

  /** Resolves the CSV file of one table, or a ZIP with the files of several. */
  async function exportTables({tables, language, signal, onProgress}) {
    const {t} = getText(language);
    const texts = await readTexts({tables, language, signal, onProgress});
    onProgress?.(1);
    const directory = await exportFiles.createExportDirectory();
    const createPath = (name, extension) =>
      `${directory}/${name} ${toDate(clock.getNow())}.${extension}`;

    const files = [];
    for (const table of tables) {
      throwIfAborted(signal);
      const path = createPath(t(`csv.tables.${table}`), 'csv');
      files.push(await writeCsvFile(path, texts[table]));
    }
    if (files.length === 1) {
      return files[0];
    }
    const archive = await exportFiles.writeZip({
      sourcePaths: files.map(file => file.path),
      targetPath: createPath(t('csv.archiveName'), 'zip'),
      signal,
    });
    return archive.file;
  }

  return {
    exportTables,

    countRecords: () => selectRowCounts(database, Object.keys(EXPORT_TABLES)),

    /** Writes the jobs that match a `selectJobSummaries` filter to `path`. */
    async writeJobLedger({filter, language, path}) {
      const texts = await readTexts({tables: ['jobs'], language, filter});
      await writeCsvFile(path, texts.jobs);
    },

    /** Resolves a file with only the headers that the import recognizes. */
    async exportImportTemplate(language) {
      const directory = await exportFiles.createExportDirectory();
      return writeCsvFile(
        `${directory}/${getText(language).t('csv.templateName')}.csv`,
        createCsvFormatter(TEMPLATE_COLUMNS, language).formatHeader(),
      );
    },
  };
}

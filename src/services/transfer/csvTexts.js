import {selectJobExports} from '../../database/jobExports';
import {selectJobSummaries} from '../../database/jobSummaries';
import {selectRegisterExport} from '../../database/registerExports';
import {EXPORT_TABLES, JOB_TABLES} from '../../domain/exportTables';
import {splitIntoGroups} from '../../domain/splitIntoGroups';
import {throwIfAborted} from '../cancellation';
import {createCsvFormatter} from './csvFormatter';

// Progress and a cancel take effect between batches.
const JOB_BATCH_SIZE = 250;

/**
 * Resolves the CSV text of each of `tables`, by table. The jobs that match
 * `filter` are read once for all tables, oldest first.
 */
export async function createCsvTexts(
  executor,
  {tables, language, filter = {}, signal, onProgress},
) {
  const formatters = {};
  const texts = {};
  for (const table of tables) {
    formatters[table] = createCsvFormatter(EXPORT_TABLES[table], language);
    texts[table] = formatters[table].formatHeader();
  }

  for (const table of tables.filter(each => !(each in JOB_TABLES))) {
    const records = await selectRegisterExport(executor, table);
    texts[table] += formatters[table].formatRecords(records);
  }

  const jobTables = tables.filter(table => table in JOB_TABLES);
  const jobs =
    jobTables.length > 0 ? await selectJobSummaries(executor, filter) : [];
  const batches = splitIntoGroups(jobs.reverse(), JOB_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    throwIfAborted(signal);
    onProgress?.(index / batches.length);
    const records = await selectJobExports(executor, jobTables, batch);
    for (const table of jobTables) {
      texts[table] += formatters[table].formatRecords(records[table]);
    }
  }
  return texts;
}

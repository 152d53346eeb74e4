// Checks of a database that came from outside the app.
import * as v from 'valibot';
import {isPhotoPath} from '../domain/backupFormat';
import {selectColumnNames, selectTableNames} from './snapshots';

const DATE_COLUMN_PATTERN = /(^|_)(on|date|expiry)$/;

const JOB_SNAPSHOT_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    tank: v.object({kind: v.string()}),
    property: v.object({name: v.string()}),
    client: v.object({name: v.string()}),
    firm: v.nullable(v.object({sealPath: v.nullish(v.custom(isPhotoPath))})),
  }),
);

const REMINDER_OFFSETS_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.pipe(v.number(), v.safeInteger())),
);

/** A trigger, view or virtual table would run the file's own SQL. */
export async function hasOnlyPlainTables(snapshot) {
  const activeObject = await snapshot.selectOne(
    `SELECT name FROM sqlite_master
    WHERE type NOT IN ('table', 'index') OR rootpage = 0`,
  );
  return activeObject === null;
}

/** Returns `[{table, columns}]`, sorted, so that two schemas can be compared. */
export async function selectSchemaOutline(database) {
  const outline = [];
  for (const table of (await selectTableNames(database)).sort()) {
    const columns = await selectColumnNames(database, table);
    outline.push({table, columns: columns.sort()});
  }
  return outline;
}

async function hasValidDates(snapshot, outline) {
  for (const {table, columns} of outline) {
    const conditions = columns
      .filter(column => DATE_COLUMN_PATTERN.test(column))
      .map(column => `date(${column}, '+0 days') IS NOT ${column}`);
    const invalidRow =
      conditions.length > 0 &&
      (await snapshot.selectOne(
        `SELECT 1 FROM ${table} WHERE ${conditions.join(' OR ')} LIMIT 1`,
      ));
    if (invalidRow) {
      return false;
    }
  }
  return true;
}

/** Checks the values that become file paths or are parsed. `outline` is the live schema's. */
export async function hasValidValues(snapshot, outline) {
  const photos = await snapshot.selectAll('SELECT file_path FROM photos');
  const jobs = await snapshot.selectAll(
    'SELECT id, status, snapshot FROM jobs',
  );
  const reminders = await snapshot.selectAll(
    'SELECT offsets_days FROM reminder_settings',
  );
  const isValidJob = job =>
    /^[\w-]+$/.test(job.id) &&
    (job.status !== 'completed' || v.is(JOB_SNAPSHOT_SCHEMA, job.snapshot));
  return (
    photos.every(photo => isPhotoPath(photo.filePath)) &&
    jobs.every(isValidJob) &&
    reminders.every(row => v.is(REMINDER_OFFSETS_SCHEMA, row.offsetsDays)) &&
    hasValidDates(snapshot, outline)
  );
}

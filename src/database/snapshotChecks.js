// Checks of a database that came from outside the app.
import * as v from 'valibot';
import {isPhotoPath} from '../domain/backupFormat';
import {selectTables} from './snapshots';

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

export async function hasSameTables(snapshot, liveTables) {
  const describeTables = tables =>
    tables
      .map(table => JSON.stringify(table))
      .sort()
      .join();
  return (
    describeTables(await selectTables(snapshot)) === describeTables(liveTables)
  );
}

async function hasValidDates(snapshot, liveTables) {
  const conditions = liveTables.flatMap(({name, columns}) =>
    columns
      .filter(column => DATE_COLUMN_PATTERN.test(column))
      .map(
        column =>
          `EXISTS (SELECT 1 FROM ${name} WHERE date(${column}, '+0 days') IS NOT ${column})`,
      ),
  );
  const {hasInvalidDate} = await snapshot.selectOne(
    `SELECT ${conditions.join(' OR ')} AS has_invalid_date`,
  );
  return !hasInvalidDate;
}

/** Checks the values that become file paths or are parsed. */
export async function hasValidValues(snapshot, liveTables) {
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
    hasValidDates(snapshot, liveTables)
  );
}

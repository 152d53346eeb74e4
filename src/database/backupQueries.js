import {COUNT_NAMES} from '../domain/backupFormat';
import {getDeviceState, setDeviceState} from './keyValues';
import {selectRowCounts} from './rowCounts';
import {createPlaceholders, splitIntoBatches} from './rows';

const LAST_BACKUP_KEY = 'lastBackupAt';

export function selectContentCounts(database) {
  return selectRowCounts(database, COUNT_NAMES);
}

export async function selectStoredByteCounts(database) {
  const {pageCount} = await database.selectOne('PRAGMA page_count');
  const {pageSize} = await database.selectOne('PRAGMA page_size');
  const {photoByteCount} = await database.selectOne(
    'SELECT COALESCE(SUM(byte_size), 0) AS photo_byte_count FROM photos',
  );
  return {databaseByteCount: pageCount * pageSize, photoByteCount};
}

export function setLastBackupAt(database, timestamp) {
  return setDeviceState(database, LAST_BACKUP_KEY, timestamp);
}

/** Returns the last backup's time, and the jobs that were completed after it. */
export async function selectBackupStatus(database) {
  const lastBackupAt = await getDeviceState(database, LAST_BACKUP_KEY);
  const unsavedJobs = await database.selectOne(
    `SELECT COUNT(*) AS unsaved_job_count, MIN(completed_at) AS oldest_unsaved_at
    FROM jobs WHERE julianday(completed_at) > COALESCE(julianday(?), 0)`,
    [lastBackupAt],
  );
  return {lastBackupAt, ...unsavedJobs};
}

/** Counts the jobs that were created, edited or completed after `timestamp`. */
export async function countJobsChangedAfter(database, timestamp) {
  const {jobCount} = await database.selectOne(
    `SELECT COUNT(*) AS job_count FROM jobs
    WHERE julianday(updated_at) > julianday(?) OR julianday(completed_at) > julianday(?)`,
    [timestamp, timestamp],
  );
  return jobCount;
}

/** Returns the photos whose path starts with `prefix`. */
export function selectPhotoFiles(database, prefix = '') {
  return database.selectAll(
    `SELECT file_path AS path, byte_size, sha256 FROM photos
    WHERE file_path >= ? AND file_path < ? ORDER BY file_path`,
    [prefix, `${prefix}~`],
  );
}

/** Returns the jobs that use any of `filePaths`, newest first, with how many each uses. */
export async function selectJobsOfPhotos(database, filePaths) {
  const jobsById = new Map();
  for (const batch of splitIntoBatches(filePaths, 2)) {
    const placeholders = createPlaceholders(batch);
    const rows = await database.selectAll(
      `SELECT jobs.id, work_date, properties.name AS property_name
      FROM (SELECT job_id FROM step_photos WHERE file_path IN (${placeholders})
        UNION ALL SELECT job_id FROM defects WHERE photo_path IN (${placeholders}))
      JOIN jobs ON jobs.id = job_id
      JOIN tanks ON tanks.id = tank_id
      JOIN properties ON properties.id = property_id`,
      [...batch, ...batch],
    );
    for (const row of rows) {
      const photoCount = (jobsById.get(row.id)?.photoCount ?? 0) + 1;
      jobsById.set(row.id, {...row, photoCount});
    }
  }
  return [...jobsById.values()].sort((first, second) =>
    second.workDate.localeCompare(first.workDate),
  );
}

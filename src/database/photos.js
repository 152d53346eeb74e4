import {createPlaceholders, splitIntoBatches} from './rows';

const IS_UNREFERENCED = `
  NOT EXISTS (SELECT 1 FROM step_photos WHERE file_path = photos.file_path)
  AND NOT EXISTS (SELECT 1 FROM defects WHERE photo_path = photos.file_path)
  AND NOT EXISTS (SELECT 1 FROM jobs WHERE seal_path = photos.file_path)
  AND NOT EXISTS (SELECT 1 FROM firm_profile WHERE seal_path = photos.file_path)`;

/** Deletes those of `filePaths` that no record uses, and returns them. */
export async function deleteUnreferencedPhotos(database, filePaths) {
  const deletedPaths = [];
  for (const batch of splitIntoBatches(filePaths)) {
    const source = `FROM photos WHERE file_path IN (${createPlaceholders(batch)}) AND ${IS_UNREFERENCED}`;
    const rows = await database.selectAll(`SELECT file_path ${source}`, batch);
    await database.execute(`DELETE ${source}`, batch);
    deletedPaths.push(...rows.map(row => row.filePath));
  }
  return deletedPaths;
}

export function insertStepPhoto(database, {id, jobId, step, filePath}) {
  return database.execute(
    `INSERT INTO step_photos (id, job_id, step, file_path, sort_order)
    SELECT ?, ?, ?, ?, COALESCE(MAX(sort_order), 0) + 1 FROM step_photos WHERE job_id = ?`,
    [id, jobId, step, filePath, jobId],
  );
}

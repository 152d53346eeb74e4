import {
  createPlaceholders,
  selectRow,
  splitIntoBatches,
  updateRows,
} from './rows';

// An owner is `{type, id}`: the row that references a photo.
const OWNER_REFERENCES = {
  step: {table: 'step_photos', field: 'filePath'},
  defect: {table: 'defects', field: 'photoPath'},
  seal: {table: 'firm_profile', field: 'sealPath'},
};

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

/** Returns the owner's photo, or null. */
export async function selectOwnedPhoto(database, {type, id}) {
  const {table, field} = OWNER_REFERENCES[type];
  const filePath = (await selectRow(database, table, {id}))?.[field];
  return filePath ? selectRow(database, 'photos', {filePath}) : null;
}

/** Returns false when the owner does not exist. */
export async function updateOwnedPhoto(database, {type, id}, filePath) {
  const {table, field} = OWNER_REFERENCES[type];
  const {rowsAffected} = await updateRows(
    database,
    table,
    {id},
    {[field]: filePath},
  );
  return rowsAffected > 0;
}

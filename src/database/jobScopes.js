// A scope is the set of jobs under one job, tank, property or client.
const JOB_ID_QUERIES = {
  job: 'SELECT id FROM jobs WHERE id = ?',
  tank: 'SELECT id FROM jobs WHERE tank_id = ?',
  property: `SELECT jobs.id FROM jobs JOIN tanks ON tanks.id = tank_id WHERE property_id = ?`,
  client: `SELECT jobs.id FROM jobs JOIN tanks ON tanks.id = tank_id
    JOIN properties ON properties.id = property_id WHERE client_id = ?`,
};

export function isJobScope(type) {
  return type in JOB_ID_QUERIES;
}

/** Returns the scope's job count, the paths of its photos, and those of its seals. */
export async function selectScopeContents(database, type, id) {
  const jobIds = JOB_ID_QUERIES[type];
  const jobs = await database.selectAll(
    `SELECT seal_path FROM jobs WHERE id IN (${jobIds})`,
    [id],
  );
  const photos = await database.selectAll(
    `SELECT file_path FROM step_photos WHERE job_id IN (${jobIds})
    UNION SELECT photo_path FROM defects WHERE job_id IN (${jobIds}) AND photo_path IS NOT NULL`,
    [id, id],
  );
  return {
    jobCount: jobs.length,
    photoPaths: photos.map(photo => photo.filePath),
    sealPaths: [...new Set(jobs.map(job => job.sealPath).filter(Boolean))],
  };
}

// What a new or open job takes from earlier jobs.

const NEWEST_FIRST = 'ORDER BY jobs.work_date DESC, jobs.rowid DESC';
// Bounds the search for a crew or a lot, so that it does not grow with history.
const RECENT_JOB_COUNT = 20;
const RECENT_JOBS = `SELECT id, work_date, rowid AS sequence FROM jobs
  WHERE work_date <= ? ${NEWEST_FIRST} LIMIT ${RECENT_JOB_COUNT}`;

/**
 * Returns the defects of the tank's last completed job. With `jobId`, that is
 * the last one other than that job and not after its work date.
 */
export function selectLastDefects(database, {tankId, jobId = ''}) {
  return database.selectAll(
    `SELECT defects.id, description, severity, photo_path, work_date
    FROM defects JOIN jobs ON jobs.id = job_id
    WHERE job_id = (
      SELECT id FROM jobs
      WHERE tank_id = ? AND completed_at IS NOT NULL AND id != ?
        AND work_date <= COALESCE((SELECT work_date FROM jobs WHERE id = ?), work_date)
      ${NEWEST_FIRST} LIMIT 1
    )
    ORDER BY defects.rowid`,
    [tankId, jobId, jobId],
  );
}

/** Returns the unarchived crew of the last job of `tankId`, or of the firm without it. */
export function selectLastCrew(database, tankId) {
  return database.selectAll(
    `SELECT workers.id, workers.name, crew_members.role
    FROM crew_members JOIN workers ON workers.id = worker_id
    WHERE archived_at IS NULL AND job_id = (
      SELECT id FROM jobs ${tankId ? 'WHERE tank_id = ?' : ''} ${NEWEST_FIRST} LIMIT 1
    )
    ORDER BY crew_members.rowid`,
    tankId ? [tankId] : [],
  );
}

/** Returns the disinfectant last used for `stage` that is still usable on `date`, or null. */
export function selectLastDisinfectant(database, stage, date) {
  return database.selectOne(
    `SELECT chemicals.id, name, lot
    FROM (${RECENT_JOBS}) AS recent_jobs
    CROSS JOIN chemical_uses ON job_id = recent_jobs.id
    CROSS JOIN chemicals ON chemicals.id = chemical_id
    WHERE stage = ? AND kind = 'disinfectant' AND archived_at IS NULL AND expires_on >= ?
    ORDER BY work_date DESC, sequence DESC LIMIT 1`,
    [date, stage, date],
  );
}

/** Returns the chlorine type last measured at the property's `point`, or null. */
export async function selectLastChlorineType(database, propertyId, point) {
  const reading = await database.selectOne(
    `SELECT chlorine_type FROM tanks
    CROSS JOIN jobs ON tank_id = tanks.id
    CROSS JOIN water_readings ON job_id = jobs.id
    WHERE property_id = ? AND point = ? AND chlorine_mg_l IS NOT NULL
    ${NEWEST_FIRST} LIMIT 1`,
    [propertyId, point],
  );
  return reading?.chlorineType ?? null;
}

import {TANK_KINDS} from '../domain/enums';
import {splitSearchTerms} from '../domain/searchText';

const FILTER_CONDITIONS = {
  status: 'jobs.status = ?',
  tankId: 'jobs.tank_id = ?',
  propertyId: 'properties.id = ?',
  clientId: 'clients.id = ?',
  fromDate: 'jobs.work_date >= ?',
  toDate: 'jobs.work_date <= ?',
  workDate: 'jobs.work_date = ?',
  afterJobId: `(jobs.work_date, jobs.rowid) < (SELECT work_date, rowid FROM jobs WHERE id = ?)`,
};

const SEARCH_CONDITION = `instr(
  COALESCE(jobs.report_number, '') || char(10) || tanks.search_key || char(10) ||
  properties.search_key || char(10) || clients.search_key, ?) > 0`;

const JOB_SOURCE = `jobs
  JOIN tanks ON tanks.id = jobs.tank_id
  JOIN properties ON properties.id = tanks.property_id
  JOIN clients ON clients.id = properties.client_id`;

function createConditions({query = '', isOpen = false, ...fields}) {
  const names = Object.keys(fields).filter(name => fields[name]);
  const terms = splitSearchTerms(query);
  const conditions = [
    isOpen ? `jobs.status IN ('draft', 'in_progress')` : '1',
    ...names.map(name => FILTER_CONDITIONS[name]),
    ...terms.map(() => SEARCH_CONDITION),
  ];
  return {
    sql: conditions.join(' AND '),
    parameters: [...names.map(name => fields[name]), ...terms],
  };
}

/**
 * Returns jobs for lists, newest first. `filter` may hold `status`, `isOpen`,
 * `tankId`, `propertyId`, `clientId`, `fromDate`, `toDate`, `workDate`, `query`,
 * and `afterJobId`, the last job of the previous page.
 */
export function selectJobSummaries(
  database,
  filter,
  {limit = -1, offset = 0} = {},
) {
  const {sql, parameters} = createConditions(filter);
  return database.selectAll(
    `SELECT jobs.id, jobs.status, jobs.work_date, jobs.report_number, jobs.revision, jobs.updated_at,
      jobs.tank_id, tanks.kind AS tank_kind, tanks.name AS tank_name,
      properties.id AS property_id, properties.name AS property_name, clients.name AS client_name,
      (SELECT COUNT(*) FROM step_photos WHERE job_id = jobs.id) AS photo_count,
      (SELECT COUNT(*) FROM defects WHERE job_id = jobs.id) AS defect_count,
      (SELECT file_path FROM step_photos WHERE job_id = jobs.id
        ORDER BY sort_order DESC LIMIT 1) AS cover_path
    FROM ${JOB_SOURCE}
    WHERE ${sql}
    ORDER BY jobs.work_date DESC, jobs.rowid DESC
    LIMIT CAST(? AS INTEGER) OFFSET CAST(? AS INTEGER)`,
    [...parameters, limit, offset],
  );
}

/** Returns the jobs with the property and work date of `jobId`, receiving tanks first. */
export async function selectVisitJobs(database, jobId) {
  const visit = await database.selectOne(
    `SELECT property_id, work_date FROM jobs JOIN tanks ON tanks.id = tank_id WHERE jobs.id = ?`,
    [jobId],
  );
  const jobs = visit
    ? (await selectJobSummaries(database, visit)).reverse()
    : [];
  return TANK_KINDS.flatMap(kind => jobs.filter(job => job.tankKind === kind));
}

/**
 * Returns the id of the most recent open job. A draft counts from the start of its
 * work date, so today's draft precedes a job left open earlier. Corrections come last.
 */
export async function selectCurrentJobId(database, today) {
  const job = await database.selectOne(
    `SELECT id FROM jobs
    WHERE status IN ('draft', 'in_progress') AND (status = 'in_progress' OR work_date <= ?)
    ORDER BY revision > 0,
       CASE status WHEN 'draft' THEN work_date ELSE updated_at END DESC,
       updated_at DESC, rowid LIMIT 1`,
    [today],
  );
  return job?.id ?? null;
}

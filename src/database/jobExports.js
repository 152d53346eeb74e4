import {calculateNextDueDate} from '../domain/dueDates';
import {groupBy} from '../domain/groupBy';
import {createPlaceholders} from './rows';

const ENTRY_TABLES = {
  chemicalUses: 'chemical_uses',
  waterReadings: 'water_readings',
  defects: 'defects',
};

async function selectEntriesByJob(database, table, jobIds) {
  const entries = await database.selectAll(
    `SELECT * FROM ${table} WHERE job_id IN (${createPlaceholders(jobIds)}) ORDER BY rowid`,
    jobIds,
  );
  return groupBy(entries, entry => entry.jobId);
}

/** A completed job has the values of its snapshot instead of today's registers. */
function applySnapshot(job) {
  if (job.status !== 'completed') {
    return job;
  }
  const {client, property, tank} = JSON.parse(job.snapshot);
  return {
    ...job,
    clientId: client.id,
    clientName: client.name,
    propertyId: property.id,
    propertyName: property.name,
    location: property.location,
    contaminationRisk: property.contaminationRisk,
    tankKind: tank.kind,
    tankName: tank.name,
    capacityM3: tank.capacityM3,
  };
}

async function selectJobs(database, summaries) {
  const jobIds = summaries.map(summary => summary.id);
  const details = await database.selectAll(
    `SELECT jobs.*, jobs.id AS job_id, capacity_m3, location, contamination_risk, client_id
    FROM jobs JOIN tanks ON tanks.id = tank_id JOIN properties ON properties.id = property_id
    WHERE jobs.id IN (${createPlaceholders(jobIds)})`,
    jobIds,
  );
  const detailsById = new Map(details.map(job => [job.id, job]));
  return summaries.map(summary =>
    applySnapshot({...summary, ...detailsById.get(summary.id)}),
  );
}

function toLedgerRecord(job, crew = []) {
  const listNames = role =>
    crew.filter(member => member.role === role).map(member => member.name);
  return {
    ...job,
    supervisorName: listNames('supervisor')[0],
    workerNames: listNames('worker'),
    nextDueOn: job.completedAt && calculateNextDueDate(job.workDate),
    revision: job.completedAt && job.revision,
  };
}

/** Returns the records of `table`, a key of `JOB_TABLES`, for one batch of job summaries. */
export async function selectJobExport(database, table, summaries) {
  const jobs = await selectJobs(database, summaries);
  const jobIds = jobs.map(job => job.id);
  if (table === 'jobs') {
    const crews = await selectEntriesByJob(database, 'crew_members', jobIds);
    return jobs.map(job => toLedgerRecord(job, crews.get(job.id)));
  }
  const entries = await selectEntriesByJob(
    database,
    ENTRY_TABLES[table],
    jobIds,
  );
  return jobs.flatMap(job =>
    (entries.get(job.id) ?? []).map(entry => ({...job, ...entry})),
  );
}

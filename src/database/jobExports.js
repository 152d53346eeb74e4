import {calculateNextDueDate} from '../domain/dueDates';
import {JOB_COLUMNS} from '../domain/exportTables';
import {groupBy} from '../domain/groupBy';
import {createPlaceholders} from './rows';

const ENTRY_TABLES = {
  chemicalUses: 'chemical_uses',
  waterReadings: 'water_readings',
  defects: 'defects',
};

// The fields of a job that each of its entries repeats.
const INHERITED_FIELDS = [...JOB_COLUMNS, 'contaminationRisk'];

async function selectEntriesByJob(database, table, jobs) {
  const jobIds = jobs.map(job => job.id);
  const entries = await database.selectAll(
    `SELECT * FROM ${table} WHERE job_id IN (${createPlaceholders(jobIds)}) ORDER BY rowid`,
    jobIds,
  );
  return groupBy(entries, entry => entry.jobId);
}

/** A completed job has the values of its snapshot instead of today's registers. */
function readSnapshotFields({status, snapshot}) {
  if (status !== 'completed') {
    return null;
  }
  const {client, property, tank} = JSON.parse(snapshot);
  return {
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
    `SELECT jobs.id AS job_id, start_at, end_at, inside_notes, outside_notes, completed_at,
      status, snapshot, capacity_m3, location, contamination_risk, client_id
    FROM jobs JOIN tanks ON tanks.id = tank_id JOIN properties ON properties.id = property_id
    WHERE jobs.id IN (${createPlaceholders(jobIds)})`,
    jobIds,
  );
  const detailsById = new Map(details.map(job => [job.jobId, job]));
  return summaries.map(summary => {
    const job = detailsById.get(summary.id);
    return Object.assign(job, summary, readSnapshotFields(job));
  });
}

async function selectLedgerRecords(database, jobs) {
  const crews = await selectEntriesByJob(database, 'crew_members', jobs);
  return jobs.map(job => {
    const listNames = role =>
      (crews.get(job.id) ?? [])
        .filter(member => member.role === role)
        .map(member => member.name);
    return {
      ...job,
      supervisorName: listNames('supervisor')[0],
      workerNames: listNames('worker'),
      nextDueOn: job.completedAt && calculateNextDueDate(job.workDate),
      revision: job.completedAt && job.revision,
    };
  });
}

async function selectEntryRecords(database, table, jobs) {
  const entries = await selectEntriesByJob(database, ENTRY_TABLES[table], jobs);
  return jobs.flatMap(job =>
    (entries.get(job.id) ?? []).map(entry => {
      for (const name of INHERITED_FIELDS) {
        entry[name] = job[name];
      }
      return entry;
    }),
  );
}

/** Returns the records of each of `tables`, keys of `JOB_TABLES`, for one batch of job summaries. */
export async function selectJobExports(database, tables, summaries) {
  const jobs = await selectJobs(database, summaries);
  const recordsByTable = {};
  for (const table of tables) {
    recordsByTable[table] =
      table === 'jobs'
        ? await selectLedgerRecords(database, jobs)
        : await selectEntryRecords(database, table, jobs);
  }
  return recordsByTable;
}

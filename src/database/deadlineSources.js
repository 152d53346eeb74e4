import {LATEST_INSPECTION_SQL} from './equipment';
import {selectRecords} from './records';
import {selectActiveTanks} from './tanks';

async function selectActiveRecords(database, type) {
  const records = await selectRecords(database, type);
  return records.filter(record => record.archivedAt === null);
}

function selectActiveEquipment(database) {
  return database.selectAll(
    `SELECT id, name, cycle_days, ${LATEST_INSPECTION_SQL} AS latest_inspected_on
    FROM equipment WHERE archived_at IS NULL ORDER BY rowid`,
  );
}

/** A renewal supersedes every earlier registration. */
function selectCurrentRegistration(database) {
  return database.selectOne(
    `SELECT id, expires_on FROM registrations WHERE archived_at IS NULL
    ORDER BY registered_on DESC, rowid DESC LIMIT 1`,
  );
}

/** Returns the input of `calculateDeadlines`, with one statement for each register. */
export async function selectDeadlineSources(database) {
  return {
    tanks: await selectActiveTanks(database),
    registration: await selectCurrentRegistration(database),
    workers: await selectActiveRecords(database, 'worker'),
    trainings: await selectRecords(database, 'training'),
    equipment: await selectActiveEquipment(database),
    chemicals: await selectActiveRecords(database, 'chemical'),
  };
}

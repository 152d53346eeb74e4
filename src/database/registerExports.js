import {calculateNextDueDate} from '../domain/dueDates';
import {LATEST_INSPECTION_SQL} from './equipment';
import {selectTankSummaries} from './tanks';

// Each result column is named after a column of `REGISTER_TABLES`.
const REGISTER_QUERIES = {
  clients: `SELECT *, id AS client_id, name AS client_name
    FROM clients ORDER BY search_key, rowid`,
  properties: `SELECT properties.*, properties.id AS property_id,
      properties.name AS property_name, clients.name AS client_name
    FROM properties JOIN clients ON clients.id = client_id
    ORDER BY clients.search_key, properties.search_key, properties.rowid`,
  tanks: `SELECT tanks.id AS tank_id, tanks.name AS tank_name, kind AS tank_kind,
      material, capacity_m3, dimensions, property_id, properties.name AS property_name,
      location, client_id, clients.name AS client_name, contact,
      COALESCE(tanks.archived_at, properties.archived_at, clients.archived_at) AS archived_at
    FROM tanks JOIN properties ON properties.id = property_id
    JOIN clients ON clients.id = client_id
    ORDER BY clients.search_key, properties.search_key, properties.rowid, tanks.rowid`,
  workers: `SELECT *, id AS worker_id, name AS worker_name FROM workers ORDER BY rowid`,
  trainings: `SELECT trainings.*, date AS trained_on, name AS worker_name
    FROM trainings JOIN workers ON workers.id = worker_id ORDER BY date, trainings.rowid`,
  equipment: `SELECT id AS equipment_id, name AS equipment_name, serial, cycle_days,
      archived_at, ${LATEST_INSPECTION_SQL} AS last_inspected_on
    FROM equipment ORDER BY rowid`,
  inspections: `SELECT equipment_inspections.*, date AS inspected_on, name AS equipment_name
    FROM equipment_inspections JOIN equipment ON equipment.id = equipment_id
    ORDER BY date, equipment_inspections.rowid`,
  chemicals: `SELECT id AS chemical_id, name AS chemical_name, kind AS chemical_kind,
      lot AS chemical_lot, expires_on AS chemical_expires_on, archived_at
    FROM chemicals ORDER BY rowid`,
  registrations: `SELECT *, number AS registration_number
    FROM registrations ORDER BY registered_on, rowid`,
  firm: 'SELECT name AS firm_name, address, phone FROM firm_profile',
};

async function addCleaningDates(database, tanks) {
  const summaries = await selectTankSummaries(database);
  const dates = new Map(summaries.map(tank => [tank.id, tank.latestCleanedOn]));
  return tanks.map(tank => {
    const lastCleanedOn = dates.get(tank.tankId);
    const nextDueOn = lastCleanedOn && calculateNextDueDate(lastCleanedOn);
    return {...tank, lastCleanedOn, nextDueOn};
  });
}

/** Returns every record of `table`, a key of `REGISTER_TABLES`, archived ones included. */
export async function selectRegisterExport(database, table) {
  const records = await database.selectAll(REGISTER_QUERIES[table]);
  return table === 'tanks' ? addCleaningDates(database, records) : records;
}

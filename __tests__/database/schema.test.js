import {
  getSchemaVersion,
  migrateDatabase,
  SCHEMA_VERSION,
} from '../../src/database/migrations';
import {insertRecords} from '../../src/database/records';
import {openEmptyDatabase, openMigratedDatabase} from '../support/database';

// Installed apps and their backups hold this schema. A change needs a migration.
const EXPECTED_VERSION = 1;
const EXPECTED_COLUMNS = {
  chemical_uses:
    'id job_id stage chemical_id chemical_name chemical_lot chemical_expires_on concentration_mg_l standing_min timer_started_at',
  chemicals: 'id name kind lot expires_on search_key created_at archived_at',
  clients: 'id name contact notes search_key created_at archived_at',
  crew_members: 'id job_id worker_id role name certificate_no',
  defects: 'id job_id description severity photo_path',
  device_state: 'key value',
  equipment:
    'id name serial cycle_days last_inspected_on search_key created_at archived_at',
  equipment_inspections: 'id equipment_id date result created_at',
  firm_profile: 'id name address phone seal_path',
  invalid_inputs: 'job_id field text',
  jobs: 'id tank_id status work_date start_at end_at inside_notes outside_notes report_number revision snapshot seal_path completed_at created_at updated_at',
  not_applicable_points: 'property_id point',
  oxygen_readings: 'id job_id oxygen_pct measured_at is_mistyped',
  photos: 'file_path byte_size sha256 width height taken_at',
  properties:
    'id client_id name location contamination_risk access_notes search_key created_at archived_at',
  registrations: 'id number registered_on expires_on created_at archived_at',
  reminder_settings: 'deadline_type offsets_days',
  report_counters: 'year last_number',
  safety_checks: 'job_id item',
  step_photos: 'id job_id step file_path sort_order',
  tanks:
    'id property_id kind name material capacity_m3 dimensions last_cleaned_on search_key created_at archived_at',
  trainings: 'id worker_id date hours topic created_at',
  water_readings:
    'id job_id point is_not_applicable chlorine_type chlorine_mg_l colour turbidity odour taste',
  workers:
    'id name role certificate_no certificate_expiry last_stool_test_on search_key created_at archived_at',
};

async function selectNames(database, sql) {
  return (await database.selectAll(sql)).map(row => row.name);
}

function listTables(database) {
  return selectNames(
    database,
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
}

test('the schema has the pinned version, tables and columns', async () => {
  const database = await openMigratedDatabase();

  const columns = {};
  for (const table of await listTables(database)) {
    const names = await selectNames(database, `PRAGMA table_info(${table})`);
    columns[table] = names.join(' ');
  }

  expect(await getSchemaVersion(database)).toBe(EXPECTED_VERSION);
  expect(columns).toEqual(EXPECTED_COLUMNS);
});

test('foreign keys are enforced', async () => {
  const database = await openMigratedDatabase();
  const tank = {
    id: 'a',
    propertyId: 'missing',
    kind: 'elevated',
    createdAt: '',
  };

  await expect(insertRecords(database, 'tank', [tank])).rejects.toThrow(
    /FOREIGN KEY/,
  );
});

test('every foreign key is the first column of an index', async () => {
  const database = await openMigratedDatabase();

  const foreignKeys = await selectNames(
    database,
    `SELECT tables.name || '.' || keys."from" AS name
    FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys`,
  );
  const indexedColumns = await selectNames(
    database,
    `SELECT indexes.tbl_name || '.' || columns.name AS name
    FROM sqlite_master AS indexes, pragma_index_info(indexes.name) AS columns
    WHERE indexes.type = 'index' AND columns.seqno = 0`,
  );

  expect(foreignKeys).toContain('tanks.property_id');
  expect(foreignKeys.filter(key => !indexedColumns.includes(key))).toEqual([]);
});

test('migrating a current database keeps its rows', async () => {
  const database = await openMigratedDatabase();
  await insertRecords(database, 'client', [
    {id: 'a', name: 'Aoba', createdAt: ''},
  ]);

  await migrateDatabase(database);

  expect(await selectNames(database, 'SELECT name FROM clients')).toEqual([
    'Aoba',
  ]);
});

test('a failed migration leaves no partial schema', async () => {
  const database = await openEmptyDatabase();
  await database.execute('CREATE TABLE jobs (id TEXT)');

  await expect(migrateDatabase(database)).rejects.toThrow(/already exists/);

  expect(await listTables(database)).toEqual(['jobs']);
});

test('a newer schema is refused', async () => {
  const database = await openEmptyDatabase();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await expect(migrateDatabase(database)).rejects.toThrow(/is newer than/);
});

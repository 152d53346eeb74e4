export const REGISTER_STATEMENTS = [
  `CREATE TABLE firm_profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    address TEXT,
    phone TEXT,
    seal_path TEXT REFERENCES photos (file_path)
  )`,
  'CREATE INDEX firm_profile_by_seal ON firm_profile (seal_path)',
  `CREATE TABLE registrations (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL,
    registered_on TEXT NOT NULL,
    expires_on TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  `CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    contact TEXT,
    notes TEXT,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  `CREATE TABLE properties (
    id TEXT PRIMARY KEY,
    client_id TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    name TEXT NOT NULL,
    location TEXT,
    contamination_risk INTEGER NOT NULL,
    access_notes TEXT,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  'CREATE INDEX properties_by_client ON properties (client_id)',
  `CREATE TABLE not_applicable_points (
    property_id TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
    point TEXT NOT NULL,
    PRIMARY KEY (property_id, point)
  )`,
  `CREATE TABLE tanks (
    id TEXT PRIMARY KEY,
    property_id TEXT NOT NULL REFERENCES properties ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('receiving', 'elevated')),
    name TEXT,
    material TEXT,
    capacity_m3 REAL,
    dimensions TEXT,
    last_cleaned_on TEXT,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  'CREATE INDEX tanks_by_property ON tanks (property_id)',
  `CREATE TABLE workers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('supervisor', 'worker')),
    certificate_no TEXT,
    certificate_expiry TEXT,
    last_stool_test_on TEXT,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  `CREATE TABLE trainings (
    id TEXT PRIMARY KEY,
    worker_id TEXT NOT NULL REFERENCES workers ON DELETE CASCADE,
    date TEXT NOT NULL,
    hours REAL NOT NULL,
    topic TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX trainings_by_worker ON trainings (worker_id, date)',
  `CREATE TABLE equipment (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    serial TEXT,
    cycle_days INTEGER NOT NULL,
    last_inspected_on TEXT,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
  `CREATE TABLE equipment_inspections (
    id TEXT PRIMARY KEY,
    equipment_id TEXT NOT NULL REFERENCES equipment ON DELETE CASCADE,
    date TEXT NOT NULL,
    result TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX inspections_by_equipment ON equipment_inspections (equipment_id, date)',
  `CREATE TABLE chemicals (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('disinfectant', 'reagent')),
    lot TEXT,
    expires_on TEXT NOT NULL,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  )`,
];

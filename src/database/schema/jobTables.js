export const JOB_STATEMENTS = [
  // completed_at stays set while a job is under correction. seal_path keeps the
  // snapshot's seal image after the firm replaces it.
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    tank_id TEXT NOT NULL REFERENCES tanks ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('draft', 'in_progress', 'completed')),
    work_date TEXT NOT NULL,
    start_at TEXT,
    end_at TEXT,
    inside_notes TEXT,
    outside_notes TEXT,
    report_number TEXT UNIQUE,
    revision INTEGER NOT NULL DEFAULT 0,
    snapshot TEXT,
    seal_path TEXT REFERENCES photos (file_path),
    completed_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  'CREATE INDEX jobs_by_tank ON jobs (tank_id, work_date, completed_at)',
  'CREATE INDEX jobs_by_date ON jobs (work_date)',
  'CREATE INDEX jobs_by_status ON jobs (status, work_date)',
  'CREATE INDEX jobs_by_seal ON jobs (seal_path)',
  `CREATE TABLE report_counters (
    year TEXT PRIMARY KEY,
    last_number INTEGER NOT NULL
  )`,
  // name and certificate_no are copies that outlive the worker.
  `CREATE TABLE crew_members (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    worker_id TEXT REFERENCES workers ON DELETE SET NULL,
    role TEXT NOT NULL CHECK (role IN ('supervisor', 'worker')),
    name TEXT NOT NULL,
    certificate_no TEXT
  )`,
  'CREATE INDEX crew_members_by_job ON crew_members (job_id)',
  'CREATE INDEX crew_members_by_worker ON crew_members (worker_id)',
  // A row is a ticked item.
  `CREATE TABLE safety_checks (
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    item TEXT NOT NULL,
    PRIMARY KEY (job_id, item)
  )`,
  `CREATE TABLE oxygen_readings (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    oxygen_pct REAL NOT NULL,
    measured_at TEXT NOT NULL,
    is_mistyped INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX oxygen_readings_by_job ON oxygen_readings (job_id)',
  `CREATE TABLE step_photos (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    step TEXT NOT NULL,
    file_path TEXT NOT NULL REFERENCES photos (file_path),
    sort_order INTEGER NOT NULL
  )`,
  'CREATE INDEX step_photos_by_job ON step_photos (job_id, sort_order)',
  'CREATE INDEX step_photos_by_file ON step_photos (file_path)',
  // The chemical_ columns other than chemical_id are copies that outlive the chemical.
  `CREATE TABLE chemical_uses (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    stage TEXT NOT NULL CHECK (stage IN ('first_disinfection', 'finishing_disinfection', 'other')),
    chemical_id TEXT REFERENCES chemicals ON DELETE SET NULL,
    chemical_name TEXT,
    chemical_lot TEXT,
    chemical_expires_on TEXT,
    concentration_mg_l REAL,
    standing_min INTEGER,
    timer_started_at TEXT
  )`,
  'CREATE INDEX chemical_uses_by_job ON chemical_uses (job_id)',
  'CREATE INDEX chemical_uses_by_chemical ON chemical_uses (chemical_id)',
  `CREATE INDEX chemical_uses_by_timer ON chemical_uses (timer_started_at)
    WHERE timer_started_at IS NOT NULL`,
  `CREATE TABLE water_readings (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    point TEXT NOT NULL CHECK (point IN ('receiving', 'elevated', 'tap_end')),
    is_not_applicable INTEGER NOT NULL,
    chlorine_type TEXT,
    chlorine_mg_l REAL,
    colour REAL,
    turbidity REAL,
    odour TEXT,
    taste TEXT,
    UNIQUE (job_id, point)
  )`,
  `CREATE TABLE defects (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    description TEXT NOT NULL,
    severity TEXT NOT NULL CHECK (severity IN ('urgent', 'repair', 'monitor')),
    photo_path TEXT REFERENCES photos (file_path)
  )`,
  'CREATE INDEX defects_by_job ON defects (job_id)',
  'CREATE INDEX defects_by_photo ON defects (photo_path)',
  // Typed text that failed validation. The job keeps the field's last valid value.
  `CREATE TABLE invalid_inputs (
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    field TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (job_id, field)
  )`,
];

export const SYSTEM_STATEMENTS = [
  // One row for each stored image. file_path is relative to the active generation.
  `CREATE TABLE photos (
    file_path TEXT PRIMARY KEY,
    byte_size INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    taken_at TEXT
  )`,
  // offsets_days is a JSON array. A type without a row uses its defaults.
  `CREATE TABLE reminder_settings (
    deadline_type TEXT PRIMARY KEY,
    offsets_days TEXT NOT NULL
  )`,
  // State of this device, such as the active photo generation. value is JSON.
  `CREATE TABLE device_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  )`,
];

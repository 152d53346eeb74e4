const SCOPE_COLUMNS = {
  id: 'tanks.id',
  propertyId: 'properties.id',
  clientId: 'clients.id',
};

const TANK_COLUMNS = `tanks.id, tanks.kind, tanks.name, tanks.property_id,
  properties.name AS property_name, properties.client_id,
  NULLIF(MAX(
    COALESCE(tanks.last_cleaned_on, ''),
    COALESCE((SELECT MAX(work_date) FROM jobs
      WHERE tank_id = tanks.id AND completed_at IS NOT NULL), '')
  ), '') AS latest_cleaned_on`;
const TANK_TABLES = `tanks
  JOIN properties ON properties.id = tanks.property_id
  JOIN clients ON clients.id = properties.client_id`;
const TANK_ORDER =
  'properties.search_key, properties.id, tanks.kind DESC, tanks.rowid';
const IS_ACTIVE =
  'COALESCE(tanks.archived_at, properties.archived_at, clients.archived_at) IS NULL';

/**
 * Returns tanks with their property and client. `scope` may hold `id`,
 * `propertyId` or `clientId`. `latestCleanedOn` is the later of the entered date
 * and the last completed job. `isActive` is false when any level is archived.
 */
export function selectTankSummaries(database, scope = {}) {
  const conditions = Object.keys(scope).map(
    name => `${SCOPE_COLUMNS[name]} = ?`,
  );
  return database.selectAll(
    `SELECT tanks.capacity_m3, tanks.archived_at, clients.name AS client_name,
      tanks.search_key || char(10) || properties.search_key || char(10) || clients.search_key AS search_key,
      ${IS_ACTIVE} AS is_active,
      COALESCE(properties.archived_at, clients.archived_at) IS NOT NULL AS has_archived_parent,
      ${TANK_COLUMNS}
    FROM ${TANK_TABLES}
    WHERE ${conditions.join(' AND ') || '1'}
    ORDER BY ${TANK_ORDER}`,
    Object.values(scope),
  );
}

/** Returns what the cleaning deadlines need of each active tank. */
export function selectActiveTanks(database) {
  return database.selectAll(
    `SELECT ${TANK_COLUMNS} FROM ${TANK_TABLES}
    WHERE ${IS_ACTIVE} ORDER BY ${TANK_ORDER}`,
  );
}

const SCOPE_COLUMNS = {
  id: 'tanks.id',
  propertyId: 'properties.id',
  clientId: 'clients.id',
};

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
    `SELECT tanks.id, tanks.kind, tanks.name, tanks.capacity_m3, tanks.archived_at,
      properties.id AS property_id, properties.name AS property_name,
      clients.id AS client_id, clients.name AS client_name,
      tanks.search_key || char(10) || properties.search_key || char(10) || clients.search_key AS search_key,
      COALESCE(tanks.archived_at, properties.archived_at, clients.archived_at) IS NULL AS is_active,
      COALESCE(properties.archived_at, clients.archived_at) IS NOT NULL AS has_archived_parent,
      NULLIF(MAX(
        COALESCE(tanks.last_cleaned_on, ''),
        COALESCE((SELECT MAX(work_date) FROM jobs
          WHERE tank_id = tanks.id AND completed_at IS NOT NULL), '')
      ), '') AS latest_cleaned_on
    FROM tanks
    JOIN properties ON properties.id = tanks.property_id
    JOIN clients ON clients.id = properties.client_id
    WHERE ${conditions.join(' AND ') || '1'}
    ORDER BY properties.search_key, properties.id, tanks.kind DESC, tanks.rowid`,
    Object.values(scope),
  );
}

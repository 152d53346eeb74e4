const SCOPE_COLUMNS = {id: 'properties.id', clientId: 'clients.id'};

/**
 * Returns properties in name order, with their client and their number of
 * unarchived tanks. `scope` may hold `id` or `clientId`.
 */
export function selectPropertySummaries(database, scope = {}) {
  const conditions = Object.keys(scope).map(
    name => `${SCOPE_COLUMNS[name]} = ?`,
  );
  return database.selectAll(
    `SELECT properties.id, properties.name, properties.location, properties.archived_at,
      properties.client_id, clients.name AS client_name,
      properties.search_key || char(10) || clients.search_key AS search_key,
      clients.archived_at IS NOT NULL AS has_archived_parent,
      (SELECT COUNT(*) FROM tanks
        WHERE property_id = properties.id AND archived_at IS NULL) AS tank_count
    FROM properties JOIN clients ON clients.id = properties.client_id
    WHERE ${conditions.join(' AND ') || '1'}
    ORDER BY properties.search_key, properties.rowid`,
    Object.values(scope),
  );
}

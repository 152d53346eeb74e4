/**
 * Returns properties with their client's name, in name order. `isActive` is
 * false when the property or its client is archived.
 */
export function selectPropertySummaries(database, {clientId} = {}) {
  return database.selectAll(
    `SELECT properties.id, properties.name, properties.location, properties.archived_at,
      properties.client_id, clients.name AS client_name,
      properties.search_key || char(10) || clients.search_key AS search_key,
      COALESCE(properties.archived_at, clients.archived_at) IS NULL AS is_active,
      (SELECT COUNT(*) FROM tanks
        WHERE property_id = properties.id AND archived_at IS NULL) AS tank_count
    FROM properties JOIN clients ON clients.id = properties.client_id
    ${clientId ? 'WHERE clients.id = ?' : ''}
    ORDER BY properties.search_key, properties.rowid`,
    clientId ? [clientId] : [],
  );
}

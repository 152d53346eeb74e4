/** `clientId` and `propertyId` are the newest active ones, under which a first tank can go. */
export function selectSetupProgress(database) {
  return database.selectOne(
    `SELECT EXISTS (SELECT 1 FROM firm_profile) AS has_firm,
      EXISTS (SELECT 1 FROM tanks) AS has_tank,
      EXISTS (SELECT 1 FROM jobs) AS has_job,
      (SELECT id FROM clients WHERE archived_at IS NULL
        ORDER BY rowid DESC LIMIT 1) AS client_id,
      (SELECT id FROM properties WHERE archived_at IS NULL
        ORDER BY rowid DESC LIMIT 1) AS property_id`,
  );
}

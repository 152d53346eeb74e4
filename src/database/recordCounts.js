/** Archived properties count toward the free limits; other archived records do not. */
export function selectLimitedCounts(database) {
  return database.selectOne(
    `SELECT (SELECT COUNT(*) FROM properties) AS property,
      (SELECT COUNT(*) FROM clients WHERE archived_at IS NULL) AS client,
      (SELECT COUNT(*) FROM tanks WHERE archived_at IS NULL) AS tank,
      (SELECT COUNT(*) FROM workers WHERE archived_at IS NULL) AS worker,
      (SELECT COUNT(*) FROM equipment WHERE archived_at IS NULL) AS equipment`,
  );
}

export function selectSetupProgress(database) {
  return database.selectOne(
    `SELECT EXISTS (SELECT 1 FROM firm_profile) AS has_firm,
      EXISTS (SELECT 1 FROM tanks) AS has_tank,
      EXISTS (SELECT 1 FROM jobs) AS has_job`,
  );
}

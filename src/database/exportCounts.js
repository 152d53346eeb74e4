/** Returns the number of records in each table of `EXPORT_TABLES`. */
export function selectExportCounts(database) {
  return database.selectOne(
    `SELECT (SELECT COUNT(*) FROM clients) AS clients,
      (SELECT COUNT(*) FROM properties) AS properties,
      (SELECT COUNT(*) FROM tanks) AS tanks,
      (SELECT COUNT(*) FROM workers) AS workers,
      (SELECT COUNT(*) FROM trainings) AS trainings,
      (SELECT COUNT(*) FROM equipment) AS equipment,
      (SELECT COUNT(*) FROM equipment_inspections) AS inspections,
      (SELECT COUNT(*) FROM chemicals) AS chemicals,
      (SELECT COUNT(*) FROM registrations) AS registrations,
      (SELECT COUNT(*) FROM firm_profile) AS firm,
      (SELECT COUNT(*) FROM jobs) AS jobs,
      (SELECT COUNT(*) FROM chemical_uses) AS chemical_uses,
      (SELECT COUNT(*) FROM water_readings) AS water_readings,
      (SELECT COUNT(*) FROM defects) AS defects`,
  );
}

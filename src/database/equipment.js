/** For a query on `equipment`: the later of the entered date and the last logged inspection. */
export const LATEST_INSPECTION_SQL = `NULLIF(MAX(
    COALESCE(equipment.last_inspected_on, ''),
    COALESCE((SELECT MAX(date) FROM equipment_inspections
      WHERE equipment_id = equipment.id), '')
  ), '')`;

import {WATER_FIELDS} from '../domain/waterReadings';
import {toColumnName} from './columnNames';

const IS_BLANK_READING = WATER_FIELDS.map(
  field => `${toColumnName(field)} IS NULL`,
).join(' AND ');

/** Deletes the invalid text of every input whose key starts with `owner`. */
export function deleteInvalidInputsOf(database, jobId, owner) {
  return database.execute(
    'DELETE FROM invalid_inputs WHERE job_id = ? AND instr(field, ?) = 1',
    [jobId, `${owner}.`],
  );
}

/** Marks the blank readings of `point` in the property's jobs that were never completed. */
export function updateOpenNotApplicable(
  database,
  {propertyId, point, isNotApplicable},
) {
  return database.execute(
    `UPDATE water_readings SET is_not_applicable = ?
    WHERE point = ? AND ${IS_BLANK_READING} AND job_id IN (
      SELECT jobs.id FROM tanks JOIN jobs ON tank_id = tanks.id
      WHERE property_id = ? AND completed_at IS NULL
    )`,
    [isNotApplicable, point, propertyId],
  );
}

/** Returns the running disinfection timers, oldest first. */
export function selectRunningTimers(database) {
  return database.selectAll(
    `SELECT chemical_uses.id AS use_id, job_id, stage, timer_started_at,
      tanks.kind AS tank_kind, tanks.name AS tank_name, properties.name AS property_name
    FROM chemical_uses
    CROSS JOIN jobs ON jobs.id = job_id
    CROSS JOIN tanks ON tanks.id = tank_id
    CROSS JOIN properties ON properties.id = property_id
    WHERE timer_started_at IS NOT NULL
    ORDER BY timer_started_at`,
  );
}

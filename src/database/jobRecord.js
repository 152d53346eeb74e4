import {calculateNextDueDate} from '../domain/dueDates';
import {STEPS} from '../domain/enums';
import {selectFirm, selectValidRegistration} from './firm';
import {selectRecord} from './records';
import {selectRow, selectRows} from './rows';

/** Returns today's register values that a job's report prints. */
export async function selectJobSubjects(database, {tankId, workDate}) {
  const tank = await selectRecord(database, 'tank', tankId);
  const property = await selectRecord(database, 'property', tank.propertyId);
  const client = await selectRecord(database, 'client', property.clientId);
  const {id, kind, name, material, capacityM3, dimensions} = tank;
  return {
    tank: {id, kind, name, material, capacityM3, dimensions},
    property: {
      id: property.id,
      name: property.name,
      location: property.location,
      contaminationRisk: property.contaminationRisk,
      accessNotes: property.accessNotes,
    },
    client: {id: client.id, name: client.name},
    firm: await selectFirm(database),
    registration: await selectValidRegistration(database, workDate),
  };
}

/**
 * Copies the names of workers and chemicals into the open jobs that use them.
 * Completed jobs keep the copies that they have.
 */
export async function refreshOpenJobCopies(database) {
  const isOpen = `job_id IN (SELECT id FROM jobs WHERE status IN ('draft', 'in_progress'))`;
  await database.execute(
    `UPDATE crew_members
    SET (name, certificate_no) = (SELECT name, certificate_no FROM workers WHERE id = worker_id)
    WHERE worker_id IS NOT NULL AND ${isOpen}`,
  );
  await database.execute(
    `UPDATE chemical_uses
    SET (chemical_name, chemical_lot, chemical_expires_on) =
      (SELECT name, lot, expires_on FROM chemicals WHERE id = chemical_id)
    WHERE chemical_id IS NOT NULL AND ${isOpen}`,
  );
}

async function selectStepPhotos(database, jobId) {
  const photos = await database.selectAll(
    `SELECT id, step, file_path, taken_at, width, height
    FROM step_photos JOIN photos USING (file_path)
    WHERE job_id = ? ORDER BY sort_order`,
    [jobId],
  );
  return STEPS.flatMap(step => photos.filter(photo => photo.step === step));
}

function selectDefects(database, jobId) {
  return database.selectAll(
    `SELECT id, description, severity, photo_path, taken_at AS photo_taken_at,
      width AS photo_width, height AS photo_height
    FROM defects LEFT JOIN photos ON file_path = photo_path
    WHERE job_id = ? ORDER BY defects.rowid`,
    [jobId],
  );
}

/**
 * Returns a job with all of its entries, or null. A completed job takes its
 * subjects from its snapshot, an open job from the registers.
 */
export async function selectJobRecord(database, jobId) {
  const row = await selectRow(database, 'jobs', {id: jobId});
  if (!row) {
    return null;
  }
  const {snapshot, sealPath, ...job} = row;
  const subjects =
    job.status === 'completed'
      ? JSON.parse(snapshot)
      : await selectJobSubjects(database, job);
  const selectEntries = table => selectRows(database, table, {jobId});
  const crew = await selectEntries('crew_members');
  const safetyChecks = await selectEntries('safety_checks');
  const invalidInputs = await selectEntries('invalid_inputs');
  return {
    ...job,
    ...subjects,
    nextDueOn: calculateNextDueDate(job.workDate),
    supervisor: crew.find(member => member.role === 'supervisor'),
    workers: crew.filter(member => member.role === 'worker'),
    checkedSafetyItems: safetyChecks.map(check => check.item),
    oxygenReadings: await selectEntries('oxygen_readings'),
    photos: await selectStepPhotos(database, jobId),
    chemicalUses: await selectEntries('chemical_uses'),
    waterReadings: await selectEntries('water_readings'),
    defects: await selectDefects(database, jobId),
    invalidInputs: Object.fromEntries(
      invalidInputs.map(({field, text}) => [field, text]),
    ),
  };
}

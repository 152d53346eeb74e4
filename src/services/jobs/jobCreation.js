import {selectRecord} from '../../database/records';
import {insertRows, selectRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {DISINFECTION_STAGES, WATER_POINTS} from '../../domain/enums';
import {createUuid} from '../createUuid';

export async function requireRecord(transaction, type, id) {
  const record = await selectRecord(transaction, type, id);
  if (!record) {
    throw new AppError('not_found', {type, id});
  }
  return record;
}

async function insertCrew(transaction, jobId, {supervisorId, workerIds}) {
  const members = [];
  for (const workerId of new Set([supervisorId, ...workerIds])) {
    const {name, certificateNo} = await requireRecord(
      transaction,
      'worker',
      workerId,
    );
    const role = workerId === supervisorId ? 'supervisor' : 'worker';
    members.push({
      id: createUuid(),
      jobId,
      workerId,
      role,
      name,
      certificateNo,
    });
  }
  await insertRows(transaction, 'crew_members', members);
}

/** Inserts a draft with its crew, two blank disinfections and three blank readings. */
export async function insertDraftJob(
  transaction,
  {tank, workDate, crew, timestamp},
) {
  const jobId = createUuid();
  const notApplicableRows = await selectRows(
    transaction,
    'not_applicable_points',
    {propertyId: tank.propertyId},
  );
  await insertRows(transaction, 'jobs', [
    {
      id: jobId,
      tankId: tank.id,
      status: 'draft',
      workDate,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
  await insertCrew(transaction, jobId, crew);
  await insertRows(
    transaction,
    'chemical_uses',
    DISINFECTION_STAGES.map(stage => ({id: createUuid(), jobId, stage})),
  );
  await insertRows(
    transaction,
    'water_readings',
    WATER_POINTS.map(point => ({
      id: createUuid(),
      jobId,
      point,
      isNotApplicable: notApplicableRows.some(row => row.point === point),
      chlorineType: 'free',
    })),
  );
  return jobId;
}

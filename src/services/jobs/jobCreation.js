import {selectLastChlorineType} from '../../database/jobHistory';
import {selectRecord} from '../../database/records';
import {insertRows, selectRows, updateRows} from '../../database/rows';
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

/** Adds a worker to the crew, with copies that outlive the register record. */
export async function insertCrewMember(transaction, {jobId, workerId, role}) {
  const {name, certificateNo} = await requireRecord(
    transaction,
    'worker',
    workerId,
  );
  await insertRows(transaction, 'crew_members', [
    {id: createUuid(), jobId, workerId, role, name, certificateNo},
  ]);
}

/** Sets the chemical of a use, with copies that outlive the register record. */
export async function assignChemical(transaction, {jobId, useId, chemicalId}) {
  const {name, lot, expiresOn} = await requireRecord(
    transaction,
    'chemical',
    chemicalId,
  );
  await updateRows(
    transaction,
    'chemical_uses',
    {id: useId, jobId},
    {
      chemicalId,
      chemicalName: name,
      chemicalLot: lot,
      chemicalExpiresOn: expiresOn,
    },
  );
}

async function insertDisinfections(transaction, jobId, chemicalIds) {
  for (const stage of DISINFECTION_STAGES) {
    const useId = createUuid();
    const chemicalId = chemicalIds[stage];
    await insertRows(transaction, 'chemical_uses', [{id: useId, jobId, stage}]);
    if (chemicalId) {
      await assignChemical(transaction, {jobId, useId, chemicalId});
    }
  }
}

async function insertBlankReadings(transaction, jobId, propertyId) {
  const notApplicableRows = await selectRows(
    transaction,
    'not_applicable_points',
    {propertyId},
  );
  for (const point of WATER_POINTS) {
    const lastType = await selectLastChlorineType(
      transaction,
      propertyId,
      point,
    );
    await insertRows(transaction, 'water_readings', [
      {
        id: createUuid(),
        jobId,
        point,
        isNotApplicable: notApplicableRows.some(row => row.point === point),
        chlorineType: lastType ?? 'free',
      },
    ]);
  }
}

/** Inserts a draft with its crew, two blank disinfections and three blank readings. */
export async function insertDraftJob(
  transaction,
  {tank, workDate, supervisorId, workerIds, chemicalIds, timestamp},
) {
  const jobId = createUuid();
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
  for (const workerId of new Set([supervisorId, ...workerIds])) {
    const role = workerId === supervisorId ? 'supervisor' : 'worker';
    await insertCrewMember(transaction, {jobId, workerId, role});
  }
  await insertDisinfections(transaction, jobId, chemicalIds);
  await insertBlankReadings(transaction, jobId, tank.propertyId);
  return jobId;
}

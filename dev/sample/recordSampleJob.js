import {parseDate, toTimestamp} from '../../src/domain/dates';
import {SAFETY_ITEMS, STEPS} from '../../src/domain/enums';

const MINUTE_MS = 60 * 1000;
const START_MINUTE = 8 * 60 + 45;
const MINUTES_PER_STEP = 19;
const JOB_MINUTES = 215;

const DISINFECTIONS = {
  first_disinfection: {concentrationMgL: 100, standingMin: 32},
  finishing_disinfection: {concentrationMgL: 50, standingMin: 30},
};
const NORMAL_READING = {
  colour: 1,
  turbidity: 0.1,
  odour: 'normal',
  taste: 'normal',
};
const CHLORINE_MG_L = {receiving: 0.4, elevated: 0.3, tap_end: 0.2};

/**
 * Records a job through the services with the fake clock on `workDate`, then
 * restores the clock. `editJob(jobId)` runs before completion. Resolves the job's id.
 */
export async function recordSampleJob(services, adapters, options) {
  const {
    tankId,
    workDate,
    supervisorId,
    workerIds = [],
    chemicalId,
    steps = STEPS,
    points = Object.keys(CHLORINE_MG_L),
    notes,
    defects = [],
    editJob,
    isCompleted = true,
  } = options;
  const {clock, camera} = adapters;
  const {jobs, jobEntries, stepPhotos} = services;
  const initialNow = clock.getNow();
  const usualStartMs = parseDate(workDate).getTime() + START_MINUTE * MINUTE_MS;
  // An open job that started later than now could not be completed.
  const startMs = isCompleted
    ? usualStartMs
    : Math.min(usualStartMs, initialNow.getTime());
  const setElapsedMinutes = minutes =>
    clock.setNow(new Date(startMs + minutes * MINUTE_MS));

  setElapsedMinutes(0);
  const [jobId] = await jobs.createJobs({
    tankIds: [tankId],
    workDate,
    supervisorId,
    workerIds,
  });
  for (const item of SAFETY_ITEMS) {
    await jobEntries.setSafetyItem({jobId, item, isChecked: true});
  }
  await jobEntries.addOxygenReading({jobId, oxygenPct: 20.9});

  for (const step of steps) {
    setElapsedMinutes(5 + STEPS.indexOf(step) * MINUTES_PER_STEP);
    const sourcePath = await camera.capturePhoto({subject: step});
    await stepPhotos.addStepPhoto({
      jobId,
      step,
      sourcePath,
      takenAt: toTimestamp(clock.getNow()),
    });
  }
  for (const {id: useId, stage} of (await jobs.getJob(jobId)).chemicalUses) {
    await jobEntries.setChemical({jobId, useId, chemicalId});
    await jobEntries.updateChemicalUse({
      jobId,
      useId,
      changes: DISINFECTIONS[stage],
    });
  }
  for (const point of points) {
    await jobEntries.updateWaterReading({
      jobId,
      point,
      changes: {chlorineMgL: CHLORINE_MG_L[point], ...NORMAL_READING},
    });
  }
  if (notes) {
    await jobEntries.updateNotes({jobId, changes: notes});
  }
  for (const fields of defects) {
    await jobEntries.addDefect({jobId, fields});
  }
  await editJob?.(jobId);
  if (isCompleted) {
    setElapsedMinutes(JOB_MINUTES);
    await jobs.completeJob(jobId);
  }
  clock.setNow(initialNow);
  return jobId;
}

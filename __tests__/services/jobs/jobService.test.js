import {TODAY} from '../../support/device';
import {openDraftJob} from '../../support/jobs';

async function openCompletedJob(options) {
  const context = await openDraftJob(options);
  const {jobs, jobEntries, jobId, chemicalId, getJob} = context;
  const [use] = (await getJob()).chemicalUses;
  await jobEntries.setChemical({jobId, useId: use.id, chemicalId});
  await jobs.completeJob(jobId);
  return context;
}

async function getLatestCleaning({registers, tankId}) {
  return (await registers.listTanks({id: tankId}))[0].latestCleanedOn;
}

describe('completion', () => {
  test('register edits leave a completed job unchanged', async () => {
    const context = await openCompletedJob();
    const {registers, firm, getJob} = context;
    const expected = await getJob();

    for (const type of ['client', 'property', 'tank', 'chemical']) {
      await registers.updateRecord(type, context[`${type}Id`], {name: 'New'});
    }
    await registers.updateRecord('worker', context.supervisorId, {name: 'New'});
    await registers.updateRecord('property', context.propertyId, {
      contaminationRisk: true,
    });
    await registers.setArchived('tank', context.tankId, true);
    await firm.saveFirm({name: 'New'});

    expect(await getJob()).toEqual(expected);
  });

  test('a completed job keeps the names of deleted workers and chemicals', async () => {
    const {registers, supervisorId, chemicalId, getJob} =
      await openCompletedJob();

    await registers.deleteRecord('worker', supervisorId);
    await registers.deleteRecord('chemical', chemicalId);

    const job = await getJob();
    expect(job.supervisor.name).toBe('Suzuki');
    expect(job.chemicalUses[0]).toMatchObject({
      chemicalName: 'Sodium hypochlorite',
      chemicalLot: '2611',
    });
  });

  test('a completed job refuses an entry', async () => {
    const {jobEntries, jobId} = await openCompletedJob();

    await expect(
      jobEntries.setSafetyItem({jobId, item: 'ladder', isChecked: true}),
    ).rejects.toMatchObject({code: 'job_completed'});
  });

  test('a job dated in the future cannot be completed', async () => {
    const {jobs, jobId} = await openDraftJob({workDate: '2027-01-11'});

    await expect(jobs.completeJob(jobId)).rejects.toMatchObject({
      code: 'job_in_future',
    });
  });

  test('a job dated today ends now', async () => {
    const {getJob} = await openCompletedJob();

    expect((await getJob()).endAt).toMatch(`${TODAY}T10:0`);
  });

  test('a past job gets no invented times', async () => {
    const {getJob} = await openCompletedJob({workDate: '2024-05-10'});

    expect(await getJob()).toMatchObject({startAt: null, endAt: null});
  });

  test('now is refused as the end of a job that starts later', async () => {
    const {jobs, jobDetails, jobId} = await openDraftJob();
    await jobDetails.updateTimes({
      jobId,
      changes: {startAt: `${TODAY}T15:00:00`},
    });

    await expect(jobs.completeJob(jobId)).rejects.toMatchObject({
      code: 'end_before_start',
    });
  });
});

describe('report numbers', () => {
  test('each year of work dates has its own sequence', async () => {
    const {jobs, addJob, getJob} = await openCompletedJob();
    const numbers = [];

    for (const workDate of ['2026-12-31', TODAY]) {
      const jobId = await addJob({workDate});
      await jobs.completeJob(jobId);
      numbers.push((await getJob(jobId)).reportNumber);
    }

    expect(numbers).toEqual(['2026-0001', '2027-0002']);
  });

  test('the number of a deleted job is not reused', async () => {
    const {jobs, jobId, addJob, getJob} = await openCompletedJob();
    await jobs.deleteJob(jobId);
    const nextJobId = await addJob();

    await jobs.completeJob(nextJobId);

    expect((await getJob(nextJobId)).reportNumber).toBe('2027-0002');
  });
});

describe('correction', () => {
  test('completing again keeps the number and raises the revision', async () => {
    const {jobs, jobDetails, jobId, getJob} = await openCompletedJob();
    await jobs.reopenJob(jobId);
    await jobDetails.setWorkDate({jobId, workDate: '2026-12-30'});

    await jobs.completeJob(jobId);

    expect(await getJob()).toMatchObject({
      reportNumber: '2027-0001',
      revision: 2,
      nextDueOn: '2027-12-29',
    });
  });

  test('the name of a worker deleted meanwhile is kept', async () => {
    const {jobs, registers, jobId, workerIds, getJob} =
      await openCompletedJob();
    await registers.deleteRecord('worker', workerIds[0]);

    await jobs.reopenJob(jobId);
    await jobs.completeJob(jobId);

    expect((await getJob()).workers).toMatchObject([{name: 'Sato'}]);
  });

  test('the job counts for the due date, from its corrected work date', async () => {
    const context = await openCompletedJob();
    const {jobs, jobDetails, jobId} = context;

    await jobs.reopenJob(jobId);
    await jobDetails.setWorkDate({jobId, workDate: '2027-01-08'});

    expect(await getLatestCleaning(context)).toBe('2027-01-08');
  });

  test('the work date cannot move into the future', async () => {
    const {jobs, jobDetails, jobId} = await openCompletedJob();
    await jobs.reopenJob(jobId);

    await expect(
      jobDetails.setWorkDate({jobId, workDate: '2027-01-11'}),
    ).rejects.toMatchObject({code: 'correction_in_future'});
  });
});

test('deleting a job recomputes the last cleaning', async () => {
  const context = await openCompletedJob({tank: {lastCleanedOn: '2026-02-01'}});

  await context.jobs.deleteJob(context.jobId);

  expect(await getLatestCleaning(context)).toBe('2026-02-01');
});

test('pages hold each job once, newest first, also within one date', async () => {
  const {jobs, jobId, addJob} = await openDraftJob();
  const olderId = await addJob({workDate: '2026-01-10'});
  const secondId = await addJob();
  const thirdId = await addJob();

  const firstPage = await jobs.listJobs({}, {limit: 2});
  const secondPage = await jobs.listJobs(
    {afterJobId: firstPage[1].id},
    {limit: 2},
  );

  expect([...firstPage, ...secondPage].map(({id}) => id)).toEqual([
    thirdId,
    secondId,
    jobId,
    olderId,
  ]);
});

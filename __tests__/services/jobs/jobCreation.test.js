import {TODAY} from '../../support/device';
import {openDraftJob} from '../../support/jobs';

describe('start from last time', () => {
  async function openFirmWithHistory() {
    const context = await openDraftJob({workDate: '2026-01-15'});
    const {jobs, jobEntries, registers, jobId, chemicalId, getJob} = context;
    const [use] = (await getJob()).chemicalUses;
    const otherLotId = await registers.createRecord('chemical', {
      name: 'Other lot',
      kind: 'disinfectant',
      expiresOn: '2030-01-01',
    });
    await jobEntries.setChemical({jobId, useId: use.id, chemicalId});
    await jobEntries.updateWaterReading({
      jobId,
      point: 'tap_end',
      changes: {chlorineType: 'combined', chlorineMgL: 2},
    });
    await jobEntries.addDefect({
      jobId,
      fields: {description: 'Vent screen torn', severity: 'repair'},
    });
    await jobs.completeJob(jobId);
    const getFields = async (tankId = context.tankId) =>
      (await jobs.getJobProposal(tankId)).fields;
    return {...context, otherLotId, getFields};
  }

  test('the last crew and lot are proposed', async () => {
    const {supervisorId, workerIds, chemicalId, getFields} =
      await openFirmWithHistory();

    expect(await getFields()).toEqual({
      supervisorId,
      workerIds,
      chemicalIds: {
        first_disinfection: chemicalId,
        finishing_disinfection: null,
      },
    });
  });

  test('a tank without jobs gets the last crew of the firm', async () => {
    const {workerIds, addTank, getFields} = await openFirmWithHistory();

    expect(await getFields(await addTank({kind: 'elevated'}))).toMatchObject({
      workerIds,
    });
  });

  test('an archived worker is not proposed', async () => {
    const {registers, workerIds, getFields} = await openFirmWithHistory();

    await registers.setArchived('worker', workerIds[0], true);

    expect((await getFields()).workerIds).toEqual([]);
  });

  test('an expired lot gives way to the only usable one', async () => {
    const {registers, chemicalId, otherLotId, getFields} =
      await openFirmWithHistory();

    await registers.updateRecord('chemical', chemicalId, {
      expiresOn: '2027-01-09',
    });

    expect((await getFields()).chemicalIds.first_disinfection).toBe(otherLotId);
  });

  test('a new job takes identities, and no reading, tick or duration', async () => {
    const {addJob, getJob, getFields} = await openFirmWithHistory();

    const job = await getJob(await addJob(await getFields()));

    expect(job).toMatchObject({
      status: 'draft',
      checkedSafetyItems: [],
      oxygenReadings: [],
      defects: [],
    });
    expect(job.chemicalUses[0]).toMatchObject({
      chemicalLot: '2611',
      concentrationMgL: null,
      standingMin: null,
    });
    expect(job.waterReadings[2]).toMatchObject({
      chlorineType: 'combined',
      chlorineMgL: null,
    });
  });

  test('the last defects come with their work date', async () => {
    const {jobs, tankId} = await openFirmWithHistory();

    expect(await jobs.listLastDefects({tankId})).toMatchObject([
      {description: 'Vent screen torn', workDate: '2026-01-15'},
    ]);
  });

  test('a job under correction is not its own last time', async () => {
    const {jobs, jobId, tankId} = await openFirmWithHistory();

    await jobs.reopenJob(jobId);

    expect(await jobs.listLastDefects({tankId, jobId})).toEqual([]);
  });
});

describe('site visit', () => {
  test('jobs are created and listed with receiving tanks first', async () => {
    const {jobs, tankId, supervisorId, addTank} = await openDraftJob({
      workDate: '2026-01-15',
    });
    const elevatedId = await addTank({kind: 'elevated'});
    const secondId = await addTank({kind: 'receiving'});

    const jobIds = await jobs.createJobs({
      tankIds: [elevatedId, tankId, secondId],
      workDate: TODAY,
      supervisorId,
    });

    const visitJobs = await jobs.listVisitJobs(jobIds[2]);
    expect(visitJobs.map(job => job.id)).toEqual(jobIds);
    expect(visitJobs.map(job => job.tankId)).toEqual([
      tankId,
      secondId,
      elevatedId,
    ]);
  });

  test('only the recorded readings of the other jobs are offered for reuse', async () => {
    const {jobs, jobEntries, jobId, addJob, addTank} = await openDraftJob();
    const otherJobId = await addJob({
      tankIds: [await addTank({kind: 'elevated'})],
    });
    const changes = {chlorineMgL: 0.4};

    await jobEntries.updateWaterReading({jobId, point: 'tap_end', changes});

    expect(await jobs.listVisitReadings(otherJobId)).toMatchObject([
      {point: 'tap_end', ...changes},
    ]);
    expect(await jobs.listVisitReadings(jobId)).toEqual([]);
  });
});

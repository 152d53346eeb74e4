import {TODAY} from '../../support/device';
import {openDraftJob} from '../../support/jobs';

test('the first entry starts a draft', async () => {
  const {jobEntries, jobId, getJob} = await openDraftJob();

  await jobEntries.setSafetyItem({jobId, item: 'ladder', isChecked: true});

  expect(await getJob()).toMatchObject({
    status: 'in_progress',
    startAt: expect.stringContaining(`${TODAY}T10:0`),
  });
});

test('a read includes an entry that was made while it ran', async () => {
  const {jobEntries, jobId, getJob} = await openDraftJob();

  const [job] = await Promise.all([
    getJob(),
    jobEntries.setSafetyItem({jobId, item: 'ladder', isChecked: true}),
  ]);

  expect(job.checkedSafetyItems).toEqual(['ladder']);
});

test('a valid value replaces the invalid text of its field only', async () => {
  const {jobEntries, jobId, getJob} = await openDraftJob();
  await jobEntries.setInvalidInput({
    jobId,
    inputKey: 'tap_end.colour',
    text: 'a',
  });
  await jobEntries.setInvalidInput({
    jobId,
    inputKey: 'tap_end.turbidity',
    text: 'b',
  });

  await jobEntries.updateWaterReading({
    jobId,
    point: 'tap_end',
    changes: {colour: 1},
  });

  expect((await getJob()).invalidInputs).toEqual({'tap_end.turbidity': 'b'});
});

test('removing another use also removes its invalid text', async () => {
  const {jobEntries, jobId, chemicalId, getJob} = await openDraftJob();
  const useId = await jobEntries.addOtherUse({jobId, chemicalId});
  await jobEntries.setInvalidInput({
    jobId,
    inputKey: `${useId}.standingMin`,
    text: 'a',
  });

  await jobEntries.removeOtherUse({jobId, useId});

  const job = await getJob();
  expect(job.chemicalUses).toHaveLength(2);
  expect(job.invalidInputs).toEqual({});
});

describe('oxygen', () => {
  const readingId = 'reading';

  test('a reading ticks its own item only', async () => {
    const {jobEntries, jobId, getJob} = await openDraftJob();

    await jobEntries.addOxygenReading({jobId, oxygenPct: 20.9});

    expect((await getJob()).checkedSafetyItems).toEqual(['oxygen']);
  });

  test('a low reading cannot be removed', async () => {
    const {jobEntries, jobId} = await openDraftJob();
    await jobEntries.addOxygenReading({jobId, readingId, oxygenPct: 17.4});

    await expect(
      jobEntries.removeOxygenReading({jobId, readingId}),
    ).rejects.toMatchObject({code: 'low_oxygen_kept'});
  });

  test('removing the only reading unticks its item', async () => {
    const {jobEntries, jobId, getJob} = await openDraftJob();
    await jobEntries.addOxygenReading({jobId, readingId, oxygenPct: 20.9});

    await jobEntries.removeOxygenReading({jobId, readingId});

    expect(await getJob()).toMatchObject({
      oxygenReadings: [],
      checkedSafetyItems: [],
    });
  });
});

describe('the property', () => {
  const listNotApplicable = job =>
    job.waterReadings
      .filter(reading => reading.isNotApplicable)
      .map(({point}) => point);
  const entry = {point: 'elevated', isNotApplicable: true};

  test('a point is never inferred to be not applicable', async () => {
    const {getJob} = await openDraftJob();

    expect(listNotApplicable(await getJob())).toEqual([]);
  });

  test('the next job remembers a point that is not applicable', async () => {
    const {jobEntries, jobId, addJob, getJob} = await openDraftJob();

    await jobEntries.setNotApplicable({jobId, ...entry});

    expect(listNotApplicable(await getJob(await addJob()))).toEqual([
      'elevated',
    ]);
  });

  test('not applicable never hides the reading of another job', async () => {
    const {jobEntries, jobId, addJob, getJob} = await openDraftJob();
    const otherJobId = await addJob();
    await jobEntries.updateWaterReading({
      jobId: otherJobId,
      point: 'elevated',
      changes: {colour: 0},
    });

    await jobEntries.setNotApplicable({jobId, ...entry});

    expect(listNotApplicable(await getJob(otherJobId))).toEqual([]);
  });

  test('every open job follows the risk flag', async () => {
    const {jobEntries, jobId, addJob, getJob} = await openDraftJob();
    const otherJobId = await addJob();

    await jobEntries.setContaminationRisk({jobId, contaminationRisk: true});

    expect((await getJob(otherJobId)).property.contaminationRisk).toBe(true);
  });
});

describe('details', () => {
  const times = {
    startAt: `${TODAY}T22:00:00+09:00`,
    endAt: '2027-01-11T02:00:00+09:00',
  };

  test('the end cannot precede the start', async () => {
    const {jobDetails, jobId} = await openDraftJob();
    const changes = {...times, endAt: `${TODAY}T21:59:00+09:00`};

    await expect(
      jobDetails.updateTimes({jobId, changes}),
    ).rejects.toMatchObject({code: 'end_before_start'});
  });

  test('the times move with the work date', async () => {
    const {jobDetails, jobId, getJob} = await openDraftJob();
    await jobDetails.updateTimes({jobId, changes: times});

    await jobDetails.setWorkDate({jobId, workDate: '2026-12-31'});

    expect(await getJob()).toMatchObject({
      startAt: '2026-12-31T22:00:00+09:00',
      endAt: '2027-01-01T02:00:00+09:00',
    });
  });

  test('a worker who becomes the supervisor is listed once', async () => {
    const {jobDetails, jobId, workerIds, getJob} = await openDraftJob();

    await jobDetails.setSupervisor({jobId, workerId: workerIds[0]});

    expect(await getJob()).toMatchObject({
      supervisor: {name: 'Sato'},
      workers: [],
    });
  });
});

import {TODAY, openServices} from '../../support/device';
import {createDraftJob, createSite} from '../../support/records';
import {createExpiringChemical} from '../../support/reminders';

let services;
let createRecord;

beforeEach(async () => {
  ({services} = await openServices());
  ({createRecord} = services.registers);
});

async function listDeadlines(deadlineType) {
  const deadlines = await services.deadlines.listDeadlines(TODAY);
  return deadlines.filter(deadline => deadline.deadlineType === deadlineType);
}

const listDueDates = async deadlineType =>
  (await listDeadlines(deadlineType)).map(deadline => deadline.dueOn);

async function createCompletedJob(lastCleanedOn) {
  const {jobId} = await createDraftJob(services, {
    workDate: '2026-05-10',
    tank: {lastCleanedOn},
  });
  await services.jobs.completeJob(jobId);
  return jobId;
}

test.each([
  ['2026-03-01', '2027-05-09'],
  ['2026-08-01', '2027-07-31'],
])(
  'a tank counts from the later of its job of 2026-05-10 and an entered %s',
  async (lastCleanedOn, expected) => {
    await createCompletedJob(lastCleanedOn);

    expect(await listDueDates('cleaning')).toEqual([expected]);
  },
);

test('an open job does not move the due date', async () => {
  await createDraftJob(services, {tank: {lastCleanedOn: '2026-03-01'}});

  expect(await listDueDates('cleaning')).toEqual(['2027-02-28']);
});

test('a job under correction still counts', async () => {
  await services.jobs.reopenJob(await createCompletedJob(null));

  expect(await listDueDates('cleaning')).toEqual(['2027-05-09']);
});

test('deleting a job recomputes the due date', async () => {
  await services.jobs.deleteJob(await createCompletedJob('2026-03-01'));

  expect(await listDueDates('cleaning')).toEqual(['2027-02-28']);
});

test('records without a date to count from are unset', async () => {
  await createSite(services);
  await createRecord('equipment', {name: 'Fan', cycleDays: 365});
  await createRecord('worker', {name: 'Suzuki', role: 'supervisor'});

  const deadlines = await services.deadlines.listDeadlines(TODAY);

  expect(
    deadlines
      .filter(deadline => deadline.urgency === 'unset')
      .map(deadline => deadline.deadlineType),
  ).toEqual(['cleaning', 'certificate', 'equipment']);
});

test('a worker without dates has only a training deadline', async () => {
  await createRecord('worker', {name: 'Sato', role: 'worker'});

  expect(await services.deadlines.listDeadlines(TODAY)).toMatchObject([
    {deadlineType: 'training'},
  ]);
});

test('a worker who is short of training is overdue, with the minutes held', async () => {
  const workerId = await createRecord('worker', {name: 'Sato', role: 'worker'});
  await createRecord('training', {workerId, date: '2026-11-01', hours: 4.5});

  expect(await listDeadlines('training')).toMatchObject([
    {urgency: 'overdue', dueOn: null, trainingMinutes: 270},
  ]);
});

test('a stool test date gives a deadline six months on', async () => {
  await createRecord('worker', {
    name: 'Sato',
    role: 'worker',
    lastStoolTestOn: '2026-09-15',
  });

  expect(await listDueDates('stool_test')).toEqual(['2027-03-15']);
});

test('equipment counts from its latest inspection', async () => {
  const equipmentId = await createRecord('equipment', {
    name: 'Fan',
    cycleDays: 30,
    lastInspectedOn: '2026-10-01',
  });
  for (const date of ['2027-01-05', '2026-12-01']) {
    await createRecord('inspection', {equipmentId, date, result: 'No faults'});
  }

  expect(await listDueDates('equipment')).toEqual(['2027-02-04']);
});

test('a renewal supersedes the earlier registration', async () => {
  for (const [registeredOn, expiresOn] of [
    ['2026-12-01', '2032-11-30'],
    ['2020-12-01', '2026-12-01'],
  ]) {
    await createRecord('registration', {number: '1', registeredOn, expiresOn});
  }

  expect(await listDueDates('registration')).toEqual(['2032-11-30']);
});

test.each(['client', 'property', 'tank'])(
  'archiving the %s removes the tank’s deadline',
  async type => {
    const site = await createSite(services);

    await services.registers.setArchived(type, site[`${type}Id`], true);

    expect(await listDeadlines('cleaning')).toEqual([]);
  },
);

test.each([
  ['worker', {role: 'supervisor'}],
  ['equipment', {cycleDays: 30}],
  ['chemical', {kind: 'reagent', expiresOn: TODAY}],
])('an archived %s has no deadline', async (type, fields) => {
  const id = await createRecord(type, {name: 'Old', ...fields});

  await services.registers.setArchived(type, id, true);

  expect(await services.deadlines.listDeadlines(TODAY)).toEqual([]);
});

test('deadlines are sorted by urgency, then by due date', async () => {
  await createSite(services);
  await createRecord('worker', {name: 'Sato', role: 'worker'});
  for (const dayCount of [31, 30, -1, 0, -400]) {
    await createExpiringChemical(services, dayCount);
  }

  const deadlines = await services.deadlines.listDeadlines(TODAY);

  expect(deadlines.map(({urgency, dueOn}) => [urgency, dueOn])).toEqual([
    ['overdue', '2025-12-06'],
    ['overdue', '2027-01-09'],
    ['overdue', null],
    ['soon', '2027-01-10'],
    ['soon', '2027-02-09'],
    ['later', '2027-02-10'],
    ['unset', null],
  ]);
});

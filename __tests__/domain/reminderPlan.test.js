import fc from 'fast-check';
import {countDays, shiftDays, toDate} from '../../src/domain/dates';
import {DEADLINE_TYPES} from '../../src/domain/deadlines';
import {planReminders} from '../../src/domain/reminderPlan';
import {DEFAULT_OFFSETS} from '../../src/domain/reminderStages';
import {TODAY} from '../support/device';
import {listFireTimes} from '../support/reminders';

function createDeadline(deadlineType, dayCount, index = 0) {
  const id = `${deadlineType}:${index}`;
  return {id, deadlineType, dueOn: shiftDays(TODAY, dayCount)};
}

function createPlan(deadlines, time = `${TODAY}T08:00`, previousDigests = []) {
  return planReminders({
    deadlines,
    offsetsByType: DEFAULT_OFFSETS,
    previousDigests,
    now: new Date(time),
  });
}

/** Returns, for each planned stage, its day and by how many days it fires early. */
function listStages(digests) {
  return digests.flatMap(({timestamp, stageKeys}) =>
    stageKeys.map(key => {
      const [, dueOn, offset] = key.split('/');
      const date = shiftDays(dueOn, -Number(offset));
      return {key, date, earlyDayCount: countDays(toDate(timestamp), date)};
    }),
  );
}

const THOUSAND_TANKS = Array.from({length: 1000}, (_, index) =>
  createDeadline('cleaning', index % 365, index),
);

test.each([
  ['cleaning', [60, 30, 7]],
  ['registration', [90, 30, 7]],
  ['training', [60, 30]],
  ['certificate', [60, 30]],
  ['stool_test', [30, 7]],
  ['equipment', [30, 7]],
  ['chemical', [30, 7]],
])('%s reminds at 09:00, %j days before', (deadlineType, offsets) => {
  const digests = createPlan([createDeadline(deadlineType, 100)]);

  expect(listFireTimes(digests)).toEqual(
    offsets.map(offset => `${shiftDays(TODAY, 100 - offset)}T09:00`),
  );
});

test('a deadline without a date gets no reminder', () => {
  const deadline = {...createDeadline('cleaning', 0), dueOn: null};

  expect(createPlan([deadline])).toEqual([]);
});

test('stages before today are skipped', () => {
  const digests = createPlan([createDeadline('cleaning', 29)]);

  expect(listFireTimes(digests)).toEqual(['2027-02-01T09:00']);
});

test('the stages of one day share a digest whose id is that day', () => {
  const deadlines = [
    createDeadline('chemical', 10),
    createDeadline('cleaning', 10),
  ];

  expect(createPlan(deadlines)).toMatchObject([
    {id: 'reminder-2027-01-13', deadlines},
  ]);
});

describe('a stage that falls today', () => {
  const deadlines = [createDeadline('chemical', 7)];

  test.each([
    ['08:00:00', '09:00:00'],
    ['08:59:30', '09:00:30'],
    ['15:20:00', '15:21:00'],
  ])('planned at %s fires at %s', (time, expected) => {
    const [digest] = createPlan(deadlines, `${TODAY}T${time}`);

    expect(new Date(digest.timestamp)).toEqual(
      new Date(`${TODAY}T${expected}`),
    );
  });

  test('is not postponed by another plan', () => {
    const digests = createPlan(deadlines, `${TODAY}T15:20:00`);

    expect(createPlan(deadlines, `${TODAY}T15:20:40`, digests)).toEqual(
      digests,
    );
  });

  test('fires once', () => {
    const digests = createPlan(deadlines);

    expect(createPlan(deadlines, `${TODAY}T09:05`, digests)).toEqual([]);
  });

  test('and is added after the day’s digest fires alone, under a new id', () => {
    const added = createDeadline('equipment', 7);

    expect(
      createPlan(
        [...deadlines, added],
        `${TODAY}T11:00`,
        createPlan(deadlines),
      ),
    ).toMatchObject([{id: 'reminder-2027-01-10-2', deadlines: [added]}]);
  });
});

test('48 reminder days all stay exact', () => {
  const deadlines = Array.from({length: 24}, (_, index) =>
    createDeadline('chemical', 30 + 2 * index, index),
  );

  expect(createPlan(deadlines)).toHaveLength(48);
});

describe('with 1,000 tanks', () => {
  const registration = createDeadline('registration', 333);
  const digests = createPlan([...THOUSAND_TANKS, registration]);
  const stages = listStages(digests);

  test('at most 48 digests are planned', () => {
    expect(digests.length).toBeLessThanOrEqual(48);
  });

  test('every stage of the coming year is planned once', () => {
    const expectedCount = THOUSAND_TANKS.flatMap(({dueOn}) =>
      [60, 30, 7].filter(offset => countDays(TODAY, dueOn) >= offset),
    ).length;

    expect(stages).toHaveLength(expectedCount + 3);
    expect(new Set(stages.map(stage => stage.key)).size).toBe(stages.length);
  });

  test('the next 21 reminder days and the registration stay exact', () => {
    const exactStages = stages.filter(
      ({key, date}) =>
        countDays(TODAY, date) < 21 || key.startsWith('registration'),
    );

    expect(new Set(exactStages.map(stage => stage.earlyDayCount))).toEqual(
      new Set([0]),
    );
  });

  test.each([
    [80, 6],
    [365, 27],
  ])('stages within %i days fire up to %i days early', (dayCount, expected) => {
    const earlyDayCounts = stages
      .filter(({date}) => countDays(TODAY, date) <= dayCount)
      .map(stage => stage.earlyDayCount);

    expect(Math.max(...earlyDayCounts)).toBe(expected);
  });

  test('a merged stage that has fired is not planned again when it becomes exact', () => {
    const mergedDigest = digests[25];
    const time = `${shiftDays(toDate(mergedDigest.timestamp), 1)}T08:00`;

    const keys = createPlan(THOUSAND_TANKS, time, digests).flatMap(
      digest => digest.stageKeys,
    );

    expect(mergedDigest.lastDate > time.slice(0, 10)).toBe(true);
    expect(keys.filter(key => mergedDigest.stageKeys.includes(key))).toEqual(
      [],
    );
  });
});

test('any deadlines fit 48 digests that are never late and cover 300 days', () => {
  const deadlinesArbitrary = fc
    .array(
      fc.tuple(
        fc.constantFrom(...DEADLINE_TYPES.filter(t => t !== 'registration')),
        fc.integer({min: -30, max: 2200}),
      ),
      {maxLength: 300, size: 'max'},
    )
    .map(entries =>
      entries.map(([type, dayCount], index) =>
        createDeadline(type, dayCount, index),
      ),
    );
  const isInFirst300Days = dayCount => dayCount >= 0 && dayCount <= 300;

  fc.assert(
    fc.property(deadlinesArbitrary, deadlines => {
      const digests = createPlan(deadlines);
      const stages = listStages(digests);
      const expectedDayCounts = deadlines.flatMap(({deadlineType, dueOn}) =>
        DEFAULT_OFFSETS[deadlineType].map(
          offset => countDays(TODAY, dueOn) - offset,
        ),
      );
      const dayCounts = stages.map(({date}) => countDays(TODAY, date));

      expect(digests.length).toBeLessThanOrEqual(48);
      expect(stages.filter(stage => stage.earlyDayCount < 0)).toEqual([]);
      expect(dayCounts.filter(isInFirst300Days).sort()).toEqual(
        expectedDayCounts.filter(isInFirst300Days).sort(),
      );
    }),
    {seed: 48, numRuns: 40},
  );
});

import {execFileSync} from 'node:child_process';
import {countDays, isValidDate, shiftMonths} from '../../src/domain/dates';
import {
  calculateInspectionDueDate,
  calculateNextDueDate,
  calculateRegistrationExpiry,
  calculateStoolTestDueDate,
  getUrgency,
} from '../../src/domain/dueDates';

test.each([
  ['2024-05-10', '2025-05-09'],
  ['2023-03-01', '2024-02-29'],
  ['2024-02-29', '2025-02-27'],
  ['2025-01-01', '2025-12-31'],
])('a cleaning on %s is next due on %s', (workDate, expected) => {
  expect(calculateNextDueDate(workDate)).toBe(expected);
});

test.each([
  ['2017-01-10', 'overdue'],
  ['2027-01-09', 'overdue'],
  ['2027-01-10', 'soon'],
  ['2027-02-09', 'soon'],
  ['2027-02-10', 'later'],
  [null, 'unset'],
])('on 2027-01-10 a due date of %s is %s', (dueOn, expected) => {
  expect(getUrgency(dueOn, '2027-01-10')).toBe(expected);
});

test.each([
  ['2021-04-01', '2027-04-01'],
  ['2024-02-29', '2030-02-28'],
])('a registration of %s expires on %s', (registeredOn, expected) => {
  expect(calculateRegistrationExpiry(registeredOn)).toBe(expected);
});

test('an inspection is due one cycle after the last', () => {
  expect(calculateInspectionDueDate('2026-12-20', 30)).toBe('2027-01-19');
});

test('a stool test is due six months after the last', () => {
  expect(calculateStoolTestDueDate('2026-08-31')).toBe('2027-02-28');
});

test('a shift into a shorter month ends on its last day', () => {
  expect(shiftMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test('the day count is negative for an earlier end date', () => {
  expect(countDays('2027-01-10', '2027-01-04')).toBe(-6);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '2027-01-10T00:00', ''])(
  '"%s" is not a valid date',
  text => {
    expect(isValidDate(text)).toBe(false);
  },
);

// A process reads its time zone once, so each zone needs its own process.
// Los Angeles changes to summer time on 2027-03-14.
const TIME_ZONE_SCRIPT = `
  const dates = require('./src/domain/dates');
  const {calculateNextDueDate} = require('./src/domain/dueDates');
  const {planReminders} = require('./src/domain/reminderPlan');
  const {calculateTrainingDueDate} = require('./src/domain/training');
  const digests = planReminders({
    deadlines: [{id: 'a', deadlineType: 'chemical', dueOn: '2027-03-21'}],
    offsetsByType: {chemical: [30, 7]},
    previousDigests: [],
    now: new Date(2027, 0, 10, 0, 30),
  });
  console.log(JSON.stringify({
    dueDates: ['2024-05-10', '2023-03-01', '2024-02-29'].map(calculateNextDueDate),
    trainingDueOn: calculateTrainingDueDate([{date: '2026-03-16', hours: 7}], '2027-01-10'),
    dayCount: dates.countDays('2027-03-13', '2027-03-15'),
    earlyDate: dates.toDate(new Date(2027, 0, 10, 0, 30)),
    lateDate: dates.toDate(new Date(2027, 0, 10, 23, 30)),
    tokyoJobDate: dates.getDatePart('2027-01-10T00:30:00+09:00'),
    fireTimes: digests.map(digest => dates.toTimestamp(digest.timestamp).slice(0, 16)),
    utcOffset: new Date(2027, 0, 10).getTimezoneOffset(),
  }));`;

test.each([
  ['Asia/Tokyo', -540],
  ['UTC', 0],
  ['America/Los_Angeles', 480],
])('the date rules give the same results in %s', (timeZone, utcOffset) => {
  const output = execFileSync(
    process.execPath,
    ['-r', 'esbuild-register', '-e', TIME_ZONE_SCRIPT],
    {env: {...process.env, TZ: timeZone}},
  );

  expect(JSON.parse(output)).toEqual({
    dueDates: ['2025-05-09', '2024-02-29', '2025-02-27'],
    trainingDueOn: '2027-03-15',
    dayCount: 2,
    earlyDate: '2027-01-10',
    lateDate: '2027-01-10',
    tokyoJobDate: '2027-01-10',
    fireTimes: ['2027-02-19T09:00', '2027-03-14T09:00'],
    utcOffset,
  });
});

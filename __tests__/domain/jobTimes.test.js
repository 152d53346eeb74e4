import {toTimestamp} from '../../src/domain/dates';
import {getStartAtEntry, hasBlankTime} from '../../src/domain/jobTimes';

const TODAY = '2027-01-10';
const NOW = new Date(`${TODAY}T10:00:00`);
const EARLIER = `${TODAY}T08:00:00`;
const JOB = {
  status: 'in_progress',
  revision: 0,
  workDate: TODAY,
  startAt: null,
  endAt: null,
  updatedAt: EARLIER,
};

test.each([
  ['a draft dated today', {status: 'draft'}, toTimestamp(NOW)],
  [
    'a job prepared the day before',
    {updatedAt: '2027-01-09T17:00:00'},
    toTimestamp(NOW),
  ],
  ['a job that has a start', {startAt: EARLIER}, EARLIER],
  ['a job whose start was cleared today', {}, null],
  ['a past draft', {status: 'draft', workDate: '2027-01-09'}, null],
  ['a draft that has already ended', {status: 'draft', endAt: EARLIER}, null],
])('the start at an entry in %s', (description, fields, expected) => {
  expect(getStartAtEntry({...JOB, ...fields}, NOW)).toBe(expected);
});

test.each([
  ['a job without a start', {}, true],
  ['a job that will end now', {startAt: EARLIER}, false],
  [
    'a past job without an end',
    {startAt: EARLIER, workDate: '2027-01-09'},
    true,
  ],
  ['a correction without an end', {startAt: EARLIER, revision: 1}, true],
  ['a draft', {status: 'draft'}, false],
  ['a future job', {workDate: '2027-01-11'}, false],
])('hasBlankTime of %s', (description, fields, expected) => {
  expect(hasBlankTime({...JOB, ...fields}, TODAY)).toBe(expected);
});

import {isBackupDue} from '../../src/domain/backupSchedule';

test.each([
  [null, false],
  ['2027-01-04T00:30:00+09:00', false],
  ['2027-01-03T23:30:00+09:00', true],
  ['2025-06-01T10:00:00+09:00', true],
])(
  'on 2027-01-10 with an unsaved job of %s, due is %s',
  (oldestUnsavedAt, isDue) => {
    expect(isBackupDue({oldestUnsavedAt}, '2027-01-10')).toBe(isDue);
  },
);

import {getPeriodPresets} from '../../src/domain/periods';

test.each([
  ['2027-03-31', 'fiscal_year', '2026-04-01', '2027-03-31'],
  ['2027-04-01', 'fiscal_year', '2027-04-01', '2027-04-01'],
  ['2027-04-01', 'last_fiscal_year', '2026-04-01', '2027-03-31'],
  ['2027-01-10', 'this_year', '2027-01-01', '2027-01-10'],
  ['2027-01-10', 'last_year', '2026-01-01', '2026-12-31'],
  ['2027-01-10', 'five_years', '2022-01-11', '2027-01-10'],
])('on %s, %s runs from %s to %s', (today, name, fromDate, toDate) => {
  expect(getPeriodPresets(today)[name]).toEqual({fromDate, toDate});
});

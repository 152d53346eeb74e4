import * as v from 'valibot';
import {shiftDays, shiftMonths} from './dates';
import {
  createDateSchema,
  createTextSchema,
  encodeIssue,
  requireValue,
} from './validation';

// A Japanese fiscal year starts on 1 April, and records are kept for five years.
const FISCAL_YEAR_START = '04-01';
const RETENTION_MONTH_COUNT = 60;

/** A filter for jobs. Both dates are inclusive, and a null id matches every record. */
export const PERIOD_FILTER_SCHEMA = v.pipe(
  v.object({
    fromDate: requireValue(createDateSchema()),
    toDate: requireValue(createDateSchema()),
    clientId: createTextSchema(),
    propertyId: createTextSchema(),
  }),
  v.forward(
    v.check(
      ({fromDate, toDate}) => fromDate <= toDate,
      encodeIssue('period_reversed'),
    ),
    ['toDate'],
  ),
);

/** Returns `{fromDate, toDate}` of each common period, by name. */
export function getPeriodPresets(today) {
  const year = Number(today.slice(0, 4));
  const fiscalYear = today.slice(5) >= FISCAL_YEAR_START ? year : year - 1;
  return {
    fiscal_year: {
      fromDate: `${fiscalYear}-${FISCAL_YEAR_START}`,
      toDate: today,
    },
    last_fiscal_year: {
      fromDate: `${fiscalYear - 1}-${FISCAL_YEAR_START}`,
      toDate: shiftDays(`${fiscalYear}-${FISCAL_YEAR_START}`, -1),
    },
    this_year: {fromDate: `${year}-01-01`, toDate: today},
    last_year: {fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31`},
    five_years: {
      fromDate: shiftDays(shiftMonths(today, -RETENTION_MONTH_COUNT), 1),
      toDate: today,
    },
  };
}

import {selectRow} from './rows';

/** Returns the next report number of `year`. A deleted job's number is not reused. */
export async function allocateReportNumber(database, year) {
  await database.execute(
    `INSERT INTO report_counters (year, last_number) VALUES (?, 1)
    ON CONFLICT (year) DO UPDATE SET last_number = last_number + 1`,
    [year],
  );
  const {lastNumber} = await selectRow(database, 'report_counters', {year});
  return `${year}-${String(lastNumber).padStart(4, '0')}`;
}

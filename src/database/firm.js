import {insertRows, selectRow} from './rows';

const FIRM_ID = 1;

export function selectFirm(database) {
  return selectRow(database, 'firm_profile', {id: FIRM_ID});
}

export function upsertFirm(database, firm) {
  return insertRows(database, 'firm_profile', [{...firm, id: FIRM_ID}], {
    shouldReplace: true,
  });
}

export function selectValidRegistration(database, date) {
  return database.selectOne(
    `SELECT number, registered_on, expires_on FROM registrations
    WHERE ? BETWEEN registered_on AND expires_on
    ORDER BY registered_on DESC LIMIT 1`,
    [date],
  );
}

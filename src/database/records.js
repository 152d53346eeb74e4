import {createSearchKey} from '../domain/searchText';
import {
  deleteRows,
  insertRows,
  selectRow,
  selectRows,
  updateRows,
} from './rows';

const RECORD_TABLES = {
  client: 'clients',
  property: 'properties',
  tank: 'tanks',
  worker: 'workers',
  training: 'trainings',
  equipment: 'equipment',
  inspection: 'equipment_inspections',
  chemical: 'chemicals',
  registration: 'registrations',
};

const SEARCH_FIELDS = {
  client: ['name', 'contact'],
  property: ['name', 'location'],
  tank: ['name'],
  worker: ['name', 'certificateNo'],
  equipment: ['name', 'serial'],
  chemical: ['name', 'lot'],
};

function addSearchKey(type, record) {
  const texts = SEARCH_FIELDS[type]?.map(name => record[name]);
  return texts ? {...record, searchKey: createSearchKey(texts)} : record;
}

export function selectRecord(database, type, id) {
  return selectRow(database, RECORD_TABLES[type], {id});
}

export function selectRecords(database, type, where) {
  return selectRows(database, RECORD_TABLES[type], where);
}

export function insertRecords(database, type, records) {
  return insertRows(
    database,
    RECORD_TABLES[type],
    records.map(record => addSearchKey(type, record)),
  );
}

/** `fields` holds every field of the type's schema. */
export function updateRecord(database, type, id, fields) {
  return updateRows(
    database,
    RECORD_TABLES[type],
    {id},
    addSearchKey(type, fields),
  );
}

export function updateArchivedAt(database, type, id, archivedAt) {
  return updateRows(database, RECORD_TABLES[type], {id}, {archivedAt});
}

export function deleteRecord(database, type, id) {
  return deleteRows(database, RECORD_TABLES[type], {id});
}

/** Counts the records of each register that are not archived, nor under an archived one. */
export function selectActiveCounts(database) {
  const activeProperties = `properties JOIN clients ON clients.id = client_id
    AND COALESCE(properties.archived_at, clients.archived_at) IS NULL`;
  return database.selectOne(
    `SELECT (SELECT COUNT(*) FROM clients WHERE archived_at IS NULL) AS client,
      (SELECT COUNT(*) FROM ${activeProperties}) AS property,
      (SELECT COUNT(*) FROM ${activeProperties}
        JOIN tanks ON property_id = properties.id AND tanks.archived_at IS NULL) AS tank,
      (SELECT COUNT(*) FROM workers WHERE archived_at IS NULL) AS worker,
      (SELECT COUNT(*) FROM equipment WHERE archived_at IS NULL) AS equipment,
      (SELECT COUNT(*) FROM chemicals WHERE archived_at IS NULL) AS chemical`,
  );
}

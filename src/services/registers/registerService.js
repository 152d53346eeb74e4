import {refreshOpenJobCopies} from '../../database/jobRecord';
import {isJobScope, selectScopeContents} from '../../database/jobScopes';
import {selectPropertySummaries} from '../../database/properties';
import {
  deleteRecord,
  insertRecords,
  selectActiveCounts,
  selectRecord,
  selectRecords,
  updateArchivedAt,
  updateRecord,
} from '../../database/records';
import {selectTankSummaries} from '../../database/tanks';
import {toDate, toTimestamp} from '../../domain/dates';
import {createRegisterSchema} from '../../domain/registerSchemas';
import {parseInput} from '../../domain/validation';
import {createUuid} from '../createUuid';
import {requireRecord} from '../jobs/jobCreation';
import {deleteJobScope} from '../jobs/jobDeletion';

/** Adds, edits, archives and deletes a record of any type in `REGISTER_SCHEMAS`. */
export function createRegisterService({
  adapters,
  database,
  paths,
  photoStore,
  limits,
}) {
  const {clock} = adapters;
  const getTimestamp = () => toTimestamp(clock.getNow());
  const parseFields = (type, fields) =>
    parseInput(createRegisterSchema(type, toDate(clock.getNow())), fields);

  async function insertRecord(transaction, type, fields) {
    const record = {
      ...parseFields(type, fields),
      id: createUuid(),
      createdAt: getTimestamp(),
    };
    await insertRecords(transaction, type, [record]);
    return record.id;
  }

  async function insertSite(transaction, fields) {
    const {clientName, propertyName, location, ...tank} = parseFields(
      'site',
      fields,
    );
    const clientId = await insertRecord(transaction, 'client', {
      name: clientName,
    });
    const propertyId = await insertRecord(transaction, 'property', {
      clientId,
      name: propertyName,
      location,
    });
    return insertRecord(transaction, 'tank', {...tank, propertyId});
  }

  return {
    getRecord: (type, id) => selectRecord(database, type, id),

    listRecords: (type, where) => selectRecords(database, type, where),

    listProperties: scope => selectPropertySummaries(database, scope),

    listTanks: scope => selectTankSummaries(database, scope),

    countActiveRecords: () => selectActiveCounts(database),

    /** Resolves the id of the new record, which for a site is that of its tank. */
    createRecord: (type, fields) =>
      limits.runLimitedTransaction(transaction =>
        type === 'site'
          ? insertSite(transaction, fields)
          : insertRecord(transaction, type, fields),
      ),

    /** Archives the record with `id`, and resolves the id of its replacement. */
    replaceRecord: (type, id, fields) =>
      limits.runLimitedTransaction(async transaction => {
        await updateArchivedAt(transaction, type, id, getTimestamp());
        return insertRecord(transaction, type, fields);
      }),

    updateRecord: (type, id, changes) =>
      database.runTransaction(async transaction => {
        const record = await requireRecord(transaction, type, id);
        const fields = parseFields(type, {...record, ...changes});
        await updateRecord(transaction, type, id, fields);
        await refreshOpenJobCopies(transaction);
      }),

    setArchived: (type, id, isArchived) =>
      limits.runLimitedTransaction(async transaction => {
        const archivedAt = isArchived ? getTimestamp() : null;
        await updateArchivedAt(transaction, type, id, archivedAt);
      }),

    /** Resolves the number of jobs and photos that deleting the record removes. */
    async countDependents(type, id) {
      if (!isJobScope(type)) {
        return {jobCount: 0, photoCount: 0};
      }
      const {jobCount, photoPaths} = await selectScopeContents(
        database,
        type,
        id,
      );
      return {jobCount, photoCount: photoPaths.length};
    },

    async deleteRecord(type, id) {
      const deleteRow = executor => deleteRecord(executor, type, id);
      if (isJobScope(type)) {
        await deleteJobScope(
          {adapters, paths, photoStore},
          {type, id},
          deleteRow,
        );
      } else {
        await deleteRow(database);
      }
    },
  };
}

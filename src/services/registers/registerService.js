import {refreshOpenJobCopies} from '../../database/jobRecord';
import {isJobScope, selectScopeContents} from '../../database/jobScopes';
import {
  deleteRecord,
  insertRecords,
  selectRecord,
  selectRecords,
  updateArchivedAt,
  updateRecord,
} from '../../database/records';
import {selectTankSummaries} from '../../database/tanks';
import {toTimestamp} from '../../domain/dates';
import {REGISTER_SCHEMAS} from '../../domain/registerSchemas';
import {parseInput} from '../../domain/validation';
import {createUuid} from '../createUuid';

/** Adds, edits, archives and deletes a record of any type in `REGISTER_SCHEMAS`. */
export function createRegisterService({
  adapters,
  database,
  paths,
  photoStore,
  limits,
}) {
  const {clock, fileSystem} = adapters;

  return {
    getRecord: (type, id) => selectRecord(database, type, id),

    listRecords: (type, where) => selectRecords(database, type, where),

    listTanks: scope => selectTankSummaries(database, scope),

    /** Resolves the id of the new record. */
    createRecord: (type, fields) =>
      limits.runLimitedTransaction(async transaction => {
        const record = {
          ...parseInput(REGISTER_SCHEMAS[type], fields),
          id: createUuid(),
          createdAt: toTimestamp(clock.getNow()),
        };
        await insertRecords(transaction, type, [record]);
        return record.id;
      }),

    updateRecord: (type, id, changes) =>
      database.runTransaction(async transaction => {
        const record = await selectRecord(transaction, type, id);
        await updateRecord(
          transaction,
          type,
          id,
          parseInput(REGISTER_SCHEMAS[type], {...record, ...changes}),
        );
        await refreshOpenJobCopies(transaction);
      }),

    setArchived: (type, id, isArchived) =>
      limits.runLimitedTransaction(transaction =>
        updateArchivedAt(
          transaction,
          type,
          id,
          isArchived ? toTimestamp(clock.getNow()) : null,
        ),
      ),

    async deleteRecord(type, id) {
      if (!isJobScope(type)) {
        await deleteRecord(database, type, id);
        return;
      }
      await fileSystem.deletePath(paths.reportsDirectory);
      await photoStore.releasePhotos(async transaction => {
        const {photoPaths, sealPaths} = await selectScopeContents(
          transaction,
          type,
          id,
        );
        await deleteRecord(transaction, type, id);
        return [...photoPaths, ...sealPaths];
      });
    },
  };
}

import {
  selectBackupStatus,
  selectContentCounts,
  selectStoredByteCounts,
  setLastBackupAt,
} from '../../database/backupQueries';

export function createBackupStatusService({adapters, database, recovery}) {
  const getStatus = () => selectBackupStatus(database);

  return {
    getStatus,

    /** The status, with what a backup made now would hold. */
    async getOverview() {
      const {databaseByteCount, photoByteCount} =
        await selectStoredByteCounts(database);
      return {
        ...(await getStatus()),
        counts: await selectContentCounts(database),
        byteCount: databaseByteCount + photoByteCount,
        freeByteCount: await adapters.fileSystem.getFreeByteCount(),
        hasSetAsideFiles: await recovery.hasSetAsideFiles(),
      };
    },

    /** Called once the backup made at `createdAt` has been saved or shared. */
    recordDelivery: createdAt => setLastBackupAt(database, createdAt),
  };
}

import {
  countJobsChangedAfter,
  selectContentCounts,
} from '../../database/backupQueries';
import {SCHEMA_VERSION} from '../../database/migrations';
import {AppError} from '../../domain/AppError';
import {
  DATABASE_NAME,
  MANIFEST_NAME,
  assertArchiveSize,
  assertExtractable,
  assertLayout,
  createAlteredError,
  parseManifest,
} from '../../domain/backupFormat';
import {throwIfAborted} from '../cancellation';
import {createUuid} from '../createUuid';
import {sumByteSizes} from '../files/fileTree';
import {assertFreeSpace, writeWithFreeSpace} from '../storageSpace';

// The bytes "PK\x03", with which every ZIP starts, in base64.
const ZIP_SIGNATURE = 'UEsD';
const ZIP_SIGNATURE_BYTE_COUNT = 3;
// The database is also copied into the live file, through its journal.
const EXTRA_DATABASE_COPY_COUNT = 2;

/** Picks a backup file and reads what it holds, without changing any data. */
export function createBackupPicker({
  adapters,
  database,
  paths,
  fileLock,
  archiveQueue,
  recovery,
}) {
  const {archive, documents, fileSystem} = adapters;

  async function listEntries(archivePath) {
    try {
      return await archive.listEntries(archivePath);
    } catch {
      const head = await fileSystem.readFileHead(
        archivePath,
        ZIP_SIGNATURE_BYTE_COUNT,
      );
      throw new AppError(
        head === ZIP_SIGNATURE ? 'backup_truncated' : 'backup_foreign',
      );
    }
  }

  async function readManifest(archivePath, targetDirectory, signal) {
    try {
      await archiveQueue.extractArchive({
        archivePath,
        targetDirectory,
        entryPaths: [MANIFEST_NAME],
        signal,
      });
      return await fileSystem.readFile(
        `${targetDirectory}/${MANIFEST_NAME}`,
        'utf8',
      );
    } catch {
      await assertFreeSpace(fileSystem);
      throw createAlteredError(MANIFEST_NAME);
    } finally {
      await fileSystem.deletePath(targetDirectory);
    }
  }

  async function inspectArchive({directory, archivePath, fileName}, signal) {
    const entries = await listEntries(archivePath);
    assertExtractable(entries);
    assertArchiveSize(fileName, sumByteSizes(entries));
    const requiredByteCount =
      sumByteSizes(entries) +
      EXTRA_DATABASE_COPY_COUNT *
        sumByteSizes(entries.filter(entry => entry.path === DATABASE_NAME));
    await assertFreeSpace(fileSystem, requiredByteCount);
    const manifest = parseManifest(
      await readManifest(archivePath, `${directory}/manifest`, signal),
      SCHEMA_VERSION,
    );
    assertLayout(entries);
    return {manifest, requiredByteCount};
  }

  async function compareWithPhone({createdAt}) {
    await recovery.assertRecordsIntact();
    return {
      phoneCounts: await selectContentCounts(database),
      newerJobCount: await countJobsChangedAfter(database, createdAt),
    };
  }

  async function stagePickedFile({path, name: fileName, byteSize}, signal) {
    const directory = `${paths.stagingDirectory}/${createUuid()}`;
    const archivePath = `${directory}/backup.zip`;
    const staged = {directory, archivePath, fileName, byteSize};
    try {
      assertArchiveSize(fileName, byteSize);
      // The system may empty the cache directory just when space runs low.
      await fileSystem.makeDirectory(directory);
      await fileSystem.moveFile(path, archivePath);
      const inspection = await inspectArchive(staged, signal);
      const comparison = await compareWithPhone(inspection.manifest);
      throwIfAborted(signal);
      return {...staged, ...inspection, ...comparison};
    } catch (error) {
      await fileSystem.deletePath(path);
      await fileSystem.deletePath(directory);
      throw error;
    }
  }

  return {
    /** Resolves the candidate that `restoreBackup` takes, or null when nothing was picked. */
    async pickBackup({signal} = {}) {
      const file = await writeWithFreeSpace(fileSystem, 0, () =>
        documents.pickFile(),
      );
      return file && fileLock.runExclusive(() => stagePickedFile(file, signal));
    },

    /** Deletes the app's copy of the picked file. The next launch retries a failure. */
    discardBackup: ({directory}) =>
      fileLock
        .runExclusive(() => fileSystem.deletePath(directory))
        .catch(() => {}),
  };
}

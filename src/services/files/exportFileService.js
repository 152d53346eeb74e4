import {AppError} from '../../domain/AppError';
import {createUuid} from '../createUuid';
import {getFileName, getParentDirectory} from '../paths';
import {writeWithFreeSpace} from '../storageSpace';
import {indexByteSizes, listFiles, sumByteSizes} from './fileTree';

// An upper bound for the local and central ZIP headers of one entry.
const ENTRY_HEADER_BYTE_COUNT = 400;

/** Files that leave the app through the share sheet or the save dialog. */
export function createExportFileService({adapters, paths, archiveQueue}) {
  const {archive, fileSystem} = adapters;

  /** Resolves an empty directory, which a later launch deletes. */
  async function createExportDirectory() {
    const directory = `${paths.exportsDirectory}/${createUuid()}`;
    await fileSystem.makeDirectory(directory);
    return directory;
  }

  async function listSourceEntries(sourcePath) {
    const siblings = await fileSystem.listDirectory(
      getParentDirectory(sourcePath),
    );
    const name = getFileName(sourcePath);
    const isDirectory = siblings.some(
      sibling => sibling.isDirectory && sibling.name === name,
    );
    return isDirectory
      ? listFiles(fileSystem, sourcePath)
      : [{path: name, byteSize: await fileSystem.getFileSize(sourcePath)}];
  }

  // iOS can store a name in its decomposed Unicode form.
  const normalizeEntry = entry => ({...entry, path: entry.path.normalize()});

  async function verifyArchive(archivePath, expectedEntries) {
    const entries = await archive.listEntries(archivePath).catch(() => []);
    const byteSizes = indexByteSizes(
      entries.filter(entry => !entry.isDirectory).map(normalizeEntry),
    );
    const isComplete =
      byteSizes.size === expectedEntries.length &&
      expectedEntries
        .map(normalizeEntry)
        .every(({path, byteSize}) => byteSizes.get(path) === byteSize);
    if (!isComplete) {
      throw new AppError('archive_incomplete');
    }
  }

  /**
   * Writes a ZIP, checks the name and size of each entry, and resolves
   * `{file, byteSize}`. A source directory contributes its contents. A failure
   * or a cancel leaves no file.
   */
  async function writeZip({sourcePaths, targetPath, signal, onProgress}) {
    const entryGroups = [];
    for (const sourcePath of sourcePaths) {
      entryGroups.push(await listSourceEntries(sourcePath));
    }
    const entries = entryGroups.flat();
    const byteCount =
      sumByteSizes(entries) + entries.length * ENTRY_HEADER_BYTE_COUNT;
    await writeWithFreeSpace(fileSystem, byteCount, async () => {
      try {
        await archiveQueue.createArchive({
          sourcePaths,
          targetPath,
          signal,
          onProgress,
        });
        await verifyArchive(targetPath, entries);
      } catch (error) {
        await fileSystem.deletePath(targetPath);
        throw error;
      }
    });
    const fileName = getFileName(targetPath);
    return {
      file: {path: targetPath, fileName, mimeType: 'application/zip'},
      byteSize: await fileSystem.getFileSize(targetPath),
    };
  }

  return {createExportDirectory, writeZip};
}

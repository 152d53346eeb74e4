import {isDatabaseIntact} from '../../database/snapshots';
import {AppError} from '../../domain/AppError';
import {toDate} from '../../domain/dates';
import {createUuid} from '../createUuid';
import {listChildren} from '../files/fileTree';
import {createPaths} from '../paths';

const SET_ASIDE_FILE_NAME = 'Tankarte-set-aside.zip';

/**
 * Moves the closed database and its photos out of the app's way, and deletes
 * nothing. It is one rename, so a process kill cannot separate the two.
 */
export async function setRecordsAside({clock, fileSystem}) {
  const paths = createPaths(fileSystem);
  const targetDirectory = `${paths.setAsideDirectory}/${toDate(clock.getNow())}-${createUuid()}`;
  await fileSystem.makeDirectory(paths.setAsideDirectory);
  await fileSystem.moveFile(paths.dataDirectory, targetDirectory);

  // The preferences and the cached entitlement stay in use.
  await fileSystem.makeDirectory(paths.dataDirectory);
  for (const {name} of await fileSystem.listDirectory(targetDirectory)) {
    const originalPath = `${paths.dataDirectory}/${name}`;
    if (originalPath.startsWith(paths.preferencesDatabase)) {
      await fileSystem.moveFile(`${targetDirectory}/${name}`, originalPath);
    }
  }
}

export function createRecoveryService({
  adapters,
  database,
  paths,
  exportFiles,
}) {
  const {fileSystem} = adapters;

  return {
    /** On damage, also makes the next launch open the recovery screen. */
    async assertRecordsIntact() {
      if (!(await isDatabaseIntact(database))) {
        await fileSystem.writeFile(paths.damageMarker, '', 'utf8');
        throw new AppError('records_damaged');
      }
    },

    hasSetAsideFiles: async () =>
      (await listChildren(fileSystem, paths.setAsideDirectory)).length > 0,

    /** Resolves a ZIP of everything that was set aside, for repair on a PC. */
    async exportSetAsideFiles({signal, onProgress} = {}) {
      const directory = await exportFiles.createExportDirectory();
      return exportFiles.writeZip({
        sourcePaths: [paths.setAsideDirectory],
        targetPath: `${directory}/${SET_ASIDE_FILE_NAME}`,
        signal,
        onProgress: fraction => onProgress?.({phase: 'archive', fraction}),
      });
    },
  };
}

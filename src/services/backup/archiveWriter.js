import {
  selectContentCounts,
  selectPhotoFiles,
} from '../../database/backupQueries';
import {SCHEMA_VERSION, getSchemaVersion} from '../../database/migrations';
import {
  deleteDeviceState,
  isDatabaseIntact,
  runOnSnapshot,
  writeSnapshot,
} from '../../database/snapshots';
import {AppError} from '../../domain/AppError';
import {
  DATABASE_NAME,
  FORMAT,
  MANIFEST_NAME,
  assertEntryLimits,
} from '../../domain/backupFormat';
import {listFiles} from '../files/fileTree';
import {findDamagedPhotos, findUnlistedPaths} from './photoChecks';

async function readSnapshot(snapshot) {
  const isComplete =
    (await isDatabaseIntact(snapshot)) &&
    (await getSchemaVersion(snapshot)) === SCHEMA_VERSION;
  if (!isComplete) {
    throw new AppError('archive_incomplete');
  }
  await deleteDeviceState(snapshot);
  return {
    counts: await selectContentCounts(snapshot),
    photos: await selectPhotoFiles(snapshot),
  };
}

async function takeSnapshot({adapters, database}, path) {
  await writeSnapshot(database, path);
  const contents = await runOnSnapshot(adapters.database, path, readSnapshot);
  const checksum = {
    byteSize: await adapters.fileSystem.getFileSize(path),
    sha256: await adapters.fileSystem.hashFile(path),
  };
  return {...contents, checksum};
}

async function writeManifest(fileSystem, path, manifest) {
  const text = JSON.stringify(manifest, null, 2);
  await fileSystem.writeFile(path, text, 'utf8');
  if ((await fileSystem.readFile(path, 'utf8')) !== text) {
    throw new AppError('archive_incomplete');
  }
}

/** Writes a backup at `targetPath`, and resolves `{manifest, file, byteSize}`. The caller holds the file lock. */
export async function writeBackupArchive(
  context,
  {workDirectory, photoDirectory, targetPath, createdAt},
  {signal, reportProgress},
) {
  const {fileSystem} = context.adapters;
  const snapshotPath = `${workDirectory}/${DATABASE_NAME}`;
  const manifestPath = `${workDirectory}/${MANIFEST_NAME}`;
  const {counts, photos, checksum} = await takeSnapshot(context, snapshotPath);
  assertEntryLimits([{path: DATABASE_NAME, ...checksum}, ...photos]);

  // The archive takes the directory as a whole, so orphans go first.
  const files = await listFiles(fileSystem, photoDirectory);
  for (const path of findUnlistedPaths(files, photos)) {
    await fileSystem.deletePath(`${photoDirectory}/${path}`);
  }

  async function writeArchive(phase, damagedPhotos) {
    const manifest = {
      ...FORMAT,
      schemaVersion: SCHEMA_VERSION,
      createdAt,
      counts,
      database: checksum,
      damagedPhotos,
      missingPhotos: findUnlistedPaths(photos, files),
    };
    await writeManifest(fileSystem, manifestPath, manifest);
    await fileSystem.deletePath(targetPath);
    const archive = await context.exportFiles.writeZip({
      sourcePaths: [manifestPath, snapshotPath, photoDirectory],
      targetPath,
      signal,
      onProgress: fraction => reportProgress(phase, fraction),
    });
    return {manifest, ...archive};
  }

  // Damage is rare, so hashing runs beside the writing and a finding costs a rewrite.
  const writing = writeArchive('archive', []);
  const hashing = findDamagedPhotos(fileSystem, {
    directory: photoDirectory,
    files,
    photos,
    signal,
  });
  // Neither may outlive the lock when the other fails.
  await Promise.allSettled([writing, hashing]);
  const [backup, damagedPhotos] = await Promise.all([writing, hashing]);
  return damagedPhotos.length > 0
    ? writeArchive('rewrite', damagedPhotos)
    : backup;
}

import {listChildren} from '../files/fileTree';

// A share target can read its file long after the share sheet has closed.
const RETENTION_MS = 24 * 60 * 60 * 1000;

// What the adapters leave at the top of the cache directory, which also holds
// the caches of the system and of other libraries.
const ADAPTER_OUTPUT_PATTERNS = [
  /\.(jpe?g|png|hei[cf]|webp|gif|pdf)$/i,
  /^(VisionCamera_|rn_image_picker_lib_temp_)/,
  // The directory of a picked file, and that of a file being saved.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  /^\d+-\w+-export$/,
];

const isAdapterOutput = name =>
  ADAPTER_OUTPUT_PATTERNS.some(pattern => pattern.test(name));

/** Deletes exports, reports and adapter leftovers that are more than a day old. */
export async function deleteExpiredCacheFiles(fileSystem, paths) {
  // modifiedAt comes from the system's clock, not from the clock adapter.
  const expiryTime = Date.now() - RETENTION_MS;

  async function deleteExpiredChildren(directory, isDeletable = () => true) {
    for (const {name, modifiedAt} of await listChildren(
      fileSystem,
      directory,
    )) {
      if (modifiedAt < expiryTime && isDeletable(name)) {
        await fileSystem.deletePath(`${directory}/${name}`);
      }
    }
  }

  await deleteExpiredChildren(paths.backupsDirectory);
  await deleteExpiredChildren(paths.exportsDirectory);
  await deleteExpiredChildren(paths.reportsDirectory);
  await deleteExpiredChildren(fileSystem.cacheDirectory, isAdapterOutput);
}

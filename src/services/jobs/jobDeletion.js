import {selectScopeContents} from '../../database/jobScopes';

/**
 * Runs `deleteRow(transaction)` for the job, tank, property or client that `type`
 * and `id` name, and deletes the photos and PDFs of the jobs that go with it.
 */
export async function deleteJobScope(
  {adapters, paths, photoStore},
  {type, id},
  deleteRow,
) {
  await adapters.fileSystem.deletePath(paths.reportsDirectory);
  await photoStore.releasePhotos(async transaction => {
    const {photoPaths, sealPaths} = await selectScopeContents(
      transaction,
      type,
      id,
    );
    await deleteRow(transaction);
    return [...photoPaths, ...sealPaths];
  });
}

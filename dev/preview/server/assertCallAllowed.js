import {assertPathInside} from '../../support/paths';

const FILE_STATEMENT =
  /^\s*(?:ATTACH(?:\s+DATABASE)?|VACUUM(?:\s+\w+)?\s+INTO)\s+(?:\?|'((?:[^']|'')*)')(?:\s+AS\s+\w+)?[\s;]*$/i;

function getStatementPaths(sql, parameters) {
  if (!/\bATTACH\b|\bVACUUM\b[\s\S]*\bINTO\b|_store_directory/i.test(sql)) {
    return [];
  }
  const match = sql.match(FILE_STATEMENT);
  if (!match) {
    throw new Error(`A file path must be one literal or parameter: ${sql}`);
  }
  return [match[1]?.replaceAll("''", "'") ?? parameters[0]];
}

const getNoPaths = () => [];
const getFirstPath = path => [path];
const getBothPaths = (sourcePath, targetPath) => [sourcePath, targetPath];

// The methods that a page may call, each with the paths among its arguments.
const PATH_GETTERS = {
  'archive.cancel': getNoPaths,
  'archive.createArchive': ({sourcePaths, targetPath}) => [
    ...sourcePaths,
    targetPath,
  ],
  'archive.extractArchive': ({archivePath, targetDirectory}) => [
    archivePath,
    targetDirectory,
  ],
  'archive.listEntries': getFirstPath,
  'billing.getProducts': getNoPaths,
  'billing.getStatus': getNoPaths,
  'billing.openSubscriptionManagement': getNoPaths,
  'billing.purchase': getNoPaths,
  'billing.restore': getNoPaths,
  'camera.capturePhoto': getNoPaths,
  'database.close': getNoPaths,
  'database.execute': (connectionId, sql, parameters) =>
    getStatementPaths(sql, parameters),
  'database.open': getFirstPath,
  'documents.pickFile': getNoPaths,
  'documents.queueFile': getFirstPath,
  'documents.saveFile': ({path}) => [path],
  'fileSystem.copyFile': getBothPaths,
  'fileSystem.deletePath': getFirstPath,
  'fileSystem.exists': getFirstPath,
  'fileSystem.getFileSize': getFirstPath,
  'fileSystem.getFreeByteCount': getNoPaths,
  'fileSystem.hashFile': getFirstPath,
  'fileSystem.listDirectory': getFirstPath,
  'fileSystem.makeDirectory': getFirstPath,
  'fileSystem.moveFile': getBothPaths,
  'fileSystem.readFile': getFirstPath,
  'fileSystem.readFileHead': getFirstPath,
  'fileSystem.readFileTail': getFirstPath,
  'fileSystem.writeFile': getFirstPath,
  'imageProcessor.cropImage': ({sourcePath}) => [sourcePath],
  'imageProcessor.resizeImage': ({sourcePath}) => [sourcePath],
  'notifications.cancelNotifications': getNoPaths,
  'notifications.listNotifications': getNoPaths,
  'notifications.scheduleNotification': getNoPaths,
  'pdf.createPdf': getNoPaths,
  'permissions.checkPermission': getNoPaths,
  'permissions.openSettings': getNoPaths,
  'permissions.requestPermission': getNoPaths,
  'photoLibrary.pickPhotos': getNoPaths,
  'photoLibrary.queuePhotos': photos => photos.map(({path}) => path),
  'share.shareFile': ({path}) => [path],
};

export const REMOTE_METHODS = Object.keys(PATH_GETTERS);

/** Throws for an unlisted method, and for a path outside `directory`. */
export function assertCallAllowed(directory, method, args) {
  if (!REMOTE_METHODS.includes(method)) {
    throw new Error(`Unknown method ${method}`);
  }
  for (const path of PATH_GETTERS[method](...args)) {
    assertPathInside(directory, path);
  }
}

export function createPaths({documentsDirectory, cacheDirectory}) {
  const dataDirectory = `${documentsDirectory}/tankarte`;
  return {
    dataDirectory,
    recordsDatabase: `${dataDirectory}/records.db`,
    preferencesDatabase: `${dataDirectory}/preferences.db`,
    photosDirectory: `${dataDirectory}/photos`,
    stagingDirectory: `${dataDirectory}/staging`,
    damageMarker: `${dataDirectory}/records.damaged`,
    setAsideDirectory: `${documentsDirectory}/tankarte-set-aside`,
    resizedPhotosDirectory: `${cacheDirectory}/resized`,
    reportsDirectory: `${cacheDirectory}/reports`,
    exportsDirectory: `${cacheDirectory}/exports`,
    backupsDirectory: `${cacheDirectory}/backups`,
  };
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createPaths({documentsDirectory, cacheDirectory}) {
  const dataDirectory = `${documentsDirectory}/tankarte`;
  return {
    dataDirectory,
    recordsDatabase: `${dataDirectory}/records.db`,
    preferencesDatabase: `${dataDirectory}/preferences.db`,
    photosDirectory: `${dataDirectory}/photos`,
    restoreDirectory: `${dataDirectory}/restore`,
    resizedPhotosDirectory: `${cacheDirectory}/resized`,
    reportsDirectory: `${cacheDirectory}/reports`,
    exportsDirectory: `${cacheDirectory}/exports`,
  };
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

import {
  NO_COMPRESSION,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

const MINIMUM_PROGRESS_STEP = 0.01;

// The library emits one event per entry. Android counts its total while it
// writes, so it can report 1 early and then fall back: only the resolved
// promise means complete.
async function runWithProgress(onProgress, runOperation) {
  let reportedProgress = 0;
  const subscription = subscribe(({progress}) => {
    if (progress < 1 && progress >= reportedProgress + MINIMUM_PROGRESS_STEP) {
      reportedProgress = progress;
      onProgress?.(progress);
    }
  });
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
  onProgress?.(1);
}

export const archive = {
  createArchive: ({sourcePaths, targetPath, onProgress}) =>
    runWithProgress(onProgress, () =>
      zip(sourcePaths, targetPath, NO_COMPRESSION),
    ),

  extractArchive: ({archivePath, targetDirectory, entryPaths, onProgress}) =>
    runWithProgress(onProgress, () =>
      unzip(archivePath, targetDirectory, {entries: entryPaths}),
    ),

  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({path, size, isDirectory}) => ({
      path,
      byteSize: size,
      isDirectory,
    }));
  },

  cancel,
};

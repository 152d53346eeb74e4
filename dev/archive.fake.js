import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {assertPathInside, assertPathMissing} from './support/paths';
import {visitZipEntries, writeZip} from './support/zipFiles';

const MIN_PROGRESS_STEP = 0.01;

function throttleProgress(onProgress) {
  let reportedProgress = 0;
  return progress => {
    if (progress < 1 && progress - reportedProgress >= MIN_PROGRESS_STEP) {
      reportedProgress = progress;
      onProgress(progress);
    }
  };
}

export function createFakeArchive({storage}) {
  let runningTask = null;

  async function runExclusively(onProgress = () => {}, performTask) {
    if (runningTask) {
      throw new Error('Another archive call is running');
    }
    const controller = new AbortController();
    runningTask = controller;
    try {
      onProgress(0);
      await performTask(controller.signal, throttleProgress(onProgress));
      controller.signal.throwIfAborted();
      onProgress(1);
    } finally {
      runningTask = null;
    }
  }

  return {
    createArchive({sourcePaths, targetPath, onProgress}) {
      return runExclusively(onProgress, async (signal, reportProgress) => {
        assertPathMissing(targetPath);
        await writeZip({
          sourcePaths,
          targetPath,
          signal,
          onProgress: reportProgress,
        });
        storage.allocateSpace(targetPath);
      });
    },

    extractArchive({archivePath, targetDirectory, entryPaths, onProgress}) {
      return runExclusively(onProgress, async (signal, reportProgress) => {
        const archiveByteCount = fs.statSync(archivePath).size;
        let extractedByteCount = 0;
        await visitZipEntries(archivePath, async (entry, openStream) => {
          const isSelected = entryPaths?.includes(entry.path) ?? true;
          if (entry.isDirectory || !isSelected) {
            return;
          }
          const filePath = path.join(targetDirectory, entry.path);
          assertPathInside(path.resolve(targetDirectory), filePath);
          fs.mkdirSync(path.dirname(filePath), {recursive: true});
          await pipeline(await openStream(), fs.createWriteStream(filePath), {
            signal,
          });
          storage.allocateSpace(filePath);
          extractedByteCount += entry.byteSize;
          reportProgress(extractedByteCount / archiveByteCount);
        });
      });
    },

    async listEntries(archivePath) {
      const entries = [];
      await visitZipEntries(archivePath, async entry => entries.push(entry));
      return entries;
    },

    async cancel() {
      runningTask?.abort();
    },
  };
}

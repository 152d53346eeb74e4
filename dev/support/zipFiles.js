import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import yauzl from 'yauzl';
import yazl from 'yazl';

function collectFiles(sourcePath, entryPath) {
  const stats = fs.statSync(sourcePath);
  if (!stats.isDirectory()) {
    const name = entryPath || path.basename(sourcePath);
    return [{sourcePath, entryPath: name, byteSize: stats.size}];
  }
  return fs
    .readdirSync(sourcePath)
    .flatMap(name =>
      collectFiles(
        path.join(sourcePath, name),
        path.posix.join(entryPath, name),
      ),
    );
}

/** Streams files into an uncompressed ZIP, which becomes ZIP64 past 4 GiB. */
export async function writeZip({sourcePaths, targetPath, signal, onProgress}) {
  const files = sourcePaths.flatMap(sourcePath => collectFiles(sourcePath, ''));
  const totalByteCount = files.reduce((sum, file) => sum + file.byteSize, 0);
  const zip = new yazl.ZipFile();
  zip.on('error', error => zip.outputStream.destroy(error));
  for (const file of files) {
    zip.addFile(file.sourcePath, file.entryPath, {compress: false});
  }
  zip.end();

  const output = fs.createWriteStream(targetPath);
  const completion = pipeline(zip.outputStream, output, {signal});
  output.on('drain', () =>
    onProgress(Math.min(output.bytesWritten / totalByteCount, 1)),
  );
  await completion;
}

/**
 * Calls `visitEntry({path, byteSize, isDirectory}, openStream)` for each entry in turn.
 * Entry paths are passed as stored, so they may point outside the archive's root.
 */
export async function visitZipEntries(archivePath, visitEntry) {
  const zip = await promisify(yauzl.open)(archivePath, {
    lazyEntries: true,
    decodeStrings: false,
  });
  const openReadStream = promisify(zip.openReadStream.bind(zip));
  try {
    await new Promise((resolve, reject) => {
      zip.on('error', reject).on('end', resolve);
      zip.on('entry', entry => {
        const entryPath = entry.fileName.toString('utf8');
        const description = {
          path: entryPath,
          byteSize: entry.uncompressedSize,
          isDirectory: entryPath.endsWith('/'),
        };
        visitEntry(description, () => openReadStream(entry)).then(
          () => zip.readEntry(),
          reject,
        );
      });
      zip.readEntry();
    });
  } finally {
    zip.close();
  }
}

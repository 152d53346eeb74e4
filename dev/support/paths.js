import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function assertPathInside(directory, entryPath) {
  const isInside =
    typeof entryPath === 'string' &&
    path.isAbsolute(entryPath) &&
    path.resolve(entryPath).startsWith(directory + path.sep);
  if (!isInside) {
    throw new Error(`Path ${entryPath} is outside ${directory}`);
  }
}

export function assertPathMissing(entryPath) {
  if (fs.existsSync(entryPath)) {
    throw new Error(`Target path ${entryPath} already exists`);
  }
}

import {AppError} from '../domain/AppError';

// Leaves SQLite room to commit after a file is written.
const RESERVED_BYTE_COUNT = 10 * 1024 * 1024;

export async function assertFreeSpace(fileSystem, byteCount = 0) {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError('storage_full', {requiredByteCount, freeByteCount});
  }
}

/**
 * Runs `write` when `byteCount` bytes are free. A full disk has no error code,
 * so a failure is reported as `storage_full` when the space has run out.
 */
export async function writeWithFreeSpace(fileSystem, byteCount, write) {
  await assertFreeSpace(fileSystem, byteCount);
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof AppError)) {
      await assertFreeSpace(fileSystem, byteCount);
    }
    throw error;
  }
}

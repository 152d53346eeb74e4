// The rules of a backup archive. docs/data-format.md describes the format.
import * as v from 'valibot';
import {AppError} from './AppError';
import {getDatePart, isValidDate} from './dates';

export const MANIFEST_NAME = 'manifest.json';
export const DATABASE_NAME = 'records.db';
export const FORMAT = {format: 'tankarte-backup', formatVersion: 1};

export const COUNT_NAMES = [
  'jobs',
  'photos',
  'clients',
  'properties',
  'tanks',
  'workers',
  'equipment',
  'chemicals',
];

const MEGABYTE = 1000 * 1000;
const MAX_ARCHIVE_MEGABYTES = 100000;
const MAX_ENTRY_MEGABYTES = {[MANIFEST_NAME]: 50, [DATABASE_NAME]: 2000};
const MAX_PHOTO_MEGABYTES = 50;
const MAX_ENTRY_COUNT = 200000;
const MAX_SHOWN_PATH_LENGTH = 80;

const PHOTO_PATH_PATTERN = /^\d{4}-\d{2}\/[\w-]{1,64}\.jpg$/;
const MONTH_DIRECTORY_PATTERN = /^\d{4}-\d{2}\/?$/;
const ESCAPING_PATH_PATTERN = /^\/|\\|:|(^|\/)\.\.(\/|$)/;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(Z|[+-]\d{2}:\d{2})$/;

const COUNT_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const PHOTO_PATH_SCHEMA = v.pipe(v.string(), v.regex(PHOTO_PATH_PATTERN));
const CHECKSUM_FIELDS = {byteSize: COUNT_SCHEMA, sha256: v.string()};

const MANIFEST_SCHEMA = v.object({
  formatVersion: v.literal(FORMAT.formatVersion),
  schemaVersion: v.pipe(COUNT_SCHEMA, v.minValue(1)),
  createdAt: v.pipe(
    v.string(),
    v.regex(TIMESTAMP_PATTERN),
    v.check(timestamp => isValidDate(getDatePart(timestamp))),
  ),
  counts: v.object(v.entriesFromList(COUNT_NAMES, COUNT_SCHEMA)),
  database: v.object(CHECKSUM_FIELDS),
  missingPhotos: v.array(PHOTO_PATH_SCHEMA),
  damagedPhotos: v.array(
    v.object({path: PHOTO_PATH_SCHEMA, ...CHECKSUM_FIELDS}),
  ),
});

export function isPhotoPath(path) {
  return v.is(PHOTO_PATH_SCHEMA, path);
}

/** The error for an entry at `path` that fails verification. */
export function createAlteredError(path) {
  return new AppError('backup_altered', {path});
}

function createEntryPathError(path) {
  return new AppError('backup_entry_path', {
    path: path.slice(0, MAX_SHOWN_PATH_LENGTH),
  });
}

function assertSizeLimit({path, byteSize}, maxMegabytes) {
  if (byteSize > maxMegabytes * MEGABYTE) {
    throw new AppError('backup_too_large', {path, maxMegabytes});
  }
}

export function assertArchiveSize(fileName, byteSize) {
  assertSizeLimit({path: fileName, byteSize}, MAX_ARCHIVE_MEGABYTES);
}

export function assertEntryLimits(entries) {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new AppError('backup_too_many_entries', {maxCount: MAX_ENTRY_COUNT});
  }
  for (const entry of entries) {
    assertSizeLimit(
      entry,
      MAX_ENTRY_MEGABYTES[entry.path] ?? MAX_PHOTO_MEGABYTES,
    );
  }
}

/** The checks that precede any extraction. They hold for every format version. */
export function assertExtractable(entries) {
  if (!entries.some(entry => entry.path === MANIFEST_NAME)) {
    throw new AppError('backup_foreign');
  }
  assertEntryLimits(entries);
  const seenPaths = new Set();
  for (const {path} of entries) {
    if (ESCAPING_PATH_PATTERN.test(path) || seenPaths.has(path)) {
      throw createEntryPathError(path);
    }
    seenPaths.add(path);
  }
}

export function assertLayout(entries) {
  const unknownEntry = entries.find(({path, isDirectory}) =>
    isDirectory
      ? !MONTH_DIRECTORY_PATTERN.test(path)
      : ![MANIFEST_NAME, DATABASE_NAME].includes(path) && !isPhotoPath(path),
  );
  if (unknownEntry) {
    throw createEntryPathError(unknownEntry.path);
  }
  if (!entries.some(entry => entry.path === DATABASE_NAME)) {
    throw createAlteredError(DATABASE_NAME);
  }
}

function parseManifestJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes(FORMAT.format)
      ? createAlteredError(MANIFEST_NAME)
      : new AppError('backup_foreign');
  }
}

export function parseManifest(text, supportedSchemaVersion) {
  const manifest = parseManifestJson(text);
  if (manifest?.format !== FORMAT.format) {
    throw new AppError('backup_foreign');
  }
  if (
    manifest.formatVersion > FORMAT.formatVersion ||
    manifest.schemaVersion > supportedSchemaVersion
  ) {
    throw new AppError('backup_newer');
  }
  const {success, output} = v.safeParse(MANIFEST_SCHEMA, manifest);
  if (!success) {
    throw createAlteredError(MANIFEST_NAME);
  }
  return output;
}

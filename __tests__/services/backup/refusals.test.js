import fs from 'node:fs';
import {SCHEMA_VERSION} from '../../../src/database/migrations';
import {
  editDatabase,
  editManifest,
  flipByte,
  openSeededPhone,
  pickBackupFile,
  readArchive,
  readStoredData,
  replaceDatabase,
  restoreBackupFile,
  writeArchive,
} from '../../support/backups';

const OTHER_PHOTO_PATH = '2027-01/00000000-0000-4000-8000-000000000000.jpg';

let phone;
let archivePath;
let entries;
let photoPath;

beforeEach(async () => {
  phone = await openSeededPhone();
  archivePath = (await phone.services.backup.createBackup()).file.path;
  entries = await readArchive(phone.adapters, archivePath);
  photoPath = phone.photos[0].filePath;
  await phone.services.registers.createRecord('client', {name: 'Added later'});
});

async function expectRefusal(path, code, details = {}) {
  const initialData = await readStoredData(phone.adapters);

  await expect(restoreBackupFile(phone, path)).rejects.toMatchObject({
    code,
    details,
  });

  expect(await readStoredData(phone.adapters)).toEqual(initialData);
  expect(fs.readdirSync(phone.paths.photosDirectory)).toEqual(['initial']);
}

async function expectEntriesRefusal(editedEntries, code, details) {
  await expectRefusal(
    await writeArchive(phone.adapters, editedEntries),
    code,
    details,
  );
}

function omitEntry(path) {
  return Object.fromEntries(
    Object.entries(entries).filter(([name]) => name !== path),
  );
}

test('a truncated file is refused', async () => {
  fs.truncateSync(archivePath, fs.statSync(archivePath).size - 30);

  await expectRefusal(archivePath, 'backup_truncated');
});

test.each(['', 'name,address\r\n'])(
  'a file with the text %j is refused',
  async text => {
    fs.writeFileSync(archivePath, text);

    await expectRefusal(archivePath, 'backup_foreign');
  },
);

test.each([
  {'notes.txt': 'text'},
  {'manifest.json': '{"name": "another app"}'},
  {'manifest.json': 'null'},
  {'manifest.json': 'not JSON'},
])('a ZIP of %j is refused', async foreignEntries => {
  await expectEntriesRefusal(foreignEntries, 'backup_foreign');
});

test.each([{formatVersion: 2}, {schemaVersion: SCHEMA_VERSION + 1}])(
  'a backup with %j is refused as newer, whatever its layout',
  async changes => {
    const newerEntries = {
      ...editManifest(entries, changes),
      'videos/1.mp4': 'x',
    };

    await expectEntriesRefusal(newerEntries, 'backup_newer');
  },
);

test.each([
  {counts: null},
  {createdAt: '2027-02-30T10:00:00Z'},
  {schemaVersion: 0},
  {missingPhotos: ['../records.db']},
])('a manifest with %j is refused', async changes => {
  await expectEntriesRefusal(editManifest(entries, changes), 'backup_altered', {
    path: 'manifest.json',
  });
});

test.each([
  [
    'an altered photo',
    () => ({...entries, [photoPath]: flipByte(entries[photoPath])}),
  ],
  [
    'a shortened photo',
    () => ({...entries, [photoPath]: entries[photoPath].subarray(9)}),
  ],
  ['a removed photo', () => omitEntry(photoPath)],
])('%s is refused by name', async (title, getEntries) => {
  await expectEntriesRefusal(getEntries(), 'backup_altered', {path: photoPath});
});

test('an added photo is refused by name', async () => {
  await expectEntriesRefusal(
    {...entries, [OTHER_PHOTO_PATH]: 'x'},
    'backup_altered',
    {
      path: OTHER_PHOTO_PATH,
    },
  );
});

test.each([
  [
    'an altered database',
    () => ({...entries, 'records.db': flipByte(entries['records.db'])}),
  ],
  ['a removed database', () => omitEntry('records.db')],
  [
    'text with a matching hash',
    () => replaceDatabase(entries, Buffer.from('text'.repeat(999))),
  ],
  [
    'a cut database with a matching hash',
    () => replaceDatabase(entries, entries['records.db'].subarray(0, 65536)),
  ],
])('%s is refused', async (title, getEntries) => {
  await expectEntriesRefusal(getEntries(), 'backup_altered', {
    path: 'records.db',
  });
});

test.each([
  [
    'a trigger',
    ['CREATE TRIGGER t AFTER INSERT ON clients BEGIN SELECT 1; END'],
  ],
  ['a view', ['CREATE VIEW v AS SELECT 1']],
  ['an unknown table', ['CREATE TABLE extras (id TEXT)']],
  ['a renamed column', ['ALTER TABLE clients RENAME COLUMN notes TO remarks']],
  ['another schema version', ['PRAGMA user_version = 99']],
  ['fewer rows than the manifest', ['DELETE FROM chemicals']],
  [
    'a broken reference',
    ["UPDATE step_photos SET file_path = '../../records.db'"],
  ],
  ['an impossible date', ["UPDATE jobs SET work_date = '2027-02-30'"]],
  ['an unreadable job snapshot', ["UPDATE jobs SET snapshot = '{'"]],
  [
    'unreadable reminder offsets',
    ["INSERT INTO reminder_settings VALUES ('cleaning', '7')"],
  ],
  [
    'a seal path outside the photos in a job snapshot',
    [
      "UPDATE jobs SET snapshot = replace(snapshot, seal_path, '../../preferences.db')",
    ],
  ],
  [
    'photo paths outside the photos',
    [
      "UPDATE photos SET file_path = '../' || file_path WHERE file_path IN (SELECT photo_path FROM defects)",
      "UPDATE defects SET photo_path = '../' || photo_path",
    ],
  ],
])(
  'a database with %s is refused despite a matching hash',
  async (title, statements) => {
    await expectEntriesRefusal(
      await editDatabase(phone.adapters, entries, statements),
      'backup_altered',
      {path: 'records.db'},
    );
  },
);

test.each([
  '../../records.db',
  '/tmp/records.db',
  '..\\records.db',
  'notes/readme.txt',
])('the entry path %s is refused', async path => {
  // The ZIP writer rejects such names, so a name of the same length is replaced afterwards.
  const placeholder = 'z'.repeat(path.length);
  const editedPath = await writeArchive(phone.adapters, {
    ...entries,
    [placeholder]: 'x',
  });
  const text = fs
    .readFileSync(editedPath, 'latin1')
    .replaceAll(placeholder, path);
  fs.writeFileSync(editedPath, text, 'latin1');

  await expectRefusal(editedPath, 'backup_entry_path', {path});
});

test('too little space is refused when the file is picked', async () => {
  phone.adapters.fileSystem.setFreeByteCount(10.5 * 1024 * 1024);

  await expectRefusal(archivePath, 'storage_full', {
    freeByteCount: expect.any(Number),
  });
});

test('space that ran out after the pick is refused', async () => {
  const candidate = await pickBackupFile(phone, archivePath);
  phone.adapters.fileSystem.setFreeByteCount(0);

  await expect(
    phone.services.restore.restoreBackup(candidate),
  ).rejects.toMatchObject({
    code: 'storage_full',
  });
});

const listPhotos = (count, byteSize) =>
  Array.from({length: count}, (_, index) => ({path: `${index}.jpg`, byteSize}));

test.each([
  ['200,001 entries', listPhotos(200000, 1), 'backup_too_many_entries'],
  ['a photo over 50 MB', listPhotos(1, 50e6 + 1), 'backup_too_large'],
  ['over 100 GB in all', listPhotos(2001, 50e6), 'backup_too_large'],
  [
    'a database over 2 GB',
    [{path: 'records.db', byteSize: 2e9 + 1}],
    'backup_too_large',
  ],
  [
    'a repeated entry',
    [{path: 'manifest.json', byteSize: 1}],
    'backup_entry_path',
  ],
])(
  'a listing with %s is refused before any extraction',
  async (title, listing, code) => {
    const {archive} = phone.adapters;
    archive.listEntries = async () => [
      {path: 'manifest.json', byteSize: 1},
      ...listing,
    ];
    const extractArchive = jest.spyOn(archive, 'extractArchive');

    await expectRefusal(archivePath, code);

    expect(extractArchive).not.toHaveBeenCalled();
  },
);

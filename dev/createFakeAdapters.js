import {createFakeArchive} from './archive.fake';
import {createFakeBilling} from './billing.fake';
import {createFakeCamera} from './camera.fake';
import {createFakeClock} from './clock.fake';
import {createFakeDatabase} from './database.fake';
import {createFakeDocuments} from './documents.fake';
import {createFakeFileSystem} from './fileSystem.fake';
import {createFakeImageProcessor} from './imageProcessor.fake';
import {createFakeNotifications} from './notifications.fake';
import {createFakePdf} from './pdf.fake';
import {createFakePermissions} from './permissions.fake';
import {createFakePhotoLibrary} from './photoLibrary.fake';
import {createFakeShare} from './share.fake';
import {createStorage} from './support/createStorage';

/**
 * Every adapter of docs/adapters.md except `components`, on real files under `dataDirectory`.
 * `dispose()` acts as a process kill; a second call with the same directory is a restart.
 */
export function createFakeAdapters({
  dataDirectory,
  now,
  languageTag = 'en-US',
}) {
  const storage = createStorage(dataDirectory);
  const clock = createFakeClock({now});
  const archive = createFakeArchive({storage});
  const billing = createFakeBilling({storage, clock});
  const database = createFakeDatabase({storage});
  const pdf = createFakePdf({storage});

  return {
    archive,
    billing,
    camera: createFakeCamera({storage}),
    clock,
    database,
    documents: createFakeDocuments({storage}),
    fileSystem: createFakeFileSystem({storage}),
    imageProcessor: createFakeImageProcessor({storage}),
    locale: {getLanguageTag: () => languageTag},
    notifications: createFakeNotifications({storage, clock}),
    pdf,
    permissions: createFakePermissions({storage}),
    photoLibrary: createFakePhotoLibrary({storage}),
    share: createFakeShare({storage}),

    async dispose() {
      billing.dispose();
      await Promise.all([archive.cancel(), database.dispose(), pdf.dispose()]);
    },
  };
}

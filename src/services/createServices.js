import {Mutex} from 'async-mutex';
import {getSchemaVersion, migrateDatabase} from '../database/migrations';
import {openDatabase} from '../database/openDatabase';
import {createDeadlineService} from './deadlines/deadlineService';
import {createJobEntryService} from './jobs/jobEntryService';
import {createJobService} from './jobs/jobService';
import {createPaths} from './paths';
import {createPhotoStore} from './photos/photoStore';
import {createStepPhotoService} from './photos/stepPhotoService';
import {createFirmService} from './registers/firmService';
import {createRegisterService} from './registers/registerService';
import {createLimitService} from './subscription/limitService';
import {createSubscriptionService} from './subscription/subscriptionService';

// Each factory receives the context and the services listed before it.
const SERVICE_FACTORIES = {
  limits: createLimitService,
  subscription: createSubscriptionService,
  photoStore: createPhotoStore,
  registers: createRegisterService,
  firm: createFirmService,
  deadlines: createDeadlineService,
  jobs: createJobService,
  jobEntries: createJobEntryService,
  stepPhotos: createStepPhotoService,
};

async function openRecordsDatabase(adapters, paths) {
  await adapters.fileSystem.makeDirectory(paths.dataDirectory);
  const database = await openDatabase(adapters.database, paths.recordsDatabase);
  try {
    const isNewDatabase = (await getSchemaVersion(database)) === 0;
    await migrateDatabase(database);
    return {database, isNewDatabase};
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens and migrates the database, and resolves the app's use cases by area. */
export async function createServices(adapters) {
  const paths = createPaths(adapters.fileSystem);
  const context = {
    adapters,
    paths,
    ...(await openRecordsDatabase(adapters, paths)),
    // Held while photo files and their rows change or are read as a whole.
    fileLock: new Mutex(),
  };
  const services = {close: () => context.database.close()};
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({...context, ...services});
  }
  return services;
}

import {Mutex} from 'async-mutex';
import {createBackupPicker} from './backup/backupPicker';
import {createBackupService} from './backup/backupService';
import {createBackupStatusService} from './backup/backupStatusService';
import {createCleanupService} from './backup/cleanupService';
import {openRecordsDatabase} from './backup/recordsDatabase';
import {createRecoveryService} from './backup/recoveryService';
import {createRestoreService} from './backup/restoreService';
import {createDeadlineService} from './deadlines/deadlineService';
import {createReminderService} from './deadlines/reminderService';
import {createArchiveQueue} from './files/archiveQueue';
import {createExportFileService} from './files/exportFileService';
import {createJobDetailsService} from './jobs/jobDetailsService';
import {createJobEditor} from './jobs/jobEditor';
import {createJobEntryService} from './jobs/jobEntryService';
import {createJobService} from './jobs/jobService';
import {createTimerService} from './jobs/timerService';
import {createPaths} from './paths';
import {createImageFiles} from './photos/imageFiles';
import {createPhotoService} from './photos/photoService';
import {createPhotoSources} from './photos/photoSources';
import {createPhotoStore} from './photos/photoStore';
import {createStepPhotoService} from './photos/stepPhotoService';
import {createFirmService} from './registers/firmService';
import {createRegisterService} from './registers/registerService';
import {createPeriodExportService} from './report/periodExportService';
import {createReportService} from './report/reportService';
import {createLimitService} from './subscription/limitService';
import {createSubscriptionService} from './subscription/subscriptionService';
import {createCsvExportService} from './transfer/csvExportService';
import {createCsvImportService} from './transfer/csvImportService';
import {createSearchService} from './transfer/searchService';

// Each factory receives the context and the services listed before it.
const SERVICE_FACTORIES = {
  limits: createLimitService,
  archiveQueue: createArchiveQueue,
  exportFiles: createExportFileService,
  subscription: createSubscriptionService,
  imageFiles: createImageFiles,
  photoStore: createPhotoStore,
  photoSources: createPhotoSources,
  photos: createPhotoService,
  registers: createRegisterService,
  csvExport: createCsvExportService,
  csvImport: createCsvImportService,
  search: createSearchService,
  firm: createFirmService,
  deadlines: createDeadlineService,
  reminders: createReminderService,
  jobEditor: createJobEditor,
  jobs: createJobService,
  jobDetails: createJobDetailsService,
  timers: createTimerService,
  jobEntries: createJobEntryService,
  stepPhotos: createStepPhotoService,
  reports: createReportService,
  periodExport: createPeriodExportService,
  recovery: createRecoveryService,
  backupStatus: createBackupStatusService,
  backup: createBackupService,
  backupPicker: createBackupPicker,
  restore: createRestoreService,
  cleanup: createCleanupService,
};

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

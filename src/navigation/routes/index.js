import {BACKUP_ROUTES} from './backup';
import {JOBS_ROUTES} from './jobs';
import {PHOTOS_ROUTES} from './photos';
import {REGISTERS_ROUTES} from './registers';
import {REPORT_ROUTES} from './report';
import {SETTINGS_ROUTES} from './settings';
import {SUBSCRIPTION_ROUTES} from './subscription';
import {TRANSFER_ROUTES} from './transfer';

/** The component of each stack route, by route name. */
export const ROUTES = {
  ...BACKUP_ROUTES,
  ...JOBS_ROUTES,
  ...PHOTOS_ROUTES,
  ...REGISTERS_ROUTES,
  ...REPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...SUBSCRIPTION_ROUTES,
  ...TRANSFER_ROUTES,
};

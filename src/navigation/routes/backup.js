import {BackupScreen} from '../../screens/backup/BackupScreen';
import {RestoreScreen} from '../../screens/backup/RestoreScreen';

export const BACKUP_ROUTES = {Backup: BackupScreen, Restore: RestoreScreen};

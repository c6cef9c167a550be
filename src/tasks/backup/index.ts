export {MAX_BACKUP_MB, type Backup} from './backupFormat';
export {exportCsv} from './exportCsv';
export {readBackup, type BackupRefusal} from './readBackup';
export {applyRestore, planRestore, type RestorePlan} from './restore';
export {writeBackup} from './writeBackup';

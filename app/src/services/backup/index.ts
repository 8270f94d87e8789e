export { exportBackup, pickBackup } from './file';
export { MAX_BACKUP_MB, type RestoreProblem } from './format';
export { restoreBackup, type RestoreMode } from './restore';

export {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MB,
  readBackup,
  writeBackup,
  type BackupProblem,
} from './format';
export { restoreBackup, type RestoreMode } from './restore';

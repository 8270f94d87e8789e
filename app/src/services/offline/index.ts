export { readLineCopy, readStopCopy, type StopCopy } from './copies';
export { refreshOfflineCopies } from './refresh';

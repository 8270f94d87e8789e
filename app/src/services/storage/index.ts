export { newId } from './new-id';
export { packState, storedState, unpackState } from './stored-state';
export { useStorageTrouble } from './trouble';

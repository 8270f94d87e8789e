export { PLACE_ICONS } from './place-icons';
export { SaveButton } from './SaveButton';
export { SavedLineRow, SavedPlaceRow, SavedStopRow } from './SavedRows';
export { sayOutcome } from './say-outcome';
export { StorageNotice } from './StorageNotice';

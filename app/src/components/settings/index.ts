export { LANGUAGE_NAMES, RegionChooser } from './RegionChooser';

export { LookChooser } from './LookChooser';

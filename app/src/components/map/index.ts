export { WalkMap } from './WalkMap';

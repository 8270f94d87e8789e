export { RequestFailure } from './RequestFailure';

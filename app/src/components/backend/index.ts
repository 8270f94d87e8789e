export { Awaiting, RequestFailure } from './RequestFailure';

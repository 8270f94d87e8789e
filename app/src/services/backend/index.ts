export { backendAddress } from './address';
export { backend } from './client';
export { BackendFailure, failureCode, hasLeftFeed, type FailureCode } from './failure';
export { queryClient } from './query-client';

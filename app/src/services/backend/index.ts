export { backendAddress } from './address';
export { backend } from './client';
export { BackendFailure, failureCode, type FailureCode } from './failure';
export { queryClient } from './query-client';

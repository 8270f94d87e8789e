export type { Planner, RequestContext } from './types.ts';

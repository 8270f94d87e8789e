export { buildChanges } from './changes/build-changes.ts';
export type { ChangeData } from './changes/change-data.ts';
export { openPlanner } from './planner.ts';
export type { Planner, RequestContext } from './types.ts';

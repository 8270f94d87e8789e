import { changeDraft, usePlanDraft, type ChosenEnd } from '@/stores/plan-draft';
import { openTab } from './navigate';

/** Opens Plan with its destination filled in. */
export function planTripTo(to: ChosenEnd): void {
  changeDraft({ to, from: usePlanDraft.getState().from ?? 'here' });
  openTab('Plan');
}

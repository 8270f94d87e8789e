import { openTab } from '@/navigation';
import { changeDraft, usePlanDraft, type ChosenEnd } from '@/stores/plan-draft';

/** Opens Plan with its destination filled in. */
export function planTripTo(to: ChosenEnd): void {
  changeDraft({ to, from: usePlanDraft.getState().from ?? 'here' });
  openTab('Plan');
}

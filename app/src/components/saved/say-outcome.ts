import { announce } from '@/components/ui';
import { i18n } from '@/i18n';
import { say } from '@/services/speaker';
import type { SaveOutcome } from '@/stores/saved';

/** A save that worked is told to screen readers only; one that did not is said to everyone. */
export function sayOutcome(outcome: SaveOutcome, name: string): void {
  (outcome === 'saved' ? announce : say)(i18n.t(`saved.outcome.${outcome}`, { name }));
}

import { MAX_DIAGNOSTIC_COUNT, type DiagnosticEvent, type Diagnostics } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { Platform } from 'react-native';
import { backend } from '@/services/backend/client';
import { useSettings } from '@/stores/settings';

const BATCH_MS = MINUTE_MS;

let counts: Diagnostics['counts'] | null = null;

function send() {
  const batch = counts;
  counts = null;
  if (!batch || !useSettings.getState().diagnostics) return;
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  // Counts are never stored, so a batch that cannot be sent is dropped.
  backend.diagnostics({ platform, counts: batch }).catch(() => {});
}

/** Counts an event for the next batch, only if the rider has turned diagnostics on. */
export function countEvent(event: DiagnosticEvent): void {
  if (!useSettings.getState().diagnostics) return;
  if (!counts) setTimeout(send, BATCH_MS);
  counts = { ...counts, [event]: Math.min((counts?.[event] ?? 0) + 1, MAX_DIAGNOSTIC_COUNT) };
}

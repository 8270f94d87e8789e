import {
  foreground,
  isWindowless,
  notifications,
  onShake,
  tracking,
  type Unsubscribe,
} from '@/services/device';
import { findVoices, untilSaid } from '@/services/speaker';
import { storesReady } from '@/stores/hydration';
import { useSettings } from '@/stores/settings';
import { receiveFixes, resumeTrip, reviewPhone, reviewSettings } from './guided-trip';
import { send } from './session';
import { setUpNotices } from './trip-notices';
import { whereAmI } from './where-am-i';

// Runs as the bundle loads. The system may wake the app for a fix with no screen at all, and it
// unregisters a task that is not defined by then.

let stopShake: Unsubscribe | undefined;

function followShakeSetting(): void {
  stopShake?.();
  stopShake = useSettings.getState().shake ? onShake(whereAmI) : undefined;
}

async function launch(): Promise<void> {
  await storesReady;
  setUpNotices();
  followShakeSetting();
  useSettings.subscribe((settings, before) => {
    if (settings.language !== before.language) setUpNotices();
    if (settings.shake !== before.shake) followShakeSetting();
    void reviewSettings();
  });
  foreground.onChange((isActive) => {
    if (!isActive) return;
    void findVoices().then(reviewSettings);
    void reviewPhone();
  });
  await resumeTrip();
}

// A trip that fails to resume must not take the next one's fixes down with it.
const launched = launch().catch(console.error);

tracking.deliverTo(async (fixes) => {
  await launched;
  receiveFixes(fixes);
  // Otherwise the next runtime would find the sentence unfinished, and begin it again.
  if (isWindowless()) await untilSaid();
});

notifications.onAction(async (action) => {
  await launched;
  if (action === 'repeat') send({ type: 'repeat' });
  else whereAmI();
});

import { simulateTrip, type Fix } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import type { Backend } from '../../server/src/__tests__/support/index.ts';
import type { RunningApp } from './open-app.ts';

/** Keeps each stretch short enough for the backend's clock to stay close to the page's. */
const FIXES_A_STRETCH = 20;

/** The options that the app is given next. Call it before the press that plans them. */
export const nextPlans = async ({ page }: RunningApp): Promise<Itinerary[]> =>
  (await page.waitForResponse((response) => response.url().endsWith('/plan'))).json();

/** Where a rider who follows the itinerary is, second by second. */
export const fixesAlong = (itinerary: Itinerary): Fix[] =>
  simulateTrip(itinerary).events.flatMap((event) => (event.type === 'fixes' ? event.fixes : []));

/** Moves the page's position and both clocks through these fixes, as fast as the app speaks. */
export async function travel({ page }: RunningApp, backend: Backend, fixes: Fix[]): Promise<void> {
  for (let first = 0; first < fixes.length; first += FIXES_A_STRETCH) {
    const stretch = fixes.slice(first, first + FIXES_A_STRETCH);
    backend.setTime(stretch[0].time);
    await page.evaluate(async (readings) => {
      const { spoken, setTime, moveTo } = window.fakePhone;
      const pause = () => new Promise((resolve) => setTimeout(resolve));
      for (const { time, accuracy, ...fix } of readings) {
        setTime(time);
        moveTo({ ...fix, accuracy: accuracy ?? undefined });
        // Sentences end one timer after they begin, so wait until no new one does.
        for (let count = -1; count < spoken.length; await pause()) count = spoken.length;
      }
    }, stretch);
  }
}

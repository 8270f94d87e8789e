import type { GuidanceRequest, Happening } from '@transit/core/guidance';
import type { PlanOption } from '@transit/core/model';
import { backend, failureCode } from '@/services/backend';

async function ask(wish: GuidanceRequest, option: PlanOption): Promise<Happening> {
  const requestId = wish.id;
  switch (wish.type) {
    case 'arrivals':
      return {
        type: 'arrivals',
        stopId: wish.stopId,
        arrivals: await backend.arrivals(wish.stopId),
      };
    case 'walk':
      return { type: 'newWalk', requestId, leg: await backend.walk(wish.request) };
    case 'plan': {
      const plans = await backend.plan(wish.request);
      // A rider who chose less walking still wants it after a missed bus.
      const itinerary = plans.find((plan) => plan.option === option) ?? plans[0];
      return itinerary
        ? { type: 'newPlan', requestId, itinerary }
        : { type: 'requestFailed', requestId, cause: 'noRoute' };
    }
  }
}

/** The backend's answer to a wish of the engine, as the event that carries it. Never rejects. */
export const answerTo = (wish: GuidanceRequest, option: PlanOption): Promise<Happening> =>
  ask(wish, option).catch((error: unknown) => ({
    type: 'requestFailed',
    requestId: wish.id,
    cause: failureCode(error) === 'noConnection' ? 'noConnection' : 'noRoute',
  }));

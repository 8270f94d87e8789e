import { randomUUID } from 'node:crypto';
import type { Itinerary, Leg, UtcOffsets } from '@transit/core/model';
import { DAY_MS, MINUTE_MS } from '@transit/core/time';
import { transfersOf, type Route } from '../search/route.ts';
import type { TripAsked } from './legs.ts';
import type { Winner } from './ranking.ts';

/** An option whose duration has yet to be counted. */
export type Card = Omit<Itinerary, 'durationMin'>;

/** The offsets in force from the trip's start to a day after its end, in case it runs late. */
function offsetsDuring(offsets: UtcOffsets, departAt: string, arriveAt: string): UtcOffsets {
  const lastBy = (ms: number) =>
    Math.max(
      0,
      offsets.findLastIndex(({ from }) => Date.parse(from) <= ms),
    );
  return offsets.slice(lastBy(Date.parse(departAt)), lastBy(Date.parse(arriveAt) + DAY_MS) + 1);
}

export function cardsOf(
  winners: Winner[],
  legsOf: (route: Route) => Leg[],
  offsets: UtcOffsets,
): Card[] {
  const cards: Card[] = [];
  for (const { option, route } of winners) {
    const same: Card | undefined = cards[winners.findIndex((winner) => winner.route === route)];
    const legs = same?.legs ?? legsOf(route);
    const walks = legs.filter(({ type }) => type === 'walk');
    const { departAt } = legs[0];
    const { arriveAt } = legs[legs.length - 1];
    cards.push({
      id: randomUUID(),
      option,
      legs,
      transfers: transfersOf(route),
      walkM: walks.reduce((sum, { distanceM }) => sum + distanceM, 0),
      hasNoPavement: walks.some(({ steps }) => steps.some(({ kind }) => kind === 'noPavement')),
      departAt,
      arriveAt,
      sameAs: same?.option ?? null,
      utcOffsets: offsetsDuring(offsets, departAt, arriveAt),
    });
  }
  return cards;
}

/** From the time asked to the first departure; for arrive-by, back to the last arrival. */
export const waitMsBefore = (cards: Card[], { askedMs, arriveBy }: TripAsked): number =>
  Math.min(
    ...cards.map((card) =>
      Math.abs(Date.parse(arriveBy ? card.arriveAt : card.departAt) - askedMs),
    ),
  );

/** Counts each duration from the time asked, less a long wait that all the cards share. */
export function withDurations(cards: Card[], asked: TripAsked, longWaitMs = 0): Itinerary[] {
  return cards.map((card) => {
    const farEndMs = Date.parse(asked.arriveBy ? card.departAt : card.arriveAt);
    const durationMin = Math.ceil((Math.abs(farEndMs - asked.askedMs) - longWaitMs) / MINUTE_MS);
    return { ...card, durationMin, ...(longWaitMs > 0 && { isAfterLongWait: true }) };
  });
}

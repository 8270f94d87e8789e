import { turnBetween } from '@transit/core/geo';
import { bearingOf, lengthOf, spotAlong } from '../../server/src/streets/plane.ts';
import { placeOf, type Tally, type Walked } from './walked.ts';

const LOOK_M = 12;
/** Vertices are rounded to about a metre, so shorter stretches have no bearing to judge by. */
const SHORTEST_M = 4;
const CONTRARY_DEGREES = 20;
/** Past this the walk turns back on itself, by either hand. */
const ABOUT_TURN_DEGREES = 150;

/** Turns whose left or right is contrary to how the decoded line bends there. */
export function turnsAgainstLine(walks: Walked[]): Tally {
  const result: Tally = { count: 0, misses: [] };
  for (const { steps, line, from, to } of walks) {
    const turns = steps.filter(({ turn }) => turn);
    turns.forEach(({ turn = '', atM = 0 }, i) => {
      const backM = Math.min(LOOK_M, atM - (turns[i - 1]?.atM ?? 0));
      const onM = Math.min(LOOK_M, (turns[i + 1]?.atM ?? lengthOf(line)) - atM);
      if (Math.min(backM, onM) < SHORTEST_M) return;
      const [before, here, after] = [-backM, 0, onM].map((m) => spotAlong(line, atM + m));
      const degrees = turnBetween(bearingOf(before, here), bearingOf(here, after));
      const asSaid = /left/i.test(turn) ? -degrees : degrees;
      result.count++;
      if (asSaid < -CONTRARY_DEGREES && asSaid > -ABOUT_TURN_DEGREES) {
        result.misses.push(`${placeOf(from, to)} ${Math.round(atM)} m`);
      }
    });
  }
  return result;
}

import type { Chance } from '@transit/core/chance';
import type { Reception, SimulationOptions, Traffic } from '@transit/core/guidance';

const CITY_TRAFFIC: Traffic = { redLight: 0.4, jam: 0.08, maxLateSeconds: 360, runningError: 0.1 };

/** A third of phones give speeds, a third give them now and then, and a third never. */
const unknowns = (chance: Chance): Reception['unknownAs'] =>
  chance.pick(
    [null, 0.3, 1].map((share) =>
      share === null ? null : { value: chance.pick([null, -1, 0]), share },
    ),
  );

const rider = (chance: Chance, reception: Reception): SimulationOptions => ({
  seed: Math.floor(chance.next() * 2 ** 31),
  traffic: CITY_TRAFFIC,
  walkingSpeed: chance.between(0.9, 1.5),
  reception,
});

/** A phone in a pocket in a city: stated accuracies of 5 to 13 m. */
export const everyday = (chance: Chance): SimulationOptions =>
  rider(chance, {
    driftM: chance.between(3, 8),
    driftSeconds: chance.between(15, 60),
    jitterM: chance.between(0.5, 2.5),
    claimedAccuracy: 1,
    unknownAs: unknowns(chance),
    secondsPerFix: 1,
    gaps: { rate: 1 / 400, maxSeconds: 25 },
    batches: { rate: 1 / 200, maxSeconds: 10 },
    jumps: { rate: 0, maxSeconds: 0, maxM: 0 },
  });

/** Twice the error, understated or unstated, with sparse fixes, long gaps and sudden jumps. */
export const harsh = (chance: Chance): SimulationOptions =>
  rider(chance, {
    driftM: chance.between(6, 15),
    driftSeconds: chance.between(5, 120),
    jitterM: chance.between(1, 7),
    claimedAccuracy: chance.pick([1, 1, 0.7, null]),
    unknownAs: unknowns(chance),
    secondsPerFix: chance.pick([1, 1, 2, 5]),
    gaps: { rate: 1 / 300, maxSeconds: 60 },
    batches: { rate: 1 / 150, maxSeconds: 30 },
    jumps: { rate: 1 / 300, maxSeconds: 10, maxM: 400 },
  });

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../time/index.ts';
import {
  guidanceStateSchema,
  guide,
  pendingRequests,
  PERFECT_RECEPTION,
  playEvents,
  scheduledAlerts,
  simulateTrip,
  spokenLocation,
  tripView,
  type Fix,
  type GuidanceEvent,
  type Happening,
} from '../index.ts';
import { at, eastboundRide, itineraryOf, NOON, planned, walkLeg } from './support/itineraries.ts';
import { cuesAcrossDeaths } from './support/restoring.ts';
import { Rider } from './support/rider.ts';

const after = (seconds: number) => NOON + seconds * SECOND_MS;
const firstWalk = walkLeg(
  [at(0, -150), at(0, -5)],
  [{ kind: 'crossing', atM: 80, street: 'бул. Витоша' }],
  { toName: 'Орлов мост' },
);
const trip = itineraryOf(
  firstWalk,
  eastboundRide([0, 400, 800, 1000], { leavesAt: after(180) }),
  eastboundRide([1000, 1500], { mode: 'tram', leavesAt: after(480) }),
  walkLeg([at(1500, -5), at(1600, -5)]),
  eastboundRide([1600, 2600, 3600], { mode: 'metro', leavesAt: after(780), hopSeconds: 100 }),
  walkLeg([at(3600), at(3600, 100)]),
);
const onFoot = (settings = {}) => new Rider(itineraryOf(firstWalk), at(0, -150), settings);
const fixAt = (northM: number, time: number): Fix => ({ ...at(0, northM), time, accuracy: 5 });

describe('trip states', () => {
  it('goes from planned to active on Start, and ignores fixes before that', () => {
    const early = guide(planned(trip), { type: 'fixes', fixes: [fixAt(-90, NOON)], at: NOON });
    expect([early.state.progress.status, early.cues]).toEqual(['planned', []]);
    expect(guide(early.state, { type: 'start', at: NOON }).state.progress).toMatchObject({
      status: 'active',
      startedAt: NOON,
    });
  });

  it('is silent while paused, says so, and picks up where the rider now is', () => {
    const rider = onFoot().forget().send({ type: 'pause' }).walk(at(0, -90));
    expect(rider.cues.map(({ text }) => text)).toEqual([
      'Trip paused. Alerts are off until you resume.',
    ]);
    expect(rider.send({ type: 'resume' }).kinds).toEqual(['status', 'status', 'crossing']);
  });

  it('says nothing after End trip', () => {
    const rider = onFoot()
      .forget()
      .send({ type: 'end' })
      .walk(at(0, -5))
      .tick(100)
      .send({ type: 'resume' });
    expect([rider.view.status, rider.kinds]).toEqual(['ended', ['status']]);
  });

  it('ignores a button of another phase', () => {
    expect(
      onFoot().forget().send({ type: 'imOff' }).send({ type: 'atStation', callIndex: 1 }).cues,
    ).toEqual([]);
  });
});

describe('answers', () => {
  it('repeats the instruction as it is now', () => {
    expect(onFoot().walk(at(0, -110)).send({ type: 'repeat' }).heard('answer')).toEqual([
      'Walk 100 metres to Orlov most. The way is ahead. Crossing ahead, in 40 metres: bulevard Vitosha.',
    ]);
  });

  it('says the street, the nearest stop and the next instruction', () => {
    const nearby = { name: 'Поща', distanceM: 62, fromStreet: 'Шипка' };
    const place = 'You are on Shipka. The nearest stop is Poshta, 60 metres away.';
    expect(spokenLocation(nearby, 'en')).toBe(place);
    expect(onFoot().send({ type: 'whereAmI', nearby }).heard('answer')[0]).toContain(
      `${place} Walk 150 metres`,
    );
    expect(
      new Rider(trip, at(0, -150)).stand(2).send({ type: 'whereAmI' }).heard('answer')[0],
    ).toMatch(/^The nearest stop of your trip is Alder, 150 metres away\./);
  });

  it('speaks English with transliterated names where there is no Bulgarian voice', () => {
    expect(onFoot({ language: 'bg' }).appear(at(0, -95)).cues.at(-1)).toMatchObject({
      text: 'Crossing ahead, in 25 metres: bulevard Vitosha.',
      shownText: 'Предстои пресичане, след 25 метра: бул. Витоша.',
    });
  });
});

describe('fixes as phones deliver them', () => {
  const batch = Array.from({ length: 100 }, (_, second) =>
    fixAt(-150 + 1.2 * second, after(second + 1)),
  );
  const delivered = (fixes: Fix[], seconds: number) =>
    Object.assign(onFoot().forget(), { now: after(seconds) }).send({ type: 'fixes', fixes });

  it('sorts a batch and drops its repeats', () => {
    const some = batch.slice(0, 50);
    expect(delivered([...some].reverse().concat(some), 50).state).toEqual(
      delivered(some, 50).state,
    );
  });

  it('does not voice what a late batch has already passed, nor a stale place', () => {
    expect(delivered(batch, 100).heard('crossing')).toEqual([]);
    expect(delivered(batch.slice(0, 50), 75).heard('crossing')).toEqual([]);
    expect(delivered(batch.slice(0, 50), 51).heard('crossing')).toHaveLength(1);
  });

  it.each([-7200, -120, 120, 7200])(
    "still guides when the phone's clock is %d s out",
    (seconds) => {
      const events = batch.map((fix): GuidanceEvent => ({
        type: 'fixes',
        fixes: [fix],
        at: fix.time + seconds * SECOND_MS,
      }));
      const { cues } = playEvents(planned(itineraryOf(firstWalk)), [
        { type: 'start', at: after(seconds) },
        ...events,
      ]);
      expect(cues.filter(({ kind }) => kind === 'crossing')).toHaveLength(1);
    },
  );

  it('survives a fix that is not a place or a time', () => {
    const broken = [
      fixAt(NaN, after(1)),
      fixAt(-150, NaN),
      { ...fixAt(-150, after(1)), accuracy: NaN },
    ];
    expect(delivered(broken, 1).restore().walk(at(0, -5)).view.status).toBe('arrived');
  });
});

describe('a whole trip', () => {
  const noisy = (seed: number) =>
    simulateTrip(trip, {
      seed,
      traffic: { redLight: 0.4, jam: 0.1, maxLateSeconds: 60, runningError: 0.1 },
      reception: {
        ...PERFECT_RECEPTION,
        driftM: 5,
        jitterM: 2,
        gaps: { rate: 0.005, maxSeconds: 20 },
        batches: { rate: 0.01, maxSeconds: 15 },
      },
    }).events;

  it.each(['en', 'bg'] as const)(
    'is practised to the end in %s, and never goes back to a leg',
    (language) => {
      const { state, cues } = playEvents(
        planned(trip, { language, speechLanguage: language }),
        simulateTrip(trip).events,
      );
      const legs = cues.map(({ legIndex }) => legIndex);
      expect(state.progress.status).toBe('arrived');
      expect(legs).toEqual([...legs].sort());
      expect(cues.filter(({ kind }) => kind === 'getOff').map(({ legIndex }) => legIndex)).toEqual([
        1, 2, 4,
      ]);
      expect(
        cues.filter(({ text }) =>
          /undefined|null|NaN|\b0 мет|\b0 met|cross now|safe|\.\./i.test(text),
        ),
      ).toEqual([]);
    },
  );

  it('gives the same cues when saved and restored at any fix', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.array(fc.nat(1200), { minLength: 1, maxLength: 30 }),
        (seed, deaths) => {
          const events = noisy(seed);
          expect(cuesAcrossDeaths(planned(trip), events, deaths)).toEqual(
            playEvents(planned(trip), events).cues,
          );
        },
      ),
      { seed: 1, numRuns: 15 },
    );
  });

  it('stays sound whatever is pressed, whenever', () => {
    const types = [
      'pause',
      'resume',
      'repeat',
      'whereAmI',
      'imHere',
      'imOnBoard',
      'imOff',
      'stillOnBoard',
      'walkToStop',
      'findNewPlan',
    ] as const;
    const press = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...types).map((type): Happening => ({ type })) },
      fc
        .integer({ min: -1, max: 5 })
        .map((callIndex): Happening => ({ type: 'atStation', callIndex })),
    );
    fc.assert(
      fc.property(
        fc.nat(),
        fc.array(fc.tuple(fc.nat(1100), press), { maxLength: 25, size: 'max' }),
        (seed, presses) => {
          const pressed = presses.map(([second, happening]) => ({
            ...happening,
            at: after(second),
          }));
          let state = planned(trip);
          for (const event of [...noisy(seed), ...pressed].sort((a, b) => a.at - b.at)) {
            const step = guide(state, event);
            state = step.state;
            if (step.cues.length === 0) continue;
            const outputs = [
              step.cues,
              tripView(state).headline,
              pendingRequests(state),
              scheduledAlerts(state),
            ];
            expect(JSON.stringify(outputs)).not.toMatch(/undefined|NaN/);
            expect(guidanceStateSchema.safeParse(state).error).toBeUndefined();
          }
        },
      ),
      { seed: 2, numRuns: 25 },
    );
  });

  it('refuses progress that was saved with another plan or version', () => {
    const { plan, progress } = onFoot().state;
    expect(
      guidanceStateSchema.safeParse({ plan: { ...plan, revision: 1 }, progress }).success,
    ).toBe(false);
    expect(
      guidanceStateSchema.safeParse({ plan, progress: { ...progress, version: 0 } }).success,
    ).toBe(false);
  });
});

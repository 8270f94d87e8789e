import { describe, expect, it } from 'vitest';
import { relativeDirection } from '../sensing/heading.ts';
import { at, eastboundRide, itineraryOf, NOON, walkLeg } from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const crossing = { kind: 'crossing', atM: 100, street: 'Shipka', crossing: 'signalled' } as const;
const straight = (...rest: Parameters<typeof walkLeg> extends [unknown, ...infer R] ? R : never) =>
  new Rider(itineraryOf(walkLeg([at(0), at(500)], ...rest)), at(0));
const corner = () =>
  new Rider(
    itineraryOf(
      walkLeg(
        [at(0), at(100), at(100, 200)],
        [{ kind: 'turn', atM: 100, turn: 'left', street: 'Oborishte' }],
      ),
    ),
    at(0),
  );

describe('sparse fixes', () => {
  it('warn of a crossing early when the next fix could come only at the kerb', () => {
    const rider = straight([crossing]);
    [13, 41, 69].forEach((metres) => rider.appear(at(metres), 20, { speed: 1.4, course: 90 }));
    expect(rider.heard('crossing')).toHaveLength(1);
  });
});

describe('the start of a walk', () => {
  it('names the stop, the distance, the street and the side, and no hand with no heading', () => {
    const leg = walkLeg([at(0), at(0, 230)], [{ kind: 'straight', atM: 0, street: 'Shipka' }], {
      toName: 'Alder',
      streetSide: 'right',
    });
    expect(new Rider(itineraryOf(leg, eastboundRide([0, 500])), at(0)).heard('walk')).toEqual([
      'Walk 250 metres to the stop Alder. Walk north along Shipka. The stop will be on the right side of the street.',
    ]);
  });

  it.each([
    [45, 'ahead'],
    [46, 'right'],
    [135, 'right'],
    [136, 'behind'],
    [224, 'behind'],
    [225, 'left'],
    [315, 'ahead'],
  ])('calls a bearing %d° from the heading "%s"', (turn, direction) =>
    expect(relativeDirection(350, (350 + turn) % 360)).toBe(direction),
  );

  it('goes by the compass while the phone is held, and by nothing once it is put away', () => {
    const rider = straight().stand(2).send({ type: 'heading', degrees: 0 });
    expect(rider.view.card).toMatchObject({ direction: 'right' });
    expect(rider.stand(10).view.card).toMatchObject({ direction: null });
  });
});

describe('warnings', () => {
  it('says "Crossing ahead" for a single fix 25 m before it', () => {
    expect(straight([crossing]).appear(at(75)).heard('crossing')).toEqual([
      'Crossing ahead, in 25 metres: Shipka, with traffic lights.',
    ]);
  });

  it('comes once, at 30 m, however the fixes wobble about that line', () => {
    const rider = straight([crossing]).walk(at(68));
    expect(rider.heard('crossing')).toEqual([]);
    rider.walk(at(73), at(66), at(74), at(67), at(140));
    expect(rider.cues.filter(({ kind }) => kind === 'crossing')).toMatchObject([
      {
        priority: 'critical',
        vibration: 'crossing',
        notification: { channel: 'alert', title: 'Crossing ahead' },
      },
    ]);
  });

  it('measures along the path, not across a block', () => {
    const leg = walkLeg([at(0), at(200), at(200, 20), at(0, 20)], [{ ...crossing, atM: 400 }]);
    const rider = new Rider(itineraryOf(leg), at(0)).walk(at(200), at(200, 20), at(60, 20));
    expect(rider.heard('crossing', 'arrived')).toEqual([]);
    expect(rider.walk(at(40, 20)).heard('crossing')).toHaveLength(1);
  });

  it('merges close points in the order that they are done, with the crossing up front', () => {
    const rider = straight([
      { kind: 'turn', atM: 100, turn: 'right' },
      crossing,
      { kind: 'turn', atM: 112, turn: 'left' },
    ]).appear(at(70.5));
    expect(rider.heard('crossing', 'turn')).toEqual([
      'Crossing ahead, in 30 metres. First turn right. Then the crossing: Shipka, with traffic lights. Then turn left.',
    ]);
  });

  it('leaves out of a merged message a point that is surely behind', () => {
    const jog = () =>
      straight([
        { kind: 'turn', atM: 100, turn: 'left' },
        { kind: 'turn', atM: 114, turn: 'right' },
      ]);
    const rider = jog().walk(at(103));
    expect(rider.view.card).toMatchObject({
      next: { turn: null, text: 'Turn ahead: turn left. Then turn right.' },
    });
    rider.walk(at(110)).send({ type: 'repeat' });
    expect(rider.view.card).toMatchObject({ next: { turn: 'right' } });
    expect(rider.heard('answer')[0]).toMatch(/ Turn ahead: turn right\.$/);
    expect(jog().walk(at(60)).appear(at(110), 28).heard('turn')).toEqual([
      'Turn ahead: turn right.',
    ]);
  });

  it('sets a second turn apart from one that is still to be made', () => {
    const turns = [100, 120].map((atM) => ({ kind: 'turn', atM, turn: 'left' }) as const);
    expect(straight(turns).walk(at(95)).heard('turn')[1]).toBe(
      'Turn ahead, in 30 metres, after the first turn: turn left.',
    );
  });

  it('does not call two crossings "the first"', () => {
    const turn = { kind: 'turn', atM: 125, turn: 'right' } as const;
    expect(
      straight([crossing, { ...crossing, atM: 112 }, turn])
        .walk(at(97))
        .heard('turn'),
    ).toEqual(['Turn ahead, in 30 metres, after the crossings: turn right.']);
  });

  it('reminds at a turn in other words, but not on a poor fix', () => {
    expect(corner().walk(at(100), at(100, 20)).heard('turn', 'reminder')).toEqual([
      'Turn ahead, in 30 metres: turn left onto Oborishte.',
      'About here, turn left.',
    ]);
    const poor = Object.assign(corner(), { quirks: { accuracy: 25 } });
    expect(poor.walk(at(100), at(100, 20)).heard('turn', 'reminder')).toHaveLength(1);
  });

  it.each([
    [[{ ...crossing, atM: 85 }], crossing, 'Between the two crossings, turn left.'],
    [[{ ...crossing, atM: 85 }], { ...crossing, atM: 200 }, 'After the crossing, turn left.'],
    [
      [],
      { kind: 'straight', atM: 103, feature: 'stepsDown' },
      'About here, turn left. Then steps down.',
    ],
  ] as const)('sets a reminder among the points beside its turn', (before, after, words) => {
    const rider = straight([...before, { kind: 'turn', atM: 100, turn: 'left' }, after]);
    expect(rider.walk(at(100)).heard('reminder')).toEqual([words]);
  });

  it('warns of a stretch with no pavement, and shows it while it lasts', () => {
    const rider = straight([{ kind: 'noPavement', atM: 100, lengthM: 150 }]).walk(at(150));
    expect(rider.heard('noPavement')).toEqual([
      'No pavement ahead, in 30 metres. It lasts 150 metres. Listen for traffic.',
    ]);
    expect(rider.view.card).toMatchObject({ isWithoutPavement: true });
  });

  it('finds a bare step by its position and speaks its own instruction', () => {
    const leg = walkLeg([at(0), at(500)]);
    leg.steps = [{ kind: 'turn', ...at(200), instruction: 'Turn left at the kiosk.' }];
    expect(new Rider(itineraryOf(leg), at(0)).walk(at(175)).heard('turn')).toEqual([
      'Turn ahead, in 30 metres: Turn left at the kiosk.',
    ]);
  });

  it('reassures on a long straight once a minute, and has no prompt for path joins', () => {
    const joins = Array.from(
      { length: 10 },
      (_, index) => ({ kind: 'straight', atM: 40 * index }) as const,
    );
    const { cues, kinds } = straight(joins).walk(at(500));
    expect(new Set(kinds)).toEqual(new Set(['walk', 'reassure', 'arrived']));
    const silences = cues.slice(1).map((cue, index) => cue.at - cues[index]!.at);
    expect(Math.max(...silences)).toBe(60_000);
  });

  it('shows a distance that does not flicker between two values', () => {
    const rider = straight().walk(at(420));
    const shown = [418, 423, 419, 424, 417].map((eastM) => rider.appear(at(eastM)).view.card);
    expect(shown).toMatchObject([80, 75, 75, 75, 75].map((distanceM) => ({ distanceM })));
  });
});

describe('at a kerb', () => {
  it('never says "Keep going"', () => {
    expect(straight([crossing]).walk(at(98)).forget().stand(45).heard('reassure')).toEqual([
      '400 metres to Library.',
    ]);
  });

  it('names the crossing on Repeat, though the fix seems past it', () => {
    const rider = straight([crossing, { ...crossing, atM: 250 }])
      .walk(at(103))
      .stand(10);
    expect(rider.send({ type: 'repeat' }).heard('answer')[0]).toMatch(
      /^You are by a crossing: Shipka, with traffic lights\. /,
    );
  });

  it.each([
    [[crossing], 'If you have not crossed yet, it is beyond the crossing.'],
    [[], 'It is about 20 metres further on.'],
  ])('says what may be left of a walk to a stop', (steps, words) => {
    const legs = [walkLeg([at(0), at(114)], steps), eastboundRide([114, 900])];
    const rider = new Rider(itineraryOf(...legs), at(0)).walk(at(110));
    expect(rider.heard('wait')[0]).toContain(`You have reached the stop Alder. ${words} Wait for`);
  });
});

describe('the way on', () => {
  const corrections = (rider: Rider) =>
    rider.heard('reassure', 'offRoute').filter((text) => /way is|wrong way/.test(text));

  it('is not corrected for a course that is out, while the rider keeps to the path', () => {
    const rider = Object.assign(straight(), { quirks: { course: 145 } }).walk(at(200));
    expect(corrections(rider)).toEqual([]);
    expect(rider.view.card).toMatchObject({ direction: 'ahead' });
  });

  it.each([
    [at(0, 15), 'The way is to your right.'],
    [at(-15), 'The way is behind you.'],
  ])('is corrected once the rider has plainly set off another way', (point, words) => {
    expect(straight().walk(point).heard('reassure')).toEqual([words]);
  });

  it('is not taken from fixes that drift while the rider stands', () => {
    const rider = straight().walk(at(100)).stand(3);
    for (let eastM = 99; eastM > 85; eastM--) rider.appear(at(eastM), 1, { speed: 0 });
    expect(rider.view.card).toMatchObject({ direction: null });
  });

  it('gives no side, and no turn that is made, to a rider whose fix lags round a corner', () => {
    const rider = corner().walk(at(100), at(100, 6)).appear(at(97), 1, { speed: 1.3, course: 1 });
    expect(rider.send({ type: 'repeat' }).heard('answer')[0]).not.toMatch(/left|right/);
  });

  it('starts on the near side of a walk that crosses the street and comes back', () => {
    const back = walkLeg(
      [at(500, -5), at(470, -5), at(470, 8), at(700, 8)],
      [{ ...crossing, atM: 30 }],
    );
    const rider = new Rider(itineraryOf(eastboundRide([0, 500]), back), at(0)).stand(3);
    rider.ride(at(500, 6)).stand(10);
    expect(rider.heard('walk')).toEqual([expect.stringMatching(/Walk west\.$/)]);
    expect(corrections(rider.walk(at(470, 2), at(470, 8), at(600, 8)))).toEqual([]);
  });
});

describe('leaving the path', () => {
  it('waits 10 s beyond 25 m, then fetches a new walk and follows it', () => {
    const rider = straight().walk(at(50), at(50, 35));
    expect(rider.heard('offRoute')).toEqual([]);
    expect(rider.walk(at(50, 45)).heard('offRoute')).toEqual([
      'You have left the route. Finding a new walk.',
    ]);
    const { id: requestId, ...asked } = rider.routeRequest!;
    expect(asked).toMatchObject({ type: 'walk', request: { to: { name: 'Library' } } });

    const leg = walkLeg([at(50, 45), at(500, 45), at(500)]);
    rider.send({ type: 'newWalk', requestId: 'an earlier one', leg });
    expect(rider.state.plan.revision).toBe(0);
    rider.send({ type: 'newWalk', requestId, leg }).restore();
    expect(rider.heard('walk')[1]).toBe(
      'New walk. Walk 500 metres to Library. The way is to your right.',
    );
    expect(rider.walk(at(500, 45), at(500)).view.status).toBe('arrived');
  });

  it('allows twice the accuracy', () => {
    const rider = Object.assign(straight(), { quirks: { accuracy: 30 } });
    expect(rider.walk(at(50, 50), at(150, 50)).heard('offRoute')).toEqual([]);
  });

  it('leads back to the path with no connection, and tries again later', () => {
    const rider = straight().walk(at(50), at(50, 50));
    rider.send({ type: 'requestFailed', requestId: rider.routeRequest!.id, cause: 'noConnection' });
    expect(rider.heard('noConnection')[0]).toMatch(
      /^No connection\. You have left the route\. The route is 50 metres behind you\.$/,
    );
    expect(rider.stand(31).routeRequest).toBeDefined();
    expect(rider.walk(at(50)).heard('onRoute')).toHaveLength(1);
    expect(rider.routeRequest).toBeUndefined();
  });

  it('gives a missed turn its side as seen on the way back to it', () => {
    const rider = corner().walk(at(155)).forget().walk(at(99));
    expect(rider.heard('onRoute', 'reminder')).toEqual([
      'You are 15 metres from the route. There, the way is to your right.',
    ]);
  });

  it('turns round a rider who walks back along it, and warns again of what lies ahead', () => {
    const rider = straight([crossing]).walk(at(90), at(20));
    expect(rider.heard('offRoute')).toEqual(['You are walking the wrong way. Turn around.']);
    expect(rider.walk(at(90)).heard('onRoute', 'crossing')).toHaveLength(3);
  });

  it('says once that the signal is lost, holds its prompts, and says when it is back', () => {
    const rider = straight([crossing]).walk(at(40)).forget().tick(40);
    rider.appear(at(80), 1, { accuracy: 300 }).tick(60);
    expect(rider.kinds).toEqual(['signalLost']);
    expect(rider.view.problem).toMatchObject({ kind: 'signalLost', actions: [{ type: 'imHere' }] });
    expect(rider.appear(at(80)).kinds).toEqual(['signalLost', 'signalBack', 'crossing']);
  });
});

describe('arriving', () => {
  it('is within 20 m, or 10 m of a mapped entrance', () => {
    expect(straight().walk(at(478)).view.status).toBe('active');
    expect(straight().walk(at(481)).view.card).toMatchObject({
      phase: 'arrived',
      destinationName: 'Library',
    });
    const rider = straight([], { toDoorway: { kind: 'door' } })
      .walk(at(487))
      .stand(60);
    expect(rider.view.status).toBe('active');
    expect(rider.walk(at(491)).heard('arrived')).toEqual([
      'You have arrived: Library. You are at the entrance.',
    ]);
  });

  it('waits until the last crossing is behind', () => {
    const rider = straight([{ ...crossing, atM: 488 }])
      .walk(at(488))
      .stand(40);
    expect(rider.view.status).toBe('active');
    expect(rider.walk(at(499)).view.status).toBe('arrived');
  });

  it('is not taken from a fix that fits both sides of a street still to be crossed', () => {
    const across = walkLeg([at(0), at(25), at(25, 12), at(0, 12)], [{ ...crossing, atM: 25 }]);
    const rider = new Rider(itineraryOf(across), at(0)).appear(at(10)).appear(at(12, 14), 15);
    expect(rider.view.status).toBe('active');
  });

  it("takes the rider's word", () => {
    expect(straight().walk(at(100)).send({ type: 'imHere' }).view.status).toBe('arrived');
  });

  it('closes a walk between legs with a card that needs no tap', () => {
    const ride = eastboundRide([100, 600], { leavesAt: NOON + 300_000 });
    const rider = new Rider(
      itineraryOf(walkLeg([at(0), at(100)], [], { toName: 'Alder' }), ride),
      at(0),
    );
    expect(rider.walk(at(85)).view).toMatchObject({
      reached: { name: 'Alder' },
      card: { phase: 'wait' },
    });
    expect(rider.stand(15).view.reached).toBeNull();
  });
});

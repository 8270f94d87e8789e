import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Arrival, Mode, RideLeg } from '@transit/core/model';
import { Profiler } from 'react';
import { Modal } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { renderScreen } from '@/__tests__/render';
import { renderApp } from '@/__tests__/render-app';
import { Button } from '@/components/ui';
import { TripScreen } from '@/screens/TripScreen';
import { standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import * as system from '@/services/device/system';
import { send, setPracticeSpeed, startPractice, startTrip } from '@/services/guidance';
import '@/services/guidance/__tests__/fresh-trip';
import {
  EXIT_EAST_M,
  heard,
  itineraryBy,
  LINE_NORTH_M,
  rider,
  settle,
  STOP_GAP_M,
} from '@/services/guidance/__tests__/journey';
import { useTrip } from '@/stores/trip';
import { useSystemLook } from '@/theme/system-look';
import * as parts from '..';

const press = async (name: string | RegExp) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
};
const status = () => useTrip.getState().trip?.view.status;
const labels = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ props }) => props.accessibilityLabel ?? [],
  );

/** Opens the app in the middle of a trip, which must bring the trip to the front. */
async function openAfter(travel: () => Promise<unknown>, mode?: Mode) {
  await startTrip(itineraryBy(mode));
  await travel();
  await renderApp();
  await act(settle);
}

const toMidRide = async () => {
  await rider.reachStop();
  await rider.rideTo(300);
};

afterEach(() => {
  jest.restoreAllMocks();
  useSystemLook.setState({ reduceMotion: false });
});

describe('the trip screen', () => {
  it('shows a walk’s target, distance, direction, side and warning', async () => {
    await openAfter(() => rider.walkTo([0, 125]));
    expect(screen.getByLabelText('Walk to the stop Linden')).toBeTruthy();
    expect(screen.getByLabelText(/^(150|200) metres, Ahead/)).toBeTruthy();
    expect(screen.getByText('The stop is on the right side of the street.')).toBeTruthy();
    expect(screen.getByLabelText('Crossing ahead')).toBeTruthy();
    expect(screen.getByLabelText(/^In 25 metres, Crossing ahead.*Oak Street/)).toBeTruthy();
    expect(screen.queryByTestId('walk-map')).toBeNull();
    expect(screen.getByTestId('walk-map', { includeHiddenElements: true })).toBeTruthy();
  });

  it('gives a turn’s side and its own distance in the warning', async () => {
    const itinerary = itineraryBy();
    Object.assign(itinerary.legs[0]?.steps[0] ?? {}, { kind: 'turn', turn: 'slightLeft' });
    await startTrip(itinerary);
    await rider.walkTo([0, 125]);
    renderScreen(<parts.TripBanners />);
    expect(screen.getByLabelText('Turn ahead, Slightly left')).toHaveTextContent(/left, in 25.m$/);
  });

  it('still warns of a crossing when the vehicle is cancelled, and drops its time', async () => {
    await openAfter(() => rider.walkTo([0, 60]));
    expect(screen.getByLabelText('Then bus 7 to Harbour, at 09:05, scheduled')).toBeTruthy();
    const { lineId, line, tripId, departAt } = itineraryBy().legs[1] as RideLeg;
    const stopId = 'town:Linden';
    const cancelled = {
      ...{ stopId, lineId, line, tripId, headsign: 'Harbour', scheduledAt: departAt },
      ...{ estimatedAt: null, estimateMadeAt: null, isRealtime: true, isCancelled: true },
    } as Arrival;
    await act(async () => {
      send({ type: 'arrivals', stopId, arrivals: [cancelled] });
      await rider.walkTo([0, 125]);
    });
    expect(screen.getAllByText(/Bus 7 is cancelled/)).not.toEqual([]);
    expect(screen.getByLabelText('Crossing ahead')).toBeTruthy();
    expect(screen.getByLabelText('Then bus 7 to Harbour')).toBeTruthy();
  });

  it('closes a walk with a card that needs no tap, and counts down to the vehicle', async () => {
    await openAfter(() => rider.walkTo([0, LINE_NORTH_M - 5]));
    expect(screen.getByLabelText(/^You have reached Linden/)).toBeTruthy();
    expect(screen.getByLabelText('Due in 1 minute, at 09:05, scheduled')).toBeTruthy();
    await act(() => rider.stand(40));
    expect(screen.queryByLabelText(/^You have reached Linden/)).toBeNull();
  });

  it('lists a ride’s coming stops, and the arrivals at the next one', async () => {
    await openAfter(toMidRide);
    expect(screen.getByLabelText('Get off in 4 stops, at Harbour')).toBeTruthy();
    expect(labels().filter((label) => /^(Market|Theatre|Museum|Harbour)/.test(label))).toEqual([
      expect.stringMatching(/^Market, Next, about 09:0\d$/),
      'Theatre',
      'Museum',
      expect.stringMatching(/^Harbour, Your stop, about 09:\d\d$/),
    ]);
    expect(screen.getByRole('heading', { name: 'Arrivals at Market' })).toBeTruthy();
  });

  it('says what follows a ride, and when the trip should end', async () => {
    await openAfter(toMidRide);
    expect(
      screen.getByLabelText(/^Then walk 100 metres to Library, arriving about 09:1\d$/),
    ).toBeTruthy();
  });

  it('says where to stay on, then names the stop in place of a count', async () => {
    await openAfter(() => toMidRide().then(() => rider.rideTo(EXIT_EAST_M - STOP_GAP_M - 100)));
    expect(screen.getByLabelText('Get ready. Stay on at Museum.')).toBeTruthy();
    await act(() => rider.rideTo(EXIT_EAST_M - 400));
    expect(screen.getByLabelText('Get ready')).toBeTruthy();
    await act(() => rider.rideTo(EXIT_EAST_M - 200));
    expect(screen.getByLabelText('Get off at Harbour')).toBeTruthy();
    expect(screen.queryByText('1 stop')).toBeNull();
  });

  it.each(['Open full map', 'Nearby stops'])('still warns once %s covers it', async (name) => {
    await openAfter(() => rider.walkTo([0, 100]));
    await press(name);
    await act(() => rider.walkTo([0, 125]));
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByLabelText('Crossing ahead')).toBeTruthy();
  });

  it('corrects the metro station with one choice', async () => {
    await openAfter(() => rider.reachStop().then(() => send({ type: 'imOnBoard' })), 'metro');
    await press('Correct the station');
    await press('Theatre');
    expect(screen.getByLabelText('Get off in about 2 stations, at Harbour')).toBeTruthy();
  });

  it('shows a problem with the button that recovers from it', async () => {
    const leftAtM = EXIT_EAST_M - 400;
    await openAfter(async () => {
      await toMidRide();
      await rider.rideTo(leftAtM);
      await rider.walkTo([leftAtM, LINE_NORTH_M + 60]);
    });
    expect(screen.queryByText('Get ready')).toBeNull();
    expect(screen.getAllByText(/You left before your stop/)).not.toEqual([]);
    expect(screen.queryByText('Get off in')).toBeNull();
    await press(/still on board/);
    expect(screen.getByText('Get off in')).toBeTruthy();
  });

  it('says nothing of the path ahead to a rider who has left it', async () => {
    standIn.mode = 'error';
    await openAfter(() => rider.walkTo([0, 125]).then(() => rider.walkTo([50, 125])));
    expect(screen.getAllByText(/You have left the route/)).not.toEqual([]);
    expect(labels().filter((label) => label.includes('Crossing ahead'))).toEqual([]);
  });

  it('still shows the stops and the get-off alert to a rider who may only be in a jam', async () => {
    await openAfter(async () => {
      await toMidRide();
      await rider.rideTo(EXIT_EAST_M - STOP_GAP_M);
      await rider.stand(15);
      await rider.walkTo([EXIT_EAST_M - 500, LINE_NORTH_M]);
    });
    expect(screen.getByLabelText('Get ready. If you are still on board.')).toBeTruthy();
    await act(() => rider.walkTo([EXIT_EAST_M - 280, LINE_NORTH_M]));
    expect(screen.getByRole('button', { name: /still on board/ })).toBeTruthy();
    expect(screen.getByLabelText(/^Get off at the next stop. If you are still on/)).toBeTruthy();
    expect(screen.getByLabelText('Get off at Harbour')).toBeTruthy();
  });

  it('says that alerts are off while paused, and asks before it ends', async () => {
    await openAfter(() => rider.walkTo([0, 10]));
    await press('Pause');
    expect(screen.getByText('Alerts are off until you resume.')).toBeTruthy();
    await press('Resume');
    await press('End trip');
    await press('Keep going');
    expect(status()).toBe('active');
    await press('End trip');
    await press('Yes, end the trip');
    expect([status(), phone.files.size, phone.runningTasks.size]).toEqual([undefined, 0, 0]);
  });

  it('closes with the destination, the time taken and Done', async () => {
    await openAfter(() => rider.reachStop().then(rider.finish));
    expect(screen.getByLabelText('You have arrived, Library')).toBeTruthy();
    expect(screen.getByLabelText('Trip time, 11 minutes')).toBeTruthy();
    await press('Done');
    expect([status(), phone.inTray.size]).toEqual([undefined, 0]);
  });

  it('changes a distance’s label far less often than the distance', async () => {
    await openAfter(() => rider.walkTo([0, 215]));
    const [shown, read] = [new Set(), new Set()];
    for (let north = 216; north < 250; north += 1.25) {
      await act(() => rider.walkTo([0, north]).then(() => settle(100)));
      shown.add(screen.getByText(/^\d+ m$/).props.children);
      read.add(labels().join());
    }
    expect(shown.size).toBeGreaterThanOrEqual(6);
    expect(read.size).toBeLessThanOrEqual(2);
  });

  it.each([
    [false, true],
    [true, false],
  ])('with reduce-motion %s, whether the bar moves is %s', async (reduceMotion, moves) => {
    useSystemLook.setState({ reduceMotion });
    await openAfter(() => rider.walkTo([0, 10]));
    await press('Pause');
    await act(() => settle(40));
    const { transform } = getAnimatedStyle(screen.getByTestId('trip-bar')) as {
      transform: [{ translateY: number }];
    };
    expect(transform[0].translateY !== 0).toBe(moves);
  });

  it('draws Google’s map only in a build that has a key', async () => {
    await openAfter(() => rider.walkTo([0, 10]));
    expect(screen.UNSAFE_queryByProps({ provider: 'google' })).toBeNull();
    jest.spyOn(system, 'hasMapKey').mockReturnValue(true);
    screen.unmount();
    renderScreen(<TripScreen />);
    await act(settle);
    expect(screen.UNSAFE_getByProps({ provider: 'google' }).props.customMapStyle).not.toEqual([]);
  });
});

describe('a new fix', () => {
  async function redrawnBy(names: (keyof typeof parts)[], travel: () => Promise<void>) {
    const redrawn = new Set<string>();
    renderScreen(
      <>
        {names.map((name) => {
          const Part = parts[name] as () => null;
          return (
            <Profiler key={name} id={name} onRender={(id) => redrawn.add(id)}>
              <Part />
            </Profiler>
          );
        })}
      </>,
    );
    await act(() => settle(100));
    redrawn.clear();
    await act(travel);
    return [...redrawn];
  }
  const always = ['TripBanners', 'TripControls', 'RiderActions', 'LastWords', 'TripBar'] as const;

  it('redraws only the map on a walk, while the rounded distances hold', async () => {
    await startTrip(itineraryBy());
    await rider.walkTo([0, 10]);
    const step = () => rider.walkTo([0, 11]);
    expect(await redrawnBy([...always, 'WalkPanel', 'MapCard'], step)).toEqual(['MapCard']);
  });

  it('redraws nothing between two stops', async () => {
    await startTrip(itineraryBy());
    await toMidRide();
    const ride = ['RidePanel', 'UpcomingStops', 'NextArrivals'] as const;
    expect(await redrawnBy([...always, ...ride], () => rider.rideTo(309))).toEqual([]);
  });
});

describe('starting', () => {
  function Starter() {
    const { start, prompts } = parts.useTripStarter();
    return (
      <>
        <Button label="Go" hint="Starts" onPress={() => start(itineraryBy())} />
        {prompts}
      </>
    );
  }
  const go = () => {
    renderScreen(<Starter />);
    return press('Go');
  };

  it('explains why there is no guided trip without location, and offers practice', async () => {
    phone.location.status = 'denied';
    await go();
    expect(screen.getByText('Guided trips need your location')).toBeTruthy();
    expect(status()).toBeUndefined();
    await press('Practise this trip');
    expect(useTrip.getState().trip?.isPractice).toBe(true);
  });

  it('asks for "always" first, and goes on when it is refused', async () => {
    phone.location.isAlways = false;
    phone.grantsWhenAsked = false;
    await go();
    expect(status()).toBeUndefined();
    await press('Allow always');
    expect([status(), phone.runningTasks.size]).toEqual(['active', 1]);
  });

  it('asks before it replaces a running trip', async () => {
    await startTrip(itineraryBy('tram'));
    const running = useTrip.getState().trip?.id;
    await go();
    await press('Keep the running trip');
    expect(useTrip.getState().trip?.id).toBe(running);
    await press('Go');
    await press('End it and go on');
    expect(useTrip.getState().trip?.id).not.toBe(running);
    expect([status(), phone.runningTasks.size]).toEqual(['active', 1]);
  });
});

describe('practice', () => {
  async function practise(speed: 20 | typeof Infinity) {
    Object.assign(phone, { spoken: [], speechMode: 'held' });
    setPracticeSpeed(speed);
    await startPractice(itineraryBy());
    let finished = 0;
    for (await settle(); status() !== 'arrived' || phone.speaking; await settle(100)) {
      if (!phone.speaking) continue;
      await settle(3000);
      phone.finishSentence();
      finished += 1;
    }
    expect(finished).toBe(phone.spoken.length);
    return phone.spoken;
  }

  it('says every sentence whole at any speed, and touches nothing of a real trip’s', async () => {
    phone.location.status = 'denied';
    expect(await practise(Infinity)).toEqual(await practise(20));
    expect(phone.spoken[0]).toMatch(/practice trip/);
    expect(heard(/^Crossing ahead/)).toHaveLength(1);
    expect([phone.files.size, phone.runningTasks.size, phone.shown.length]).toEqual([0, 0, 0]);
  });
});

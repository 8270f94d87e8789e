import type { RideLeg } from '../../model/index.ts';
import { counted, sentences, type CueWords } from '../../wording/index.ts';
import type { Message } from '../draft.ts';
import { callBeforeExit, exitCall, isMetro, legAt, rideAt } from '../legs.ts';
import type { GuidanceState, RidePhase } from '../state.ts';
import { walkRouteOf } from '../walk/walk-route.ts';

/** A ride in progress. */
export interface Riding {
  leg: RideLeg;
  phase: RidePhase;
}

/** A change this short is a step along the kerb, not a walk. */
const SAME_KERB_M = 20;
/** A rider who comes up from a train can walk this far before the fixes show it. */
const UNSEEN_AFTER_TRAIN_M = 40;

export const stopsLeft = ({ leg, phase }: Riding): number => leg.calls.length - 1 - phase.leftCall;

export const exitName = (ride: RideLeg, words: CueWords): string => words.name(exitCall(ride).name);

const NAMES_A_STATION = /^(метростанция|metrostantsia) /iu;

/** A stop or station of a ride, with the word for it unless its name has one. */
export function stopCalled(ride: RideLeg, name: string, words: CueWords): string {
  const said = words.name(name);
  if (!isMetro(ride)) return words.place('stop', said);
  return NAMES_A_STATION.test(said) ? said : words.place('station', said);
}

export const lineAndHeading = (ride: RideLeg, words: CueWords): string =>
  ride.headsign
    ? words.lineTowards(words.line(ride.line), words.name(ride.headsign))
    : words.line(ride.line);

export const countedStops = (ride: RideLeg, count: number, words: CueWords): string =>
  counted(count, isMetro(ride) ? 'station' : 'stop', words.lang);

export const stationBefore = (ride: RideLeg, words: CueWords): string | false =>
  ride.calls.length > 2 && words.metroAfter(words.name(callBeforeExit(ride).name));

export const metroBriefing =
  (ride: RideLeg): Message =>
  (words) =>
    sentences(
      words.metroTake(lineAndHeading(ride, words)),
      words.metroCount(countedStops(ride, ride.calls.length - 1, words), exitName(ride, words)),
      stationBefore(ride, words),
    );

export function rideLengthMessage(riding: Riding, isEstimated: boolean): Message {
  const { leg } = riding;
  return (words) => {
    const stops = countedStops(leg, stopsLeft(riding), words);
    const name = exitName(leg, words);
    if (isEstimated) return sentences(words.stationsAbout(name, stops), stationBefore(leg, words));
    if (isMetro(leg)) return words.metroCount(stops, name);
    return stopsLeft(riding) === 1 ? words.getOffFirst(name) : words.getOffIn(stops, name);
  };
}

function whatFollows(state: GuidanceState, words: CueWords): string | undefined {
  const { legIndex } = state.progress;
  const next = legAt(state, legIndex + 1);
  const ride = rideAt(state, legIndex + 1) ?? rideAt(state, legIndex + 2);
  if (next?.type === 'walk' && next.distanceM > SAME_KERB_M) {
    return words.thenWalk(words.distance(next.distanceM), ride ? words.line(ride.line) : null);
  }
  return ride && words.thenChange(words.line(ride.line));
}

export const getOffMessage =
  (state: GuidanceState, ride: RideLeg, isHere = false): Message =>
  (words) =>
    sentences(
      (isHere ? words.getOffHere : words.getOff)(exitName(ride, words)),
      exitCall(ride).isRequestStop && words.requestStop,
      whatFollows(state, words),
    );

/** The walk's own warning would come after the first steps, which is too late for a kerb this near. */
function crossingNotice(state: GuidanceState, rideIndex: number, words: CueWords): string | false {
  const next = legAt(state, rideIndex + 1);
  const isByTrain = isMetro(legAt(state, rideIndex));
  const nearM = isByTrain ? UNSEEN_AFTER_TRAIN_M : SAME_KERB_M;
  const isByCrossing =
    next?.type === 'walk' &&
    walkRouteOf(next).prompts.some(({ kind, atM }) => kind === 'crossing' && atM <= nearM);
  return isByCrossing && (isByTrain ? words.crossingAtExit : words.crossingAtStop);
}

export const arrivingMessage =
  (state: GuidanceState, ride: RideLeg): Message =>
  (words) =>
    sentences(
      words.arriving(exitName(ride, words)),
      crossingNotice(state, state.progress.legIndex, words),
    );

export function stationNearMessage(state: GuidanceState, rideIndex: number): Message {
  const ride = rideAt(state, rideIndex)!;
  return (words) =>
    sentences(
      words.stationNear(exitName(ride, words)),
      ride.calls.length > 2 && words.mayNotBeNext,
      stationBefore(ride, words),
      words.listenForStation,
      crossingNotice(state, rideIndex, words),
    );
}

/** For Repeat. `isEstimated` when the place comes from running times. */
export function rideInstruction(
  state: GuidanceState,
  riding: Riding,
  isEstimated: boolean,
): Message {
  const { leg, phase } = riding;
  const isAlerted = phase.alert === 'getOff' || phase.alert === 'arriving';
  if (isAlerted && isEstimated) return stationNearMessage(state, state.progress.legIndex);
  if (phase.alert === 'arriving') return arrivingMessage(state, leg);
  if (isAlerted) return getOffMessage(state, leg);
  return (words) =>
    sentences(
      words.onBoard(lineAndHeading(leg, words)),
      !isEstimated &&
        stopsLeft(riding) > 1 &&
        words.nextStop(words.name(leg.calls[phase.leftCall + 1]!.name)),
      rideLengthMessage(riding, isEstimated)(words),
    );
}

import type { StreetSide } from '../../model/index.ts';

export type RelativeDirection = 'ahead' | 'right' | 'behind' | 'left';

/** The buttons that guidance offers, and names aloud. */
export type RiderAction =
  | 'imHere'
  | 'imOnBoard'
  | 'imOff'
  | 'stillOnBoard'
  | 'walkToStop'
  | 'takeNextVehicle'
  | 'findNewWalk'
  | 'findNewPlan';

/**
 * Every sentence of guidance in one language. Arguments arrive already worded: a `distance` is
 * "45 metres", a `line` is "tram 5", `stops` is "3 stops" and `when` is "in 4 minutes".
 */
export interface Phrasebook {
  buttons: Record<RiderAction, string>;
  unnamedLine: string;
  place(kind: 'stop' | 'station', name: string): string;
  lineTowards(line: string, headsign: string): string;
  inTime(duration: string): string;
  atClock(time: string): string;
  now: string;

  walkTo(place: string): string;
  walkStart(place: string, distance: string): string;
  onceOff: string;
  wayIs(direction: RelativeDirection): string;
  rightWay: string;
  stopSide(side: Exclude<StreetSide, 'unknown'>): string;
  crossingAhead: string;
  turnAhead: string;
  noPavementAhead: string;
  featureAhead(feature: string): string;
  inDistance(distance: string): string;
  afterPoint: Record<'crossing' | 'turn' | 'crossings' | 'turns', string>;
  first(action: string): string;
  next(action: string): string;
  theCrossing: string;
  anotherCrossing: string;
  forDistance(distance: string): string;
  takeCare: string;
  turnHere(action: string): string;
  turnAfterCrossing(action: string): string;
  turnBetweenCrossings(action: string): string;
  crossingFollows: string;
  byCrossing(detail: string): string;
  keepGoing(street: string | null): string;
  distanceTo(place: string, distance: string): string;
  offRoute: string;
  walkingAway: string;
  findingWalk: string;
  routeIs(distance: string, direction: RelativeDirection | null): string;
  stopIs(distance: string, direction: RelativeDirection | null): string;
  onRoute: string;
  rejoinAtTurn(distance: string, direction: RelativeDirection): string;
  newWalk: string;
  reached(place: string): string;
  furtherOn(distance: string): string;
  ifNotCrossed: string;
  arrived(name: string): string;
  arrivedTitle: string;
  atEntrance: string;

  waitFor(line: string): string;
  waitAt(place: string, line: string): string;
  expected(when: string): string;
  scheduled(when: string): string;
  late: string;
  lastExpected(when: string): string;
  stillWaiting(line: string): string;
  nowExpected(line: string, when: string): string;
  due(line: string): string;
  trainDue(line: string): string;
  comesFirst(otherLine: string): string;
  missed(line: string): string;
  cancelled(line: string): string;
  nextOne(when: string): string;
  noNextOne: string;
  connectionHolds(line: string): string;
  connectionAtRisk(line: string): string;
  awayFromStop(place: string, distance: string): string;

  onBoard(line: string): string;
  ifBoarded(line: string): string;
  ifNotBoarded(place: string, distance: string): string;
  ifChanged: string;
  ifStayedOn(line: string): string;
  getOffIn(stops: string, name: string): string;
  getOffFirst(name: string): string;
  getOffInTitle(stops: string): string;
  nextStop(name: string): string;
  yourStopNear(name: string): string;
  getReadyTitle: string;
  getReady(name: string): string;
  getReadyAt(previous: string, name: string): string;
  getReadyLate(name: string): string;
  sameName: string;
  getOffTitle: string;
  getOff(name: string): string;
  getOffHere(name: string): string;
  ifOnBoard: string;
  requestStop: string;
  thenWalk(distance: string, line: string | null): string;
  thenChange(line: string): string;
  arriving(name: string): string;
  arrivingTitle: string;
  crossingAtStop: string;
  crossingAtExit: string;
  stillRiding(stops: string): string;
  yoursIsNext(distance: string): string;
  slowRide(earlyExit: string): string;
  slowRideChoices: string;
  earlyExit(distance: string): string;
  earlyExitChoices: string;
  stillOnBoard: string;
  missedStop(name: string): string;
  getOffNext(name: string | null): string;
  wrongWay: string;
  backOnLine: string;

  metroTake(line: string): string;
  metroCount(stations: string, name: string): string;
  metroAfter(previous: string): string;
  metroTap: string;
  metroAssumed: string;
  nextStationAbout(name: string): string;
  listenTitle: string;
  stationAbout(name: string, duration: string): string;
  stationsAbout(name: string, stations: string): string;
  stationNear(name: string): string;
  mayNotBeNext: string;
  listenForStation: string;
  ifNextTrain: string;
  stationDue(name: string): string;
  stationSet(name: string): string;
  stopEstimate(name: string): string;

  signalLost: Record<'walk' | 'wait' | 'ride', string>;
  signalBack: string;
  guidanceStoppedTitle: string;
  guidanceStopped: string;
  problemTitle: string;
  noConnection: string;
  noRoute: string;
  findingPlan: string;
  planOnceOff: string;
  newPlan: string;
  planFromNextStop(name: string): string;
  paused: string;
  resumed: string;
  ended: string;
  onStreet(street: string): string;
  nearestStop(name: string, distance: string): string;
  nearestOnRoute(name: string, distance: string): string;
  positionUnknown: string;
}

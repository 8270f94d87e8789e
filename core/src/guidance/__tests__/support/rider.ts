import { bearingBetween, measuredPath, pointAlong } from '../../../geo/index.ts';
import type { Itinerary, Point } from '../../../model/index.ts';
import { SECOND_MS } from '../../../time/index.ts';
import {
  guidanceStateSchema,
  guide,
  pendingRequests,
  tripView,
  type Cue,
  type CueKind,
  type Fix,
  type GuidanceSettings,
  type GuidanceState,
  type Happening,
} from '../../index.ts';
import { NOON, planned } from './itineraries.ts';

/** A started trip, steered by a test. Every state is frozen, so that a change to one throws. */
export class Rider {
  state: GuidanceState;
  cues: Cue[] = [];
  now: number;
  position: Point;
  /** Laid over every fix: a poor accuracy, or unknown speeds. */
  quirks: Partial<Fix> = {};

  constructor(
    itinerary: Itinerary,
    position: Point,
    settings: Partial<GuidanceSettings> = {},
    now = NOON,
  ) {
    this.state = planned(itinerary, settings);
    this.position = position;
    this.now = now;
    this.send({ type: 'start' });
  }

  send(happening: Happening): this {
    const { state, cues } = guide(this.state, { ...happening, at: this.now });
    this.state = state;
    freeze(state.progress);
    this.cues.push(...cues);
    return this;
  }

  /** One fix, some seconds after the last event. */
  appear(position: Point, seconds = 1, readings: Partial<Fix> = {}): this {
    this.now += seconds * SECOND_MS;
    this.position = position;
    const fix = { time: this.now, ...position, accuracy: 5, ...readings, ...this.quirks };
    return this.send({ type: 'fixes', fixes: [fix] });
  }

  go(speed: number, ...via: Point[]): this {
    const path = measuredPath(this.position, via);
    for (let alongM = speed; alongM < path.lengthM + speed; alongM += speed) {
      const next = pointAlong(path, alongM);
      this.appear(next, 1, { speed, course: bearingBetween(this.position, next) });
    }
    return this;
  }

  walk = (...via: Point[]): this => this.go(1.3, ...via);
  ride = (...via: Point[]): this => this.go(10, ...via);

  stand(seconds: number): this {
    for (let second = 0; second < seconds; second++) this.appear(this.position, 1, { speed: 0.1 });
    return this;
  }

  /** Time passes with no fix. */
  tick(seconds: number): this {
    for (let second = 0; second < seconds; second++) {
      this.now += SECOND_MS;
      this.send({ type: 'tick' });
    }
    return this;
  }

  restore(): this {
    this.state = guidanceStateSchema.parse(JSON.parse(JSON.stringify(this.state)));
    return this;
  }

  forget(): this {
    this.cues = [];
    return this;
  }

  heard = (...kinds: CueKind[]): string[] =>
    this.cues.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);

  get kinds(): CueKind[] {
    return this.cues.map(({ kind }) => kind);
  }

  get view() {
    return tripView(this.state);
  }

  get routeRequest() {
    return pendingRequests(this.state).find((request) => request.type !== 'arrivals');
  }
}

function freeze(value: unknown): void {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return;
  Object.values(Object.freeze(value)).forEach(freeze);
}

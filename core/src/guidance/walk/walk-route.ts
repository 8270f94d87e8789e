import {
  decodePath,
  measuredPath,
  metresBetween,
  placesInOrder,
  pointAlong,
  type MeasuredPath,
} from '../../geo/index.ts';
import type { Point, WalkLeg, WalkStep } from '../../model/index.ts';
import { oncePerLeg } from '../legs.ts';

const MERGE_M = 15;
const STATED_PLACE_TOLERANCE_M = 15;
/** A point that seems just passed may, by the fix's error, still be ahead. */
export const JUST_PASSED_M = 8;

export interface PlacedStep {
  step: WalkStep;
  atM: number;
}

/** Steps that lie so close together that one message covers them. */
export interface Prompt {
  kind: 'crossing' | 'turn' | 'noPavement' | 'feature';
  atM: number;
  /** Where it stops being worth saying. */
  untilM: number;
  steps: WalkStep[];
}

export interface WalkRoute {
  path: MeasuredPath;
  end: Point;
  steps: PlacedStep[];
  prompts: Prompt[];
  lastCrossingM: number;
}

function placed(path: MeasuredPath, steps: WalkStep[]): PlacedStep[] {
  const isStated = steps.every(
    (step) =>
      step.atM !== undefined &&
      metresBetween(step, pointAlong(path, step.atM)) <= STATED_PLACE_TOLERANCE_M,
  );
  const found = isStated ? [] : placesInOrder(path, steps);
  return steps.map((step, index) => ({ step, atM: found[index]?.alongM ?? step.atM ?? 0 }));
}

const kindOf = (steps: WalkStep[]): Prompt['kind'] =>
  (['crossing', 'turn'] as const).find((kind) => steps.some((step) => step.kind === kind)) ??
  'feature';

function promptsOf(steps: PlacedStep[]): Prompt[] {
  const prompts: Prompt[] = [];
  let open: Prompt | undefined;
  for (const { step, atM } of steps) {
    if (step.kind === 'noPavement') {
      prompts.push({ kind: 'noPavement', atM, untilM: atM + (step.lengthM ?? 0), steps: [step] });
    } else if (step.kind !== 'straight' || step.feature) {
      if (!open || atM - open.atM >= MERGE_M) {
        open = { kind: 'feature', atM, untilM: atM, steps: [] };
        prompts.push(open);
      }
      open.steps.push(step);
      open.kind = kindOf(open.steps);
      open.untilM = atM;
    }
  }
  return prompts;
}

export const walkRouteOf = oncePerLeg((leg: WalkLeg): WalkRoute => {
  const drawn = decodePath(leg.polyline);
  const [first = { lat: 0, lon: 0 }, ...rest] = drawn.length > 0 ? drawn : leg.steps;
  const path = measuredPath(first, rest);
  const steps = placed(path, leg.steps);
  const crossings = steps.filter(({ step }) => step.kind === 'crossing');
  return {
    path,
    end: pointAlong(path, path.lengthM),
    steps,
    prompts: promptsOf(steps),
    lastCrossingM: crossings[crossings.length - 1]?.atM ?? -Infinity,
  };
});

/** A prompt without the steps that lie before a place: a turn already made must not be told again. */
export function promptFrom({ steps }: WalkRoute, prompt: Prompt, fromM: number): Prompt {
  if (prompt.kind === 'noPavement' || prompt.atM >= fromM) return prompt;
  const left = steps.filter(({ step, atM }) => atM >= fromM && prompt.steps.includes(step));
  return promptsOf(left)[0] ?? prompt;
}

/** The street being walked at a place, where the map names it. */
export function streetAt({ steps }: WalkRoute, alongM: number): string | null {
  let street: string | null = null;
  for (const { step, atM } of steps) {
    if (atM > alongM) break;
    if (step.kind !== 'crossing' && !step.feature) street = step.street ?? null;
  }
  return street;
}

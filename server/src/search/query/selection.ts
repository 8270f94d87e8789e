import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import FlatQueue from 'flatqueue';
import { NONE, pointAt, STOP, type SearchData } from '../data.ts';
import { MARGIN, type Candidate, type Ranking } from './ranking.ts';

const MOST_ROWS = 20;
const MOST_LOOKED_AT = 200;
/** After a stop's two directions, the street or the place of that name gets its turn. */
const ROWS_BEFORE_OTHERS = 2;
const REPEAT_LOSS = 14;
/** The map often has one thing twice: as a point and as an outline. */
const SAME_PLACE_M = 150;
const SAME_ADDRESS_M = 60;

export interface Choice extends Candidate, Point {
  name: string;
  isStop: boolean;
}

function addressName(data: SearchData, address: number): string {
  const number = data.houseNumbers[data.addressNumber[address]];
  const parent = data.addressParent[address];
  if (parent === NONE) return number;
  const street = data.entryNames[parent];
  // Without the comma, street 503 and house 12 would be heard as one number.
  return /^\d/.test(number) && !/\d$/.test(street) ? `${street} ${number}` : `${street}, ${number}`;
}

function choiceOf(data: SearchData, candidate: Candidate): Choice {
  const { isAddress, index } = candidate;
  return {
    ...candidate,
    ...pointAt(isAddress ? data.addressPoints : data.entryPoints, index),
    name: isAddress ? addressName(data, index) : data.entryNames[index],
    isStop: !isAddress && data.entryKind[index] === STOP,
  };
}

function isSameThing(a: Choice, b: Choice): boolean {
  if (a.isAddress !== b.isAddress) return false;
  if (a.index === b.index) return true;
  if (a.isStop || b.isStop || a.name.toLowerCase() !== b.name.toLowerCase()) return false;
  return metresBetween(a, b) < (a.isAddress ? SAME_ADDRESS_M : SAME_PLACE_M);
}

/** Picks the rows to show: the best first, each thing once, and no one name crowding out the rest. */
export function selectRows(data: SearchData, { candidates, bestScore }: Ranking): Choice[] {
  const queue = new FlatQueue<Candidate>();
  for (const candidate of candidates) {
    if (candidate.score >= bestScore - MARGIN) queue.push(candidate, -candidate.score);
  }
  const chosen: Choice[] = [];
  const putBack = new Set<Candidate>();
  for (let count = 0; count < MOST_LOOKED_AT && chosen.length < MOST_ROWS; count++) {
    const candidate = queue.pop();
    if (!candidate) break;
    const choice = choiceOf(data, candidate);
    if (chosen.some((other) => isSameThing(choice, other))) continue;
    const alike = chosen.filter(
      (other) =>
        other.isStop === choice.isStop &&
        (choice.isStop ? other.fit.coverage === choice.fit.coverage : other.name === choice.name),
    );
    if (alike.length >= ROWS_BEFORE_OTHERS && !putBack.has(candidate)) {
      putBack.add(candidate);
      queue.push(candidate, REPEAT_LOSS - candidate.score);
    } else {
      chosen.push(choice);
    }
  }
  return chosen;
}

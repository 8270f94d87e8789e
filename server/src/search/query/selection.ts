import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import FlatQueue from 'flatqueue';
import { NONE, pointAt, STOP, type SearchData } from '../data.ts';
import { MARGIN, type Candidate, type Ranking } from './ranking.ts';

export const MOST_ROWS = 20;
const MOST_LOOKED_AT = 200;
/** After a stop's two directions, the street or the place of that name gets its turn. */
const ROWS_BEFORE_OTHERS = 2;
const REPEAT_LOSS = 14;
/** The map often has one thing twice: as a point and as an outline. */
const SAME_PLACE_M = 150;
const SAME_ADDRESS_M = 60;

export interface Choice extends Candidate, Point {
  name: string;
  sound: string;
  isStop: boolean;
}

/** What is left of a text when it is read aloud. */
export const lettersAndDigits = (text: string): string =>
  text.toLowerCase().replace(/[^\p{L}\d]+/gu, '');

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
  const name = isAddress ? addressName(data, index) : data.entryNames[index];
  return {
    ...candidate,
    ...pointAt(isAddress ? data.addressPoints : data.entryPoints, index),
    name,
    sound: lettersAndDigits(name),
    isStop: !isAddress && data.entryKind[index] === STOP,
  };
}

function isSameThing(a: Choice, b: Choice): boolean {
  if (a.isAddress !== b.isAddress) return false;
  if (a.index === b.index) return true;
  if (a.isStop || b.isStop || a.sound !== b.sound) return false;
  return metresBetween(a, b) < (a.isAddress ? SAME_ADDRESS_M : SAME_PLACE_M);
}

/** "пл. Орлов мост" and "метростанция Орлов мост" differ in name, but answer a query alike. */
const isRepeatOf = (a: Choice, b: Choice) =>
  a.isStop === b.isStop &&
  (a.sound === b.sound || (a.isStop && a.fit.coverage === 1 && b.fit.coverage === 1));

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
    const alike = chosen.filter((other) => isRepeatOf(choice, other));
    if (alike.length >= ROWS_BEFORE_OTHERS && !putBack.has(candidate)) {
      putBack.add(candidate);
      queue.push(candidate, REPEAT_LOSS - candidate.score);
    } else {
      // With the score that it was picked by, so that scores fall from row to row.
      chosen.push(
        putBack.has(candidate) ? { ...choice, score: choice.score - REPEAT_LOSS } : choice,
      );
    }
  }
  return chosen;
}

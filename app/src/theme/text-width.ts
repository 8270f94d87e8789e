/** Inter Bold's advances in ems, rounded up. Inter Regular is a little narrower throughout. */
const LETTERS_BY_WIDTH: [number, string][] = [
  [0.28, ' ijl'],
  [0.36, 'I.,:'],
  [0.4, 'ft()/'],
  [0.48, 'r1г-'],
  [0.56, 'зт„“"–'],
  [0.6, 'aceksvxzавексхьяFJLГ7'],
  [0.64, 'bdghnopquyбийлнопручEЕ25'],
  [0.68, 'дцъBPRSTZБВЗРТЬЯ034689'],
  [0.76, 'KКУЧACDGHUVXYАЛНПСХ'],
  [0.84, 'фNOQИЙОЦмФЪ'],
  [0.92, 'wжшюДmщ'],
  [1.12, 'MМШWЩЖЮ№'],
];
const UNKNOWN_WIDTH = 1;
const REGULAR_SHARE = 0.97;

const WIDTHS = new Map(
  LETTERS_BY_WIDTH.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width])),
);

/** At least the points that `text` takes on one line. Layouts are chosen by it before drawing. */
export function textWidth(text: string, fontSize: number, isBold = true): number {
  let ems = 0;
  for (const letter of text) ems += WIDTHS.get(letter) ?? UNKNOWN_WIDTH;
  return ems * fontSize * (isBold ? 1 : REGULAR_SHARE);
}

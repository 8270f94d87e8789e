/** Takes the words from 1 to 19, the tens from 20, and the hundreds. */
export function numberWordsByValue(
  small: string,
  tens: string,
  hundreds: string,
): ReadonlyMap<number, string> {
  const counted = (words: string, first: number, step: number) =>
    words.split(' ').map((word, at) => [first + at * step, word] as const);
  return new Map([
    ...counted(small, 1, 1),
    ...counted(tens, 20, 10),
    ...counted(hundreds, 100, 100),
  ]);
}

export const BULGARIAN_CARDINALS = numberWordsByValue(
  'едно две три четири пет шест седем осем девет десет единадесет дванадесет тринадесет четиринадесет петнадесет шестнадесет седемнадесет осемнадесет деветнадесет',
  'двадесет тридесет четиридесет петдесет шестдесет седемдесет осемдесет деветдесет',
  'сто двеста триста четиристотин петстотин шестстотин седемстотин осемстотин деветстотин',
);

const IRREGULAR_STEMS = new Map([
  [1, 'първ'],
  [2, 'втор'],
  [3, 'трет'],
  [4, 'четвърт'],
  [7, 'седм'],
  [8, 'осм'],
  [100, 'стотн'],
  [200, 'двестотн'],
  [300, 'тристотн'],
]);

/** The ordinal of a one-word number. Its last letter, и, а or о, is its gender. */
export function ordinalWord(value: number, ending: string): string {
  const stem = IRREGULAR_STEMS.get(value) ?? BULGARIAN_CARDINALS.get(value)?.replace(/ин$/, 'н');
  return value % 100 === 0 && ending === 'и' ? `${stem?.slice(0, -1)}ен` : `${stem}${ending}`;
}

/** From 1 to 999: "сто двадесет и девето". Larger ones are left to the voice. */
export function bulgarianOrdinal(value: number, ending: string): string | undefined {
  if (value < 1 || value > 999) return undefined;
  const rest = value % 100;
  const lastTwo = rest < 20 ? [rest] : [rest - (rest % 10), rest % 10];
  const parts = [value - rest, ...lastTwo].filter((part) => part > 0);
  const last = ordinalWord(parts.pop() ?? value, ending);
  if (parts.length === 0) return last;
  return `${parts.map((part) => BULGARIAN_CARDINALS.get(part)).join(' ')} и ${last}`;
}

export function englishOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][value % 10]) ?? 'th'}`;
}

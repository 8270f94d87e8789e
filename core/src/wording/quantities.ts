import type { Language } from '../model/index.ts';

export type CountedUnit = 'metre' | 'minute' | 'hour' | 'stop' | 'station';

// After a number, Bulgarian masculine nouns take the counting form: 5 метра, not 5 метри.
const UNIT_FORMS: Record<Language, Record<CountedUnit, [one: string, many: string]>> = {
  en: {
    metre: ['metre', 'metres'],
    minute: ['minute', 'minutes'],
    hour: ['hour', 'hours'],
    stop: ['stop', 'stops'],
    station: ['station', 'stations'],
  },
  bg: {
    metre: ['метър', 'метра'],
    minute: ['минута', 'минути'],
    hour: ['час', 'часа'],
    stop: ['спирка', 'спирки'],
    station: ['станция', 'станции'],
  },
};

/** "2 stops", "2 спирки". */
export const counted = (count: number, unit: CountedUnit, lang: Language): string =>
  `${count} ${UNIT_FORMS[lang][unit][count === 1 ? 0 : 1]}`;

const FEMININE_COUNT =
  /(?<![\d:.,])(?:1 (?=минута|спирка|станция)|(?:2|[2-9][12]) (?=минути|спирки|станции))/g;

/** A Bulgarian voice may read 1 and 2 as един and два, also before a feminine noun. */
export const withCountsForVoice = (text: string): string =>
  text.replace(FEMININE_COUNT, (digits) => {
    const ones = Number(digits) % 10;
    const tens = Number(digits) - ones;
    return `${tens > 0 ? `${tens} и ` : ''}${ones === 1 ? 'една' : 'две'} `;
  });

/** Steps of 5 m below 100 m and of 50 m from there, and never zero. */
export function roundedMetres(metres: number): number {
  const step = metres < 100 ? 5 : 50;
  return Math.max(5, Math.round(metres / step) * step);
}

/** "45 metres", "350 метра". */
export const spokenDistance = (metres: number, lang: Language): string =>
  counted(roundedMetres(metres), 'metre', lang);

/** "45 m", "350 м". */
export const shortDistance = (metres: number, lang: Language): string =>
  `${roundedMetres(metres)} ${lang === 'bg' ? 'м' : 'm'}`;

/** "1 hour 5 minutes", "1 час и 5 минути". Never less than a minute. */
export function spokenDuration(minutes: number, lang: Language): string {
  const whole = Math.max(1, Math.round(minutes));
  const hours = Math.floor(whole / 60);
  const rest = whole % 60;
  const parts = [
    ...(hours > 0 ? [counted(hours, 'hour', lang)] : []),
    ...(rest > 0 ? [counted(rest, 'minute', lang)] : []),
  ];
  return parts.join(lang === 'bg' ? ' и ' : ' ');
}

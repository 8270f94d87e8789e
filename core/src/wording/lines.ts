import type { Language, LineLabel, Mode, OtherVehicle } from '../model/index.ts';

const VEHICLE_WORDS: Record<Language, Record<Mode | OtherVehicle, string>> = {
  en: {
    bus: 'Bus',
    trolleybus: 'Trolleybus',
    tram: 'Tram',
    metro: 'Metro',
    other: 'Line',
    train: 'Train',
    ferry: 'Ferry',
    cableCar: 'Cable car',
    funicular: 'Funicular',
  },
  bg: {
    bus: 'Автобус',
    trolleybus: 'Тролейбус',
    tram: 'Трамвай',
    metro: 'Метро',
    other: 'Линия',
    train: 'Влак',
    ferry: 'Ферибот',
    cableCar: 'Лифт',
    funicular: 'Фуникуляр',
  },
};

/** "Trolleybus". The mode `other` is called by its vehicle where the feed gives one. */
export const modeWord = (line: Pick<LineLabel, 'mode' | 'vehicle'>, lang: Language): string =>
  VEHICLE_WORDS[lang][line.vehicle ?? line.mode];

/** "Trolleybus 74". A number alone is ambiguous: Sofia has a bus, a trolleybus and a tram 11. */
export const spokenLine = (line: Omit<LineLabel, 'id'>, lang: Language): string =>
  `${modeWord(line, lang)} ${line.shortName}`.trim();

import type {
  CrossingKind,
  Doorway,
  Language,
  Turn,
  WalkFeature,
  WalkStep,
} from '../model/index.ts';
import { spokenDistance } from './quantities.ts';

// A crossing is named, never ordered: when to step out is the rider's decision.

type StepFacts = Omit<WalkStep, 'instruction' | 'lat' | 'lon'>;

interface StepWords {
  turns: Record<Turn, string>;
  crossingKinds: Record<CrossingKind, string>;
  tracks: Record<NonNullable<WalkStep['tracks']>, string>;
  features: Record<WalkFeature, string>;
  roadSides: Record<NonNullable<WalkStep['roadSide']>, string>;
  /** Clockwise from north. */
  compass: string[];
  waysOut: Record<Doorway['kind'], string>;
  waysIn: Record<Doorway['kind'], string>;
  walk: string;
  carryOn: string;
  onward: string;
  unnamedRoad: string;
  onto: string;
  along: string;
  crossing: string;
  road: string;
  and: string;
  noPavement: string;
  forDistance: string;
  entranceUnmapped: string;
  exitUnmapped: string;
  changeInside: string;
}

const WORDS: Record<Language, StepWords> = {
  en: {
    turns: {
      slightLeft: 'bear left',
      left: 'turn left',
      sharpLeft: 'turn sharp left',
      slightRight: 'bear right',
      right: 'turn right',
      sharpRight: 'turn sharp right',
    },
    crossingKinds: {
      audible: 'with traffic lights and a sound signal',
      signalled: 'with traffic lights',
      marked: 'marked on the road',
      unmarked: 'with no markings or lights',
      unknown: '',
    },
    tracks: { tram: 'tram tracks', rail: 'railway tracks', roadAndTram: 'tram tracks' },
    features: {
      steps: 'Steps',
      stepsUp: 'Steps up',
      stepsDown: 'Steps down',
      underpass: 'Underpass',
      footbridge: 'Footbridge',
      lift: 'Lift',
      gate: 'Gate',
      noMappedPath: 'No mapped path',
    },
    roadSides: { left: 'with the road on your left', right: 'with the road on your right' },
    compass: [
      'north',
      'north-east',
      'east',
      'south-east',
      'south',
      'south-west',
      'west',
      'north-west',
    ],
    waysOut: {
      door: 'Leave by the entrance',
      gate: 'Leave by the gate',
      station: 'Leave the station by the exit',
    },
    waysIn: {
      door: 'The walk ends at the entrance',
      gate: 'The walk ends at the gate',
      station: 'Enter the station by the entrance',
    },
    walk: 'Walk',
    carryOn: 'Continue',
    onward: 'Go on for',
    unnamedRoad: 'an unnamed road',
    onto: 'onto',
    along: 'along',
    crossing: 'Crossing',
    road: 'a road',
    and: 'and',
    noPavement: 'No pavement',
    forDistance: 'for',
    entranceUnmapped: 'The station is near here. Its entrance is not mapped.',
    exitUnmapped:
      'The exits of this station are not mapped, so check which street you come out on.',
    changeInside: 'Change platforms inside the station.',
  },
  bg: {
    turns: {
      slightLeft: 'завийте леко наляво',
      left: 'завийте наляво',
      sharpLeft: 'завийте рязко наляво',
      slightRight: 'завийте леко надясно',
      right: 'завийте надясно',
      sharpRight: 'завийте рязко надясно',
    },
    crossingKinds: {
      audible: 'със светофар и звуков сигнал',
      signalled: 'със светофар',
      marked: 'с пешеходна пътека',
      unmarked: 'без маркировка и светофар',
      unknown: '',
    },
    tracks: { tram: 'трамвайни релси', rail: 'железопътна линия', roadAndTram: 'трамвайни релси' },
    features: {
      steps: 'Стълби',
      stepsUp: 'Стълби нагоре',
      stepsDown: 'Стълби надолу',
      underpass: 'Подлез',
      footbridge: 'Пешеходен мост',
      lift: 'Асансьор',
      gate: 'Порта',
      noMappedPath: 'Няма отбелязан път',
    },
    roadSides: { left: 'с платното от лявата ви страна', right: 'с платното от дясната ви страна' },
    compass: [
      'север',
      'североизток',
      'изток',
      'югоизток',
      'юг',
      'югозапад',
      'запад',
      'северозапад',
    ],
    waysOut: {
      door: 'Излезте през входа',
      gate: 'Излезте през портата',
      station: 'Излезте от станцията през изхода',
    },
    waysIn: {
      door: 'Маршрутът свършва пред входа',
      gate: 'Маршрутът свършва пред портата',
      station: 'Влезте в станцията през входа',
    },
    walk: 'Тръгнете на',
    carryOn: 'Продължете',
    onward: 'Вървете',
    unnamedRoad: 'път без име',
    onto: 'по',
    along: 'по',
    crossing: 'Пресичане',
    road: 'улица',
    and: 'и',
    noPavement: 'Няма тротоар',
    forDistance: 'в продължение на',
    entranceUnmapped: 'Станцията е наблизо. Входът ѝ не е отбелязан на картата.',
    exitUnmapped:
      'Изходите на станцията не са отбелязани на картата. Проверете на коя улица излизате.',
    changeInside: 'Сменете перона, без да излизате от станцията.',
  },
};

type Part = string | number | undefined;
const phrase = (...parts: Part[]) => parts.filter(Boolean).join(' ');
const clauses = (...parts: Part[]) => parts.filter(Boolean).join(', ');
const sentence = (text: string) =>
  `${text.charAt(0).toUpperCase()}${text.slice(1).replace(/\.$/, '')}.`;

function goingAlong(action: string, preposition: string, step: StepFacts, lang: Language): string {
  return clauses(
    phrase(action, step.street && `${preposition} ${step.street}`),
    step.roadSide && WORDS[lang].roadSides[step.roadSide],
  );
}

export const featureName = (feature: WalkFeature, lang: Language): string =>
  WORDS[lang].features[feature];

/** "turn left onto Shipka, with the road on your right". */
export function turnDetail(step: StepFacts, lang: Language): string {
  const words = WORDS[lang];
  return step.turn ? goingAlong(words.turns[step.turn], words.onto, step, lang) : '';
}

/** "Shipka and tram tracks, with traffic lights". Empty when the map says nothing more. */
export function crossingDetail({ street, tracks, crossing }: StepFacts, lang: Language): string {
  const words = WORDS[lang];
  const road = street ?? (tracks === 'roadAndTram' ? words.road : undefined);
  return clauses(
    phrase(road, road && tracks && words.and, tracks && words.tracks[tracks]),
    crossing && words.crossingKinds[crossing],
  );
}

export function walkStepText(step: StepFacts, lang: Language): string {
  const words = WORDS[lang];
  const length = step.lengthM && `${words.forDistance} ${spokenDistance(step.lengthM, lang)}`;
  if (step.kind === 'crossing') {
    const street = step.street ?? (step.tracks ? undefined : words.unnamedRoad);
    return sentence(`${words.crossing}: ${crossingDetail({ ...step, street }, lang)}`);
  }
  if (step.kind === 'noPavement') {
    return sentence(
      phrase(words.noPavement, step.street && `${words.along} ${step.street}`, length),
    );
  }
  if (step.feature) return sentence(phrase(featureName(step.feature, lang), length));
  return sentence(turnDetail(step, lang) || goingAlong(words.carryOn, words.along, step, lang));
}

/** A walk's first step has no earlier direction to turn from, so it goes by the compass. */
export function settingOffText(step: StepFacts, bearing: number, lang: Language): string {
  const words = WORDS[lang];
  const point = words.compass[Math.round(bearing / 45) % 8];
  return sentence(goingAlong(`${words.walk} ${point}`, words.along, step, lang));
}

/** "Go on for 150 metres." */
export const onwardText = (metres: number, lang: Language): string =>
  sentence(`${WORDS[lang].onward} ${spokenDistance(metres, lang)}`);

export function doorwayText({ kind, name }: Doorway, way: 'in' | 'out', lang: Language): string {
  const text = WORDS[lang][way === 'in' ? 'waysIn' : 'waysOut'][kind];
  return sentence(name ? `${text}: ${name}` : text);
}

export const stationText = (
  note: 'entranceUnmapped' | 'exitUnmapped' | 'changeInside',
  lang: Language,
): string => WORDS[lang][note];

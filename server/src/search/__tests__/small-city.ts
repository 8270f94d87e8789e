import { movedBy } from '@transit/core/geo';
import type { Gazetteer } from '../../streets/index.ts';
import { TINY_ORIGIN, tinyTimetable } from '../../timetable/__tests__/tiny-feed.ts';
import { openTimetable } from '../../timetable/index.ts';
import { buildSearch, openSearch, type Search } from '../index.ts';

export const at = (eastM: number, northM: number) => movedBy(TINY_ORIGIN, eastM, northM);

const FEED = `
  stop A1 0 0 Орлов мост
  stop A2 30 20 Орлов мост
  stop A3 60 0 Орлов мост
  stop A4 30 -20 Орлов мост
  stop B -4000 0 ж.к. Люлин 8
  stop C 0 2000 Централна гара
  stop D 1000 0 129-то ОУ
  stop E 0 -1000 НДК
  stop F -1500 0 бул. К. Величков
  stop G 2000 0 СУ Св. Климент Охридски
  stop H 5000 0 Летище
  stop I -3000 -2000 Овча купел
  stop J 0 4000 Чешмата
  stop K 0 -4000 Чешмата
  stop L 3000 3000 Töölön tori
  bus 1: B 08:00, F 08:05, A1 08:10, D 08:15, G 08:17, H 08:25
  bus 1: H 09:00, D 09:10, A2 09:15, B 09:25
  tram 2: J 08:00, C 08:05, A3 08:10, E 08:15, K 08:20, I 08:30
  tram 2: I 09:00, A4 09:15, L 09:30
  tram 3: J 10:00, C 10:05
  tram 3: J 11:00, C 11:05
`;

const named = (name: string, eastM: number, northM: number) => ({
  name,
  otherNames: [],
  ...at(eastM, northM),
});

const GAZETTEER: Gazetteer = {
  streets: [
    { ...named('бул. Витоша', 0, -600), otherNames: ['Vitosha Boulevard'], lengthM: 3000 },
    { ...named('Витоша', 4000, -4000), lengthM: 300 },
    { ...named('Орлов мост', 300, 300), lengthM: 200 },
    { ...named('Цар Борис III', -2000, -1000), lengthM: 2000 },
    { ...named('Шипка', 500, 500), lengthM: 900 },
    { ...named('Първа пролет', 900, 900), lengthM: 200 },
    { ...named("Rue de l'Église", 3000, 3200), lengthM: 200 },
  ],
  addresses: [
    { number: '15', street: 'бул. Витоша', ...at(10, -500), entrance: at(4, -500) },
    { number: '15А', street: 'бул. Витоша', ...at(10, -520) },
    { number: '21-23', street: 'бул. Витоша', ...at(10, -640) },
    { number: '15', street: 'Витоша', ...at(4000, -4010) },
    { number: '7', street: 'Незнайна', ...at(700, 700) },
    { number: '12', street: '5', ...at(800, 700) },
    { number: '5', street: '12', ...at(800, 690) },
    { number: '330 бл.9', street: 'Шипка', ...at(-4000, 90) },
    { number: 'бл.330', ...at(-4100, 100) },
    { number: 'бл.330', ...at(4100, -2000) },
    { number: 'бл. 249А', ...at(4000, -2100) },
    { number: 'бл.8', ...at(-4050, 50) },
    { number: '12', place: 'Долно', ...at(-6000, 6000) },
  ],
  places: [
    { ...named('Софийски университет', 2050, 100), category: 'amenity=university' },
    { ...named('Народен театър за деца', 200, -200), category: 'amenity=theatre' },
    { ...named('Здраве', -4000, 200), category: 'amenity=pharmacy' },
    { ...named('Billa', -4000, 300), category: 'shop=supermarket' },
    { ...named('Billa', -4010, 310), category: 'shop=supermarket' },
    { ...named('Billa', -3500, 300), category: 'shop=supermarket' },
    { ...named('Billa', 4000, -2000), category: 'shop=supermarket' },
    { ...named('__proto__ <b>', 100, 100), category: 'constructor=__proto__' },
    { ...named('Σύνταγμα', 100, 900), category: 'other' },
  ],
  neighbourhoods: [
    { ...named('ж.к. Люлин 8', -4000, 100), kind: 'suburb' },
    { ...named('ж.к. Младост 1', 4000, -2000), kind: 'suburb' },
    { ...named('ж.к. Младост 2', 4000, -2800), kind: 'suburb' },
    { ...named('Център', 0, 0), kind: 'suburb' },
    { ...named('София', 0, 0), kind: 'city' },
  ],
};

export async function smallCity(gazetteer = GAZETTEER): Promise<Search> {
  const timetable = await tinyTimetable(FEED);
  timetable.stops.forEach((stop) => (stop.code = stop.name === 'Летище' ? '0911' : undefined));
  return openSearch(buildSearch(timetable, gazetteer), openTimetable(timetable));
}

import { MAX_SEARCH_LENGTH, searchResultSchema, type Point } from '@transit/core/model';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bestRows } from '../index.ts';
import { at, smallCity } from './small-city.ts';

const search = await smallCity();
const find = (query: string, near?: Point) => search.find(query, { near, lang: 'bg' });

describe('the first row', () => {
  it.each([
    ['either script', 'Орлов мост', ['ОРЛОВ МОСТ', 'orlov most', 'Opлов мост']],
    ['informal Latin', 'Овча купел', ['ov4a kupel', 'owcha kupel']],
    ['informal Latin', 'Чешмата', ['4e6mata', 'cheshmata']],
    ['informal Latin', 'Централна гара', ['centralna gara', 'tsentralna gara']],
    ['informal Latin', 'ж.к. Люлин 8', ['jk liulin 8', 'lulin8', 'zh.k. Lyulin 8', 'ljulin 8']],
    ['a typo', 'Централна гара', ['центарлна гара', 'цетрална гара', 'сентрална гарра']],
    ['a prefix', 'Летище', ['ле', 'лети', 'letis', 'leti6']],
    ['a typo in a prefix', 'Централна гара', ['цинтрал']],
    ['any order', 'Орлов мост', ['мост орлов']],
    ['a stray or a missing space', 'Орлов мост', ['ор лов мост', 'орловмост']],
    ['an article', 'Летище', ['летището']],
    ['English', 'Централна гара', ['central station']],
    ['kind words', 'ж.к. Люлин 8', ['люлин 8', 'жилищен комплекс люлин 8', 'кв. Люлин-8']],
    ['a number in words', 'ж.к. Люлин 8', ['люлин осем', 'lyulin osem', 'lyulin eight']],
    ['an ordinal', '129-то ОУ', ['129 оу', '129то училище', '129th school']],
    ['an ordinal in words', '129-то ОУ', ['сто двайсет и девето основно училище']],
    ['digits for a word', 'Първа пролет', ['1-ва пролет']],
    ['a Roman numeral', 'Цар Борис III', ['цар борис 3', 'цар борис трети', 'car boris iii']],
    ['an initial in full', 'бул. К. Величков', ['булевард константин величков']],
    ['an acronym', 'НДК', ['ндк', 'ndk', 'н д к']],
    ['initials', 'Народен театър за деца', ['нтд']],
    ['a stop code', 'Летище', ['0911', '911', 'спирка 911', 'девет едно едно', 'nine eleven']],
    ['an address', 'бул. Витоша 15', ['витоша 15', '15 Vitosha blvd', 'бул. Витоша №15, София']],
    ['a flat', 'бул. Витоша 15', ['витоша 15 вх. А ет. 3 ап. 12']],
    ['a lettered number', 'бул. Витоша 15А', ['витоша 15а', 'vitosha 15 a']],
    ['a range of numbers', 'бул. Витоша 21-23', ['витоша 23']],

    ['a street known only by its houses', 'Незнайна 7', ['незнайна 7']],
    ['a numbered street', 'ул. 5, 12', ['ул 5 12']],
    ['a house with a block number', 'Шипка 330 бл. 9', ['шипка 330', 'люлин бл 9']],
    ['a village with no streets', 'Долно 12', ['долно 12']],
    ['a block', 'бл. 249А', ['младост бл 249а', 'блок 249', 'mladost 1 bl.249A']],
    ['a kind of place', 'Здраве', ['аптека люлин', 'pharmacy']],
    ['Cyrillic for a Latin name', 'Billa', ['била']],
    ['no accents', 'Töölön tori', ['toolon tori', 'tolon']],
    ['no accents', "Rue de l'Église", ['eglise']],
    ['another script', 'Σύνταγμα', ['ΣΥΝΤΑΓΜΑ']],
  ])('understands %s: %s', (_, name, queries) => {
    for (const query of queries) expect(find(query)[0]?.name, query).toBe(name);
  });

  it('is the block in the estate that was named', () => {
    expect(find('люлин бл 330')[0]).toMatchObject({
      ...at(-4100, 100),
      detail: 'близо до ж.к. Люлин 8',
    });
    expect(find('младост 1 блок триста и тридесет')[0]).toMatchObject(at(4100, -2000));
  });

  it('is on the street or the boulevard, as the rider said', () => {
    const midway = at(2000, -2250);
    expect(find('ул. Витоша 15', midway)[0].name).toBe('Витоша 15');
    expect(find('булевард Витоша 15', midway)[0].name).toBe('бул. Витоша 15');
  });

  it('is the busier of two namesakes, unless the rider is near the other', () => {
    expect(find('чешмата')[0].stopId).toBe('tiny:J');
    expect(find('чешмата', at(0, -3800))[0].stopId).toBe('tiny:K');
    expect(find('billa', at(4000, -1900))[0]).toMatchObject(at(4000, -2000));
  });
});

describe('the rows', () => {
  it('find a stop by the full name of the place that its acronym stands for', () => {
    const names = find('софийски университет').map((row) => row.name);
    expect(names).toEqual(['Софийски университет', 'СУ Св. Климент Охридски']);
  });

  it('give stops that face each other their lines and different headings', () => {
    const stops = find('орлов мост').filter((row) => row.kind === 'stop');
    expect(new Set(stops.map((row) => row.headingLabel)).size).toBe(4);
    expect(stops.map((row) => row.lines?.[0].shortName).sort()).toEqual(['1', '1', '2', '2']);
  });

  it('let a street in among the many poles of its name', () => {
    expect(
      find('орлов мост')
        .map((row) => row.kind)
        .slice(0, 3),
    ).toEqual(['stop', 'stop', 'address']);
  });

  it('show a place mapped twice once, and tell the branches of a shop apart', () => {
    expect(find('billa', at(-4000, 300)).map((row) => row.detail)).toEqual([
      'супермаркет, близо до ж.к. Люлин 8, на 300 метра от спирка ж.к. Люлин 8',
      'супермаркет, близо до ж.к. Люлин 8, на 580 метра от спирка ж.к. Люлин 8',
      'супермаркет, близо до ж.к. Младост 1',
    ]);
  });

  it('do not put a block in an estate whose centre is not the nearest', () => {
    expect(find('младост 2 бл 330')[0].detail).toBe('между ж.к. Младост 2 и ж.к. Младост 1');
  });

  it('offer the mapped neighbours of a missing number, and never make it up', () => {
    const names = find('бул витоша 17').map((row) => row.name);
    expect(names.slice(0, 3)).toEqual(expect.arrayContaining(['бул. Витоша 15', 'бул. Витоша']));
    expect(names.join()).not.toContain('17');
  });

  it('carry the mapped entrance of an address, and are transliterated in English', () => {
    expect(search.find('витоша 15', { lang: 'en' })[0]).toEqual({
      kind: 'address',
      name: 'bul. Vitosha 15',
      detail: 'near Tsentar',
      ...at(10, -500),
      entrance: at(4, -500),
    });
  });

  it('are none for a query that names nothing', () => {
    for (const query of ['', '  ', '.*', '%', '"; DROP TABLE', 'жирафче', 'ксерокс кафе', '🚋']) {
      expect(find(query), query).toEqual([]);
    }
  });

  it('keep odd names as plain text', () => {
    expect(find('__proto__').map((row) => row.name)).toEqual(['__proto__ <b>']);
  });

  it('still have the stops when the map names nothing', async () => {
    const bare = await smallCity({ streets: [], addresses: [], places: [], neighbourhoods: [] });
    expect(bare.find('ндк 5', { lang: 'bg' })[0].stopId).toBe('tiny:E');
  });

  it("put one city's exact match ahead of another's near ones", async () => {
    const places = [{ name: 'Billy', otherNames: [], category: 'other', ...at(0, 0) }];
    const other = await smallCity({ streets: [], addresses: [], places, neighbourhoods: [] });
    const rows = [search, other].flatMap((city) => city.score('billy', { lang: 'bg' }));
    expect(bestRows(rows).map(({ name }) => name)).toEqual(['Billy', 'Billa', 'Billa', 'Billa']);
  });

  it('are few and well formed for any query, whatever was asked before', () => {
    const pieces = fc.constantFrom(
      ...'ул бл люлин 8 15 сто и hundred ж.к. 4 6t yu - . # \u0000'.split(' '),
    );
    const query = fc.oneof(
      fc.string({ unit: 'binary', maxLength: MAX_SEARCH_LENGTH }),
      fc
        .tuple(fc.array(pieces, { maxLength: 60 }), fc.constantFrom('', ' '))
        .map(([parts, gap]) => parts.join(gap)),
    );
    const before = find('витоша 15');
    fc.assert(
      fc.property(query, (text) => {
        expect(searchResultSchema.array().max(20).safeParse(find(text)).error).toBeUndefined();
        expect(find('витоша 15')).toEqual(before);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

import { describe, expect, it } from 'vitest';
import { tinyTimetable } from '../../timetable/__tests__/tiny-feed.ts';
import { openTimetable } from '../../timetable/index.ts';
import { findAdapter } from '../index.ts';
import { sofiaQuirks } from '../sofia/quirks.ts';
import { findVarnaTimetable } from '../varna/find-timetable.ts';
import { varnaQuirks } from '../varna/quirks.ts';

it('finds an adapter by its id, and none for another city', () => {
  const found = ['sofia', 'varna', 'ruse', '__proto__'].map((id) => findAdapter(id)?.name.en);
  expect(found).toEqual(['Sofia', 'Varna', undefined, undefined]);
});

describe('Sofia', () => {
  it('merges the ids of a pole, but not a metro station or a distant stop', async () => {
    const data = await tinyTimetable(
      `stop A0305 0 0 ЧЕШМАТА
      stop TB0305 2 0 ЧЕШМАТА
      stop TM0305 900 0 ДЕПОТО
      stop M305 0 9 ЧЕШМАТА
      bus 1: A0305 8:00, TM0305 8:05
      trolleybus 1: TB0305 8:00, M305 8:05`,
      {},
      sofiaQuirks,
    );
    expect(data.stops.map(({ id, lines }) => [id, lines.length])).toEqual([
      ['tiny:0305', 2],
      ['tiny:0305-TM0305', 1],
      ['tiny:M305', 1],
    ]);
  });

  it.each([
    ['ЧЕШМАТА - ПО ЖЕЛАНИЕ', 'ЧЕШМАТА', true],
    ['Чешмата-по желание', 'Чешмата', true],
    ['ПО ЖЕЛАНИЕ - ЧЕШМАТА', 'ЧЕШМАТА', true],
    ['ПО ЖЕЛАНИЕ (ЧЕШМАТА)', 'ЧЕШМАТА', true],
    ['ПО ЖЕЛАНИЕ', 'ПО ЖЕЛАНИЕ', true],
    ['БОЛНИЦАТА - УХО', 'БОЛНИЦАТА', false],
    ['ГРАД БУХОВО', 'ГРАД БУХОВО', false],
  ])('reads the stop %s', (raw, name, isRequestStop) => {
    expect(sofiaQuirks.readStopName?.(raw)).toEqual({ name, isRequestStop });
  });

  it.each(['ГАРАТА-УХО', 'ГАРАТА - ВРЕМЕННА', 'ГАРАТА- временна спирка', 'ГАРАТА - ПО ЖЕЛАНИЕ'])(
    'takes the jargon out of the headsign %s',
    (raw) => expect(sofiaQuirks.readHeadsign?.(raw)).toBe('ГАРАТА'),
  );

  it('writes line numbers in Cyrillic, except the metro and night lines', () => {
    const names = ['X9', 'Y1', '8TM', 'N1', 'M1', 'М2'].map((raw) =>
      sofiaQuirks.readLineName?.(raw),
    );
    expect(names).toEqual(['\u04259', '\u04231', '8\u0422\u041c', 'N1', 'M1', 'M2']);
  });

  it.each([
    ['От 9.05.2027 г. спирка с код 1234 за линия № 23 се мести', ['1234']],
    ['Закриват се спирки с кодове 0012, 0013 и 2044.', ['0012', '0013', '2044']],
    ['Спирка с код 328, 15 минути по-рано', ['0328']],
    ['Линия 1234 спира до 2027 г.', []],
  ])('finds the stops in "%s"', (text, codes) => {
    expect(sofiaQuirks.stopCodesIn?.(text)).toEqual(codes);
  });
});

describe('Varna', () => {
  it.each([
    ['ФАРА / КЪМ ПЛАЖА / FARA', { name: 'ФАРА', heading: { sense: 'to', place: 'ПЛАЖА' } }],
    ['ФАРА/ОТ ПЛАЖА/FARA', { name: 'ФАРА', heading: { sense: 'from', place: 'ПЛАЖА' } }],
    ['ФАРА / FARA', { name: 'ФАРА', heading: undefined }],
    ['Фара / обръщач', { name: 'Фара - обръщач', isArrivalOnly: false }],
    ['Фара / Пристигащи', { name: 'Фара', isArrivalOnly: true }],
    ['БЛ. 4/5 / ЗА ФАРА / BL. 4/5', { name: 'БЛ. 4/5', heading: { place: 'ФАРА' } }],
  ])('splits %s', (raw, parts) => {
    expect(varnaQuirks.readStopName?.(raw)).toMatchObject(parts);
  });

  it("uses the feed's direction, the destination alone, and no arrival-only stop to board", async () => {
    const text = `
      stop A 0 0 ФАРА / ЗА ПЛАЖА / FARA
      stop B 500 0 КЕЯ / Пристигащи
      bus 31A to Фара - Залива: A 8:00, B 8:05, C 8:10`;
    const varna = openTimetable(await tinyTimetable(text, {}, varnaQuirks));
    const morning = Date.parse('2027-06-02T04:00:00Z');
    expect(varna.stop(0, 'bg').headingLabel).toBe('към ПЛАЖА');
    expect(varna.arrivals('tiny:A', morning, 'bg')).toMatchObject([{ headsign: 'Залива' }]);
    expect(varna.arrivals('tiny:B', morning, 'bg')).toEqual([]);
  });

  it('writes a line number one way', () => {
    const names = ['31A', '31 а', '209 Б'].map((raw) => varnaQuirks.readLineName?.(raw));
    expect(names).toEqual(['31\u0410', '31\u0410', '209Б']);
  });

  const subsets = [
    { id: 'n', format: 'netex' },
    { id: 'a/b', format: 'gtfs-static' },
  ];

  it("asks the portal for today's file", async () => {
    const asked: string[] = [];
    const files = [
      { id: 6, is_latest: false },
      { id: 7, is_latest: true },
    ];
    const address = await findVarnaTimetable(async (url) =>
      asked.push(url) === 1 ? subsets : files,
    );
    expect([...asked, address].map((url) => url.split('/catalog')[1])).toEqual([
      '/datasets/e799523a-07ff-4c0c-9c64-7114c8a54598/subsets?locale=en',
      '/subsets/a%2Fb/files?format=gtfs-static',
      '/files/7/download',
    ]);
  });

  it.each([
    [[], 'no current timetable is listed'],
    [{ error: 'down' }, 'not the list that was expected'],
  ])('says so when the list of files is %j', async (files, cause) => {
    const found = findVarnaTimetable(async (url) => (url.includes('/datasets/') ? subsets : files));
    await expect(found).rejects.toThrow(cause);
  });
});

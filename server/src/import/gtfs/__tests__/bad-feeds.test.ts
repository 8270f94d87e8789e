import { seededChance } from '@transit/core/chance';
import { lineSchema } from '@transit/core/model';
import { zipSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { InputFault } from '../../../faults.ts';
import {
  readZip,
  tinyFeed,
  zipOf,
  type FeedFiles,
} from '../../../timetable/__tests__/tiny-feed.ts';
import { openTimetable } from '../../../timetable/index.ts';
import { RESAVES } from './support/resave.ts';

const FEED: Record<string, string> = {
  ...tinyFeed(`
    stop A 0 0 Пазара, "изток"
    stop B 400 0 Гарата
    bus 5 to Гарата: A 08:00, C, B 08:10
    bus 5 to Пазара: B 09:00, C 09:05, A 09:10
    tram 1: A 07:00, B 07:04`),
  'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270301,2\n',
  'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nt3,07:00:00,08:00:00,900\n',
  'transfers.txt': 'from_stop_id,to_stop_id,transfer_type,min_transfer_time\nA,B,2,120\n',
  'shapes.txt':
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,42.7,23.3,1\ns,42.7,23.31,2\n',
};
FEED['trips.txt'] = FEED['trips.txt'].replace(/\n/g, ',s\n').replace(',s\n', ',shape_id\n');

const edited = (file: string, from: string | RegExp, to: string): FeedFiles => ({
  [file]: FEED[file].replace(from, to),
});

function oneLineOf(error: unknown): string {
  expect(error).toBeInstanceOf(InputFault);
  const { message } = error as InputFault;
  expect(message).toMatch(/^\S*feed\.zip: [^\n\r]+$/);
  return message;
}

const refusalOf = (zip: Uint8Array) => readZip(zip).then(oneLineOf, oneLineOf);

describe('a feed as people save it', () => {
  it.each(Object.entries(RESAVES))('is the same with %s', async (_, resave) => {
    expect(await readZip(zipOf(resave(FEED)))).toEqual(await readZip(zipOf(FEED)));
  });

  it.each<[string, FeedFiles]>([
    ['a broken file that is not needed', { 'fare_attributes.txt': new Uint8Array([0xff, 0x22]) }],
    ['mixed line ends', edited('stop_times.txt', /\n(?=t2)/g, '\r\n')],
    ['whole numbers as decimals', edited('stop_times.txt', /\d$/gm, '$&.0')],
    ['dates as decimals', edited('calendar.txt', /\d{8}/g, '$&.0')],
    ['times without seconds', edited('stop_times.txt', /:00(?=,)/g, '')],
    ['a space before a quoted cell', edited('stops.txt', ',"Гарата"', ', "Гарата" ')],
    ['a space before a quoted cell with a comma', edited('stops.txt', ',"Пазара', ', "Пазара')],
  ])('is the same with %s', async (_, files) => {
    expect(await readZip(zipOf({ ...FEED, ...files }))).toEqual(await readZip(zipOf(FEED)));
  });

  it('is the same with a web page after the zip', async () => {
    const zip = zipOf(FEED);
    expect(await readZip(Buffer.concat([zip, Buffer.from('<html>')]))).toEqual(await readZip(zip));
  });

  it('reads a letter or a quoted cell that is split between two chunks', async () => {
    const names = Array.from({ length: 3000 }, (_, index) => `Спирка, "номер" ${index}`);
    const stops = names.map((name, index) => `stop s${index} ${index * 70} 0 ${name}`);
    const trip = `bus 1: ${names.map((_, index) => `s${index} 08:00`).join(', ')}`;
    const data = await readZip(zipOf(RESAVES.CRLF(tinyFeed([...stops, trip].join('\n')))));
    expect(data.stops.map(({ name }) => name).sort()).toEqual(names.sort());
  });
});

describe('a bad feed', () => {
  it.each<[string, FeedFiles]>([
    ['stops.txt is missing', { 'stops.txt': undefined }],
    ['transfers.txt line 1: lines end in CR alone', edited('transfers.txt', /\n/g, '\r')],
    ['line 1: it has no end; save the file with LF', { 'trips.txt': 'a,b\r'.repeat(50_000) }],
    ['stop_times.txt has no rows', { 'stop_times.txt': '' }],
    ['trips.txt has no rows', edited('trips.txt', /\n[^]*/, '\n')],
    [
      'stops.txt is not UTF-8',
      { 'stops.txt': Buffer.from('stop_id,stop_name\nA,\xcf\xe0', 'latin1') },
    ],
    [
      'stops.txt is not UTF-8',
      { 'stops.txt': Buffer.from(`\uFEFF${FEED['stops.txt']}`, 'utf16le') },
    ],
    [
      'line 1: the header has no route_id (columns are separated by commas)',
      edited('routes.txt', /,/g, ';'),
    ],
    ['stops.txt line 2: stop_lat "north" is not a number', edited('stops.txt', '42.7', 'north')],
    ['stops.txt line 2: the row has 5 cells', edited('stops.txt', '42.7', '42,7')],
    ['stops.txt line 3: stop_id "A" is used twice', edited('stops.txt', '\nB', '\nA')],
    ['stops.txt line 3: a quotation mark is not closed', edited('stops.txt', 'Гарата"', 'Гарата')],
    ['line 2: arrival_time "8 am" is not a time', edited('stop_times.txt', '08:00:00', '8 am')],
    ['line 2: end_date "20270231" is not a date', edited('calendar.txt', '20271231', '20270231')],
    ['agency_timezone "Sofia" is not a time zone', edited('agency.txt', 'Europe/', '')],
    [
      'stop_times.txt line 2: stop_id "Z" is not in stops.txt',
      edited('stop_times.txt', ',A,', ',Z,'),
    ],
    ['trip "t2" goes back in time', edited('stop_times.txt', /09:05/g, '08:55')],
    ['trip "t3" has fewer than two stops (1 of 3 trips', edited('stop_times.txt', /t3[^]*/, '')],
    ['line 4: the file ends in the middle of a row', edited('trips.txt', /,"",s\n$/, '')],
    ['gives no trip a day to run on', edited('calendar.txt', /,1(?=,)/g, ',0')],
    ['headway_secs "0" is not above zero', edited('frequencies.txt', '900', '0')],
    ['holds more than one feed', { 'old/stop_times.txt': FEED['stop_times.txt'] }],
    ['the row is over 100,000 characters', edited('stops.txt', 'Гарата', 'x'.repeat(300_000))],
    [
      'frequencies.txt makes more than 30,000,000 stop times',
      edited('frequencies.txt', /t3.*\n/, 't3,00:00:00,99:00:00,1\n'.repeat(50)),
    ],
  ])('is refused: %s', async (cause, files) => {
    expect(await refusalOf(zipOf({ ...FEED, ...files }))).toContain(cause);
  });

  it('is refused when the zip is empty, cut or something else', async () => {
    for (const bytes of [new Uint8Array(), zipOf(FEED).subarray(0, 900), strToU8('<html>')]) {
      expect(await refusalOf(bytes)).toContain('cut short, or is another kind of file');
    }
  });

  it('is refused when a byte has changed inside the zip', async () => {
    const files = Object.entries(FEED).map(([name, text]) => [name, strToU8(text)]);
    const zip = Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
    zip.write('6', zip.indexOf('09:05:00') + 4);
    expect(await refusalOf(zip)).toContain('stop_times.txt is damaged');
  });

  it('is refused unread when it would unpack past the limit', async () => {
    const zip = Buffer.from(zipOf(FEED));
    const unpackedSizeAt = zip.indexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(3 * 1024 ** 3, unpackedSizeAt);
    expect(await refusalOf(zip)).toContain('unpacks to more than 2 GB');
  });

  it('loses only its faulty trip, with a warning, when the rest is sound', async () => {
    const sound = 'bus 5: A 08:00, B 08:10\n'.repeat(99);
    const stages: string[] = [];
    const data = await readZip(zipOf(tinyFeed(`${sound}bus 5: A 09:00, B 08:00`)), {
      progress: (stage) => stages.push(stage),
    });
    expect(data.tripIds).toHaveLength(99);
    expect(stages).toContainEqual(expect.stringMatching(/^Left out 1 of 100 trips.*"t100"/));
  });

  it('never gives anything but a usable timetable or a one-line refusal', async () => {
    const chance = seededChance(20_270_106);
    const noise = [
      '',
      '"',
      ',',
      '\n',
      '-1',
      '1e9',
      '99:99:99',
      '167:59:59',
      '0',
      '90',
      '__proto__',
      '\0',
    ];
    const outcomes = { read: 0, refused: 0 };
    for (let round = 0; round < 150; round++) {
      const file = chance.pick(Object.keys(FEED));
      const pieces = FEED[file].split(/([,\n])/);
      pieces[Math.floor(chance.between(0, pieces.length))] = chance.pick([...noise, ...pieces]);
      const zip = zipOf({ ...FEED, [file]: pieces.join('') });
      if (round % 5 === 0) zip[Math.floor(chance.between(0, zip.length))] ^= 0x5a;

      const data = await readZip(zip).catch(oneLineOf);
      outcomes[typeof data === 'string' ? 'refused' : 'read']++;
      if (typeof data === 'string') continue;
      for (const { id } of data.lines) lineSchema.parse(openTimetable(data).line(id, 'en'));
      expect(data.hopMetres.every(Number.isFinite)).toBe(true);
    }
    expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(15);
  });
});

import type { Language } from '@transit/core/model';
import { describe, expect, it } from 'vitest';
import { tinyTimetable } from '../../../timetable/__tests__/tiny-feed.ts';
import { openTimetable } from '../../../timetable/index.ts';

/** Of the two poles named Market. */
async function headings(trips: string, lang: Language = 'en') {
  const data = await tinyTimetable(`stop P 0 900 Market\nstop Q 0 920 Market\n${trips}`);
  const timetable = openTimetable(data);
  return data.stops.flatMap(({ name }, index) =>
    name === 'Market' ? [timetable.stop(index, lang).headingLabel] : [],
  );
}

describe('the heading of a stop', () => {
  const facing = 'bus 1 to Центъра: A 8:00, P 8:05, B 8:10\nbus 1 to Парка: B 9:00, Q 9:05, A 9:10';

  it('says where its lines go, in either language', async () => {
    expect(await headings(facing, 'bg')).toEqual(['към Центъра', 'към Парка']);
    expect(await headings(facing)).toEqual(['to Tsentara', 'to Parka']);
  });

  it('passes over a place that the namesake serves too', async () => {
    const trips = `
      bus 1 to Centre: P 8:00, A 8:10
      bus 1 to Centre: P 9:00, A 9:10
      bus 2 to Zoo: P 8:00, B 8:10
      bus 3 to Centre: Q 8:00, A 8:10`;
    expect((await headings(trips))[0]).toBe('to Zoo');
  });

  it('names the next stop where the place is the same, however it is spelt', async () => {
    const trips = `
      bus 1 to ПЛ.ЛЕВСКИ: P 8:00, Mill 8:05, A 8:10
      bus 2 to Площад Левски: Q 8:00, Dam 8:05, A 8:10`;
    expect(await headings(trips, 'bg')).toEqual([
      'към ПЛ.ЛЕВСКИ през Mill',
      'към Площад Левски през Dam',
    ]);
  });

  it('names a line where the way is the same too', async () => {
    const trips = 'bus 1 to Centre: P 8:00, A 8:10\ntram 2 to Centre: Q 8:00, A 8:10';
    expect(await headings(trips)).toEqual(['to Centre (Bus 1)', 'to Centre (Tram 2)']);
  });

  it('tells the two poles of a terminus apart', async () => {
    const trips = 'bus 1: Zoo 8:00, P 8:10\nbus 1: Q 8:20, Zoo 8:30';
    expect(await headings(trips)).toEqual(['last stop, from Zoo', 'to Zoo']);
  });

  it('names both ends at a station for both directions', async () => {
    const trips = 'metro 1: West 8:00, P 8:05, East 8:10\nmetro 1: East 8:00, P 8:05, West 8:10';
    expect(await headings(trips)).toEqual(['to East and West']);
  });

  it('names the far side of a loop', async () => {
    const trips = 'stop Hill 0 5000\nbus 1: P 8:00, A 8:05, Hill 8:10, P 8:20';
    expect(await headings(trips)).toEqual(['to Hill']);
  });
});

import { serviceAlertSchema } from '@transit/core/model';
import { toIso } from '@transit/core/time';
import { describe, expect, it } from 'vitest';
import { gtfs, type Gtfs } from '../message.ts';
import { liveTown, posix } from './live-town.ts';

const TOWN = 'bus 5: A 08:00, B 08:05\ntram 1: B 08:00, C 08:05\nbus 5: B 09:00, D 09:05';
const STOPS = `stop_id,stop_code,stop_name,stop_lat,stop_lon,parent_station
  A,0001,A,42.70,23.3,
  B,0002,B,42.71,23.3,
  C,0003,C,42.72,23.3,hall
  D,0004,D,42.73,23.3,hall`;

const saying = (text: string, language = 'bg') => ({ translation: [{ text, language }] });

async function townWith(...alerts: Gtfs.IAlert[]) {
  const town = await liveTown(TOWN, '08:00', { 'stops.txt': STOPS });
  await town.announce(...alerts);
  const at = (stop: string, lang: 'bg' | 'en' = 'bg') =>
    town.timetable.alerts(`tiny:${stop}`, town.now(), lang);
  return { ...town, at, shownAt: () => [...'ABCD'].filter((stop) => at(stop).length > 0).join('') };
}

describe('an alert', () => {
  it.each<[Gtfs.IEntitySelector[], string]>([
    [[{ routeId: 'bus5' }], 'ABD'],
    [[{ stopId: 'C' }], 'C'],
    [[{ stopId: 'hall' }], 'CD'],
    [[{ routeId: 'bus5', stopId: 'B' }], 'B'],
    [[{ routeId: 'bus5', stopId: 'C' }], ''],
    [[{ routeId: 'tram1' }, { stopId: 'A' }], 'ABC'],
    [[{ routeType: 0 }], 'BC'],
    [[{ routeType: 0, routeId: 'bus5' }], ''],
    [[{ trip: { tripId: 't3' } }], 'BD'],
    [[{ agencyId: 'tiny' }], 'ABCD'],
    [[{ agencyId: 'other' }, { routeId: 'gone' }, { stopId: 'gone' }, {}], ''],
  ])('for %j is shown at "%s"', async (informedEntity, stops) => {
    expect((await townWith({ informedEntity })).shownAt()).toBe(stops);
  });

  it('is shown during each of its periods, whose ends are exclusive', async () => {
    const activePeriod = [{ end: posix('08:10') }, { start: posix('08:20') }];
    const town = await townWith({ informedEntity: [{ stopId: 'A' }], activePeriod });
    const periodAt = (time: string) => {
      town.clock.seconds = posix(time);
      return town.at('A').map((alert) => serviceAlertSchema.parse(alert).activeTo);
    };
    expect(['08:09', '08:10', '08:20'].map(periodAt)).toEqual([
      [toIso(posix('08:10') * 1000)],
      [],
      [null],
    ]);
  });

  it('comes first at a stop that only its text names, even off its route', async () => {
    const town = await townWith(
      { informedEntity: [{ routeId: 'tram1' }] },
      {
        informedEntity: [{ routeId: 'bus5' }],
        descriptionText: saying('Спирка с код <b>0003</b> се мести'),
      },
    );
    expect(town.at('C')).toMatchObject([
      { id: 'e2', stopIds: ['tiny:C'], lineIds: ['tiny:bus-5'] },
      { id: 'e1', stopIds: [] },
    ]);
  });

  it('has plain text, and a header even when the feed gives none', async () => {
    const html =
      '<h2>Works</h2><script>x()</script><p>Use&nbsp;the <a href="https://example.org">bridge</a> &amp; lift.</p><ul><li>One</li></ul>';
    const town = await townWith({
      informedEntity: [{ stopId: 'A' }],
      effect: gtfs.Alert.Effect.DETOUR,
      headerText: saying(''),
      descriptionText: {
        translation: [...saying('Ремонт').translation, { text: html, language: 'en-GB' }],
      },
    });
    expect([...town.at('A', 'en'), ...town.at('A', 'bg')]).toMatchObject([
      { header: 'Route changed', body: 'Works\nUse the bridge & lift.\n• One' },
      { header: 'Променен маршрут', body: 'Ремонт' },
    ]);
  });

  it('survives markup that is huge or nested without end', async () => {
    const town = await townWith(
      ...['<div>'.repeat(50_000), 'word '.repeat(50_000)].map((text) => ({
        informedEntity: [{ stopId: 'A' }],
        descriptionText: saying(text),
      })),
    );
    expect(town.at('A').map(({ body }) => body.length <= 4000)).toEqual([true, true]);
  });

  it('goes when the feed drops it, or an hour after the feed was last read', async () => {
    const town = await townWith({ informedEntity: [{ stopId: 'A' }] });
    town.clock.seconds = posix('09:01');
    expect(town.shownAt()).toBe('');
    await town.announce({ informedEntity: [{ stopId: 'B' }] });
    expect(town.shownAt()).toBe('B');
  });
});

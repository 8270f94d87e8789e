import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { inScratchDir, postJson, serveOnLoopback } from '../../__tests__/support/index.ts';
import { importCity } from '../../import/import-city.ts';
import { refreshCity } from '../../import/refresh-city.ts';
import { SAMPLE_SPOTS, townFeed } from '../../sample/index.ts';
import { startServer } from '../../server.ts';
import { readSettings } from '../../settings.ts';
import { atOnce } from '../../slices.ts';
import { cityFilePath, readCityFile } from '../city-file.ts';

function feedEnding(date) {
  const files = unzipSync(townFeed());
  const calendar = strFromU8(files['calendar.txt']).replace('20991231', date);
  return zipSync({ ...files, 'calendar.txt': strToU8(calendar) });
}

it('says so when the city to refresh was never imported', () =>
  inScratchDir((dataDir) =>
    expect(refreshCity('ruse', dataDir, () => {})).rejects.toThrow('ruse: there is no such city'),
  ));

it('gives way to an import that ends while it is downloading', () =>
  inScratchDir(async (dataDir) => {
    let meanwhile = async () => {};
    const portal = await serveOnLoopback(async (_, response) => {
      await meanwhile();
      response.end(townFeed());
    });
    try {
      await importCity({ cityId: 'sample', dataDir, gtfs: `${portal.url}/gtfs.zip` });
      const gtfs = path.join(dataDir, 'newer.zip');
      fs.writeFileSync(gtfs, feedEnding('20981231'));
      meanwhile = () => importCity({ cityId: 'sample', dataDir, gtfs });
      await expect(refreshCity('sample', dataDir, () => {})).rejects.toThrow('import came first');
      const kept = atOnce(readCityFile(cityFilePath(dataDir, 'sample'), ['timetable']));
      expect(kept.timetable.lastDate).toBe('2098-12-31');
    } finally {
      await portal.close();
    }
  }));

it('refreshes while serving, and keeps the old city when the new feed is no good', () =>
  inScratchDir(async (dataDir) => {
    let published = townFeed();
    const portal = await serveOnLoopback((_, response) => response.end(published));
    await importCity({ cityId: 'sample', dataDir, gtfs: `${portal.url}/gtfs.zip` });
    published = feedEnding('20200601');
    const server = await startServer(
      readSettings({ PORT: '0', DATA_DIR: dataDir, REFRESH_HOURS: '0.0001' }),
      { now: Date.now, log: () => {} },
    );
    const statuses = new Set();
    const healthAfterPlanning = async () => {
      const trip = { from: SAMPLE_SPOTS.nearMill, to: SAMPLE_SPOTS.nearUniversity };
      statuses.add((await postJson(`${server.url}/plan`, trip)).status);
      return (await (await fetch(`${server.url}/health`)).json()).cities[0];
    };
    const patiently = { timeout: 80_000, interval: 50 };
    try {
      await expect.poll(healthAfterPlanning, patiently).toMatchObject({
        lastDate: '2099-12-31',
        refreshFault: expect.stringContaining('which leaves out today'),
      });
      published = feedEnding('20981231');
      await expect
        .poll(healthAfterPlanning, patiently)
        .toMatchObject({ lastDate: '2098-12-31', refreshFault: null });
      expect([...statuses]).toEqual([200]);
    } finally {
      await server.close();
      await portal.close();
    }
  }));

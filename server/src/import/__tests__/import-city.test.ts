import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dataDirWith, runCommand, serveOnLoopback } from '../../__tests__/support/index.ts';
import { openCity } from '../../city/open-city.ts';
import { SAMPLE_STREETS_FILE } from '../../paths.ts';
import { townFeed } from '../../sample/index.ts';
import { downloadBytes } from '../../download.ts';
import { importCity } from '../import-city.ts';

const feed = townFeed();
let dataDir, cityFile, original, portal;

beforeAll(async () => {
  dataDir = await dataDirWith(['sample']);
  cityFile = path.join(dataDir, 'sample.sqlite');
  original = fs.readFileSync(cityFile);
  portal = await serveOnLoopback(({ url }, response) => {
    if (url === '/feed.zip') response.end(feed);
    else if (url === '/cut.zip') response.end(feed.subarray(0, 5000));
    else if (url === '/empty.zip') response.end();
    else if (url === '/stalled.zip') response.write('PK');
    else if (url === '/huge.zip')
      response.writeHead(200, { 'content-length': 2 ** 31 }).write('PK');
    else if (url === '/dropped.zip') response.write('PK', () => response.destroy());
    else response.writeHead(404).end();
  });
});
afterAll(async () => {
  await portal.close();
  fs.rmSync(dataDir, { recursive: true });
});

const expectCityUntouched = () => expect(fs.readFileSync(cityFile).equals(original)).toBe(true);

describe('a failed import leaves the city as it was', () => {
  it.each([
    [
      '/gone.zip?key=secret',
      /^http:[^?]+\/gone\.zip: the download failed: the server answered 404$/,
    ],
    ['/dropped.zip', /dropped\.zip: the download failed/],
    ['/huge.zip', /huge\.zip: the download failed: it is over the limit of 1024 MB/],
    ['/cut.zip', /^http:.*\/cut\.zip: /],
    ['/empty.zip', /^http:.*\/empty\.zip: /],
  ])('when the timetable is %s', async (name, message) => {
    const gtfs = portal.url + name;
    await expect(importCity({ cityId: 'sample', dataDir, gtfs })).rejects.toThrow(message);
    expectCityUntouched();
    expect(fs.readdirSync(dataDir)).toEqual(['sample.sqlite']);
  });

  it('with a one-line error that names the file', async () => {
    const command = runCommand(['import', 'sample', '--osm', 'absent.pbf'], { DATA_DIR: dataDir });
    expect(await command.exited).toBe(1);
    expect(command.output()).toMatch(/\nerror: absent\.pbf: [^\n]+\n$/);
    expectCityUntouched();
  });

  it('when the disk fills', async () => {
    const smallDisk = ['sh', '-c', 'ulimit -f 600 && exec "$@"', 'sh'];
    const command = runCommand(['import', 'sample'], { DATA_DIR: dataDir }, smallDisk);
    expect(await command.exited).toBe(1);
    expect(command.output()).toMatch(/\nerror: .*the city cannot be saved here: [^\n]+\n$/);
    expectCityUntouched();
  });

  it.each([/Reading/, /Saving/])('or whole, when it is killed at %s', async (stage) => {
    const command = runCommand(['import', 'sample'], { DATA_DIR: dataDir });
    await command.printed(stage);
    command.child.kill('SIGKILL');
    await command.exited;
    expect(openCity(cityFile).timetable.data.lines).toHaveLength(6);
  });
});

it('gives up on a download that stalls', async () => {
  await expect(
    downloadBytes(`${portal.url}/stalled.zip`, { maxMegabytes: 1, deadlineMs: 100 }),
  ).rejects.toThrow('it did not finish in 0.1 s');
});

it('keeps the password and key of an address out of its fault', async () => {
  const url = `${portal.url.replace('//', '//user:secret@')}/feed.zip?key=secret`;
  await expect(downloadBytes(url, { maxMegabytes: 1, deadlineMs: 1000 })).rejects.toThrow(
    /^(?!.*secret).*the download failed.*credentials/,
  );
});

it('imports a city with no adapter, and sweeps away what a killed import left', async () => {
  const abandoned = path.join(dataDir, '.import-old');
  fs.mkdirSync(abandoned);
  fs.utimesSync(abandoned, 0, 0);
  const gtfs = `${portal.url}/feed.zip`;
  await importCity({ cityId: 'new-town', dataDir, gtfs, osm: SAMPLE_STREETS_FILE });
  const { info, timetable } = openCity(path.join(dataDir, 'new-town.sqlite'));
  expect(info).toMatchObject({ name: { en: 'New Town' }, source: { kind: 'url' }, realtime: {} });
  expect(timetable.stopIndex('new-town:1052')).toBeTypeOf('number');
  expect(fs.existsSync(abandoned)).toBe(false);
});

it.each([
  [{ cityId: '../up' }, 'a city id is'],
  [{ cityId: 'plovdiv' }, 'give both --gtfs and --osm'],
  [{ cityId: 'sample', alerts: 'alerts.pb' }, 'needs an http or https address'],
])('refuses the options %j', async (options, message) => {
  await expect(importCity({ ...options, dataDir })).rejects.toThrow(message);
});

it('refuses a file that is not a city', () => {
  expect(() => openCity(SAMPLE_STREETS_FILE)).toThrow(/not a database; import the city again/);
});

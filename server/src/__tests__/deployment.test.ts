import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { SAMPLE_SPOTS } from '../sample/index.ts';
import * as support from './support/index.ts';

const trip = { from: SAMPLE_SPOTS.nearMill, to: SAMPLE_SPOTS.nearUniversity };
const hasNginx = !spawnSync('nginx', ['-v']).error;

let dataDir;
beforeAll(async () => {
  dataDir = await support.dataDirWith(['sample']);
});
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

it('answers the request under way before it stops', async () => {
  const server = await support.serveCommand(dataDir);
  const body = JSON.stringify(trip);
  const socket = net.connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    'POST /plan HTTP/1.1\r\nHost: a\r\nExpect: 100-continue\r\n' +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(socket, 'data');
  server.child.kill('SIGTERM');
  await expect
    .poll(() => fetch(server.url).catch(() => 'closed'), { timeout: 4000 })
    .toBe('closed');
  socket.write(body);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200.*"fastest"/s);
  expect(await server.exited).toBe(0);
});

it.each([
  [{ PORT: 'eighty' }, /^error: PORT=eighty: .*\n$/],
  [{ PORT: '0', DATA_DIR: 'no-such-folder' }, /^error: .*there is no city to serve.*\n$/],
])('says in one line why it cannot serve with %j', async (env, message) => {
  const command = support.runCommand(['serve'], env);
  expect(await command.exited).toBe(1);
  expect(command.output()).toMatch(message);
});

/** The shipped recipe, with only its ports changed, under logging as a stock nginx has it. */
async function startNginx(dir, copies) {
  const spare = await support.serveOnLoopback(() => {});
  await spare.close();
  const site = fs
    .readFileSync(path.join(support.PROJECT_DIR, 'deploy/nginx.conf'), 'utf8')
    .replace('127.0.0.1:8081', new URL(copies[0].url).host)
    .replace('127.0.0.1:8082', new URL(copies[1].url).host)
    .replace('listen 80', `listen 127.0.0.1:${spare.port}`);
  const scratchPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${dir}/${kind};`)
    .join(' ');
  fs.writeFileSync(
    `${dir}/nginx.conf`,
    `daemon off; pid ${dir}/pid; error_log ${dir}/error.log info; events {}
     http { access_log ${dir}/access.log; ${scratchPaths} ${site} }`,
  );
  const nginx = spawn('nginx', ['-e', `${dir}/error.log`, '-c', `${dir}/nginx.conf`]);
  const isUp = () => fetch(`${spare.url}/health`).then(({ ok }) => ok, String);
  await expect.poll(isUp, { timeout: 20_000 }).toBe(true);
  return { url: spare.url, nginx };
}

it.skipIf(!hasNginx)('survives the loss of one copy behind nginx, and logs no rider', () =>
  support.inScratchDir(async (dir) => {
    const copies = await Promise.all([1, 2].map(() => support.serveCommand(dataDir)));
    const { url, nginx } = await startNginx(dir, copies);
    const nearby = `${url}/stops/nearby?lat=42.4987&lon=25.0012`;
    const statuses = [];
    const rider = async () => {
      while (statuses.length < 300) {
        const response = await (statuses.length % 2
          ? fetch(nearby)
          : support.postJson(`${url}/plan`, trip));
        await response.arrayBuffer();
        if (statuses.push(response.status) === 100) copies[0].child.kill('SIGKILL');
      }
    };
    try {
      await Promise.all(Array.from({ length: 8 }, rider));
      expect(new Set(statuses)).toEqual(new Set([200]));
      // With no copy left nginx has an error to report, which would quote the request.
      copies[1].child.kill();
      await copies[1].exited;
      expect((await fetch(nearby)).status).toBe(502);
    } finally {
      for (const child of [nginx, ...copies.map((copy) => copy.child)]) child.kill();
      await once(nginx, 'exit');
    }
    const logs = ['access.log', 'error.log'].map((name) =>
      fs.readFileSync(`${dir}/${name}`, 'utf8'),
    );
    expect(logs.join()).not.toMatch(/127\.0\.0\.1|42\.4987/);
    expect(copies.map((copy) => copy.output()).join()).not.toMatch(/42\.49/);
  }),
);

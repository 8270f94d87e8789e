import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { errorHandler } from '../errors.ts';
import { createWorkQueue } from '../work-queue.ts';

it('refuses the jobs past its backlog, runs the rest in order, and then recovers', async () => {
  const inTurn = createWorkQueue(new EventEmitter());
  const results = await Promise.all(
    Array.from({ length: 500 }, (_, job) => inTurn(() => job).catch((fault) => fault.code)),
  );
  expect(results.slice(0, 3)).toEqual([0, 1, 2]);
  expect(results.at(-1)).toBe('overloaded');
  await expect(inTurn(() => JSON.parse('{'))).rejects.toThrow(SyntaxError);
  expect(await inTurn(() => 'again')).toBe('again');
});

it('lets a waiting connection in before the next job', async () => {
  const server = new EventEmitter();
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  const work = vi.fn();
  const done = createWorkQueue(server)(work);
  server.emit('connection');
  await nextTurn();
  expect(work).not.toHaveBeenCalled();
  await done;
  expect(work).toHaveBeenCalledOnce();
  clock.mockRestore();
});

it('logs where a failure happened, but not its message, which may quote a position', () => {
  const log = [];
  const reply = { code: () => reply, send: (body) => body };
  const request = { method: 'POST', routeOptions: { url: '/plan' } };
  const body = errorHandler((line) => log.push(line))(
    new RangeError('42.69,23.32'),
    request,
    reply,
  );
  expect(body).toEqual({ code: 'internal', message: 'The server failed.' });
  expect(log[0]).toMatch(/^POST \/plan failed: RangeError +at .*overload\.test/);
  expect(log[0]).not.toContain('42.69');
});

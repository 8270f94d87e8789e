import fs from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { RequestFault } from '../faults.ts';

const PAGE = 'index.html';
const SHARED_STOP = /^\/stop\/[^/]+$/;

export const hasWebApp = (webDir: string): boolean => fs.existsSync(path.join(webDir, PAGE));

/** Serves the web build, if there is one, with its page at every address that the API lacks. */
export async function serveWebApp(server: FastifyInstance, webDir: string): Promise<void> {
  const isBuilt = hasWebApp(webDir);
  if (isBuilt) {
    await server.register(fastifyStatic, {
      root: webDir,
      wildcard: false,
      cacheControl: false,
      setHeaders(reply, file) {
        // Expo puts a hash of the content in the names of scripts, styles and fonts.
        const isHashed = /[0-9a-f]{32}/.test(path.basename(file));
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      (request.headers.accept?.includes('text/html') || SHARED_STOP.test(request.url));
    if (!isBuilt || !wantsPage) throw new RequestFault('notFound');
    return reply.sendFile(PAGE);
  });
}

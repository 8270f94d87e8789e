import zlib from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { MAX_ID_LENGTH } from '@transit/core/model';
import { MINUTE_MS, SECOND_MS } from '@transit/core/time';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { RequestFault } from '../faults.ts';
import { VERSION } from '../paths.ts';
import type { ApiContext } from './api.ts';
import { errorHandler, refuseUnreadable } from './errors.ts';
import { serviceRoutes } from './service-routes.ts';
import { stopRoutes } from './stop-routes.ts';
import { tripRoutes } from './trip-routes.ts';
import { serveWebApp } from './web-app.ts';

const MAX_BODY_BYTES = 16 * 1024;
/** Up to this size, compressing on the spot is quicker than a trip to the thread pool. */
const SYNC_COMPRESSION_BYTES = 256 * 1024;
const REMEMBERED_CLIENTS = 50_000;

export async function buildApi(context: ApiContext): Promise<FastifyInstance> {
  const { settings, log } = context;
  const onError = errorHandler(log);
  const server = fastify({
    // Request logs would hold positions, searches and addresses.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 15 * SECOND_MS,
    trustProxy: settings.trustProxy,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
    // A request that gets in while the server closes is still answered.
    return503OnClosing: false,
    frameworkErrors: onError,
    clientErrorHandler: refuseUnreadable,
  });
  server.setValidatorCompiler(validatorCompiler);
  // Answers are typed by their schemas and checked against them in tests, not on every request.
  server.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  server.setErrorHandler(onError);
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'strict-origin' });
    done();
  });

  await server.register(cors, { origin: '*', maxAge: 86_400 });
  await server.register(compress, {
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_BYTES,
    brotliOptions: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 3 } },
    zlibOptions: { level: 4 },
  });
  await server.register(swagger, {
    openapi: { info: { title: 'Accessible Transit Guide', version: VERSION } },
    transform: jsonSchemaTransform,
  });
  await server.register(swaggerUi, { routePrefix: '/docs' });
  await server.register(async (api) => {
    await api.register(rateLimit, {
      max: settings.rateLimit,
      timeWindow: MINUTE_MS,
      cache: REMEMBERED_CLIENTS,
      errorResponseBuilder: () => new RequestFault('rateLimited'),
    });
    // A phone's or proxy's cache would keep the position in the address.
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    for (const routes of [serviceRoutes, stopRoutes, tripRoutes])
      await api.register(routes, context);
  });
  await serveWebApp(server, settings.webDir);
  return server;
}

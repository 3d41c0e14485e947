import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimiter from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { PRODUCT_NAME } from '../../core/notices.js';
import { Refusal, notFound } from '../errors.js';
import { browserApp } from './browserApp.js';
import { errorHandler, schemaErrorFormatter } from './errorReplies.js';
import { alertsRoutes } from './routes/alerts.js';
import { archiveRoutes } from './routes/archive.js';
import { historyRoutes } from './routes/history.js';
import { placesRoutes } from './routes/places.js';
import { townsRoutes } from './routes/towns.js';
import { weatherRoutes } from './routes/weather.js';

const MAX_BODY_BYTES = 64 * 1024;

/**
 * The HTTP app, without a port. A route names its cache header in `config.cache`; without one,
 * nothing may keep its reply.
 */
export async function buildApp(services, { rateLimit = 0, trustProxy = false } = {}) {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    // One hop: anything further left in the header is the client's own word.
    trustProxy: trustProxy && ((address, hop) => hop === 0),
    schemaErrorFormatter,
    // Strict numbers would let "Infinity" in a query skip every minimum and maximum.
    ajv: { customOptions: { strictNumbers: false } },
  });
  app.setErrorHandler(errorHandler(services.log));
  app.setNotFoundHandler(() => {
    throw notFound('No such route. /openapi.json lists them.');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', request.routeOptions.config.cache ?? 'no-store');
    reply.header('x-content-type-options', 'nosniff');
  });

  await app.register(cors, { methods: ['GET', 'HEAD', 'PUT', 'POST', 'DELETE'], maxAge: 7200 });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  if (rateLimit > 0) {
    await app.register(rateLimiter, {
      max: rateLimit,
      timeWindow: '1 minute',
      errorResponseBuilder: (request, { max, after }) =>
        new Refusal(429, `Over ${max} requests a minute. Try again in ${after}.`),
    });
  }
  await app.register(swagger, { openapi: { info: { title: PRODUCT_NAME, version: '1' } } });

  for (const routes of [
    archiveRoutes,
    historyRoutes,
    placesRoutes,
    townsRoutes,
    weatherRoutes,
    alertsRoutes,
  ]) {
    await app.register(routes, { services, rateLimit });
  }
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await app.register(browserApp);
  return app;
}

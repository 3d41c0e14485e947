import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { PRODUCT_NAME } from '../../core/notices.js';
import { notFound } from '../errors.js';
import { browserApp } from './browserApp.js';
import { limitRate } from './clients.js';
import { errorHandler, schemaErrorFormatter } from './errorReplies.js';
import { LARGE_REPLY_LIMITS, largeReplyTurns } from './largeReplies.js';
import { measure } from './metrics.js';
import { alertsRoutes } from './routes/alerts.js';
import { archiveRoutes } from './routes/archive.js';
import { areaRoutes } from './routes/area.js';
import { historyRoutes } from './routes/history.js';
import { listsRoutes } from './routes/lists.js';
import { monitoringRoutes } from './routes/monitoring.js';
import { placesRoutes } from './routes/places.js';
import { radarHailRoutes } from './routes/radarHail.js';
import { townsRoutes } from './routes/towns.js';
import { weatherRoutes } from './routes/weather.js';
import { SECURITY_HEADERS } from './securityHeaders.js';

const MAX_BODY_BYTES = 64 * 1024;

/**
 * The HTTP app, without a port. A route names its cache header in `config.cache`; without one,
 * nothing may keep its reply. One whose reply can run to megabytes sets `config.large`.
 */
export async function buildApp(services, options = {}) {
  const { rateLimit = 0, trustProxy = false, schedule, largeReplyLimits } = options;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    connectionTimeout: 120_000,
    // One hop: anything further left in the header is the client's own word.
    trustProxy: trustProxy && ((address, hop) => hop === 0),
    schemaErrorFormatter,
    // Strict numbers would let "Infinity" in a query skip every minimum and maximum.
    ajv: { customOptions: { strictNumbers: false } },
  });
  app.setErrorHandler(errorHandler(services.log));
  app.setNotFoundHandler(() => {
    throw notFound('This server does not offer that.', { routes: '/openapi.json' });
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', request.routeOptions.config.cache ?? 'no-store');
  });
  const inTurn = largeReplyTurns({
    ...LARGE_REPLY_LIMITS,
    ...(rateLimit === 0 && { perClient: Infinity }),
    ...largeReplyLimits,
  });
  app.addHook('onRoute', (route) => {
    if (route.config?.large) route.preHandler = inTurn;
  });
  const metrics = measure(app, services, schedule);

  await app.register(helmet, SECURITY_HEADERS);
  await app.register(cors, { methods: ['GET', 'HEAD', 'PUT', 'POST', 'DELETE'], maxAge: 7200 });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Any history, in one step: as a stream it waits behind other requests at each of several.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  // Before the limit, which then does not count its files.
  await app.register(browserApp);
  if (rateLimit > 0) await limitRate(app, rateLimit);
  await app.register(swagger, { openapi: { info: { title: PRODUCT_NAME, version: '1' } } });

  for (const routes of [
    archiveRoutes,
    historyRoutes,
    areaRoutes,
    placesRoutes,
    listsRoutes,
    townsRoutes,
    weatherRoutes,
    radarHailRoutes,
    alertsRoutes,
  ]) {
    await app.register(routes, { services, rateLimit });
  }
  await app.register(monitoringRoutes, { services, metrics });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

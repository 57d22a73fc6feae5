import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { SECOND } from '#rules/time.js';
import { refuseOldApps } from '../http/appVersion.js';
import { createMetrics } from '../monitoring/metrics.js';
import { requireAccess } from '../http/authenticate.js';
import { answerError } from '../http/errors.js';
import { makeRepeatsSafe } from '../http/idempotency.js';
import { readInput } from '../http/input.js';
import { skipUnchanged } from '../http/unchanged.js';
import { limitRates } from '../http/rateLimits.js';
import { attachSocket } from '../http/socket.js';
import { Refusal } from '../base/refusal.js';
import { addStandIn } from '../standIn/routes.js';

const ROUTES = fileURLToPath(new URL('../routes', import.meta.url));

const BODY_LIMIT = 256 * 1024;

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // Local mode is reached over plain HTTP, from a phone too.
      upgradeInsecureRequests: null,
    },
  },
};

const OPENAPI = {
  info: { title: 'Mountain Ride', version: '1' },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  security: [{ session: [] }],
};

/** The whole HTTP and socket interface of a service, not yet listening. `onRoute` sees each route. */
export async function buildApp(service, { onRoute } = {}) {
  const { settings } = service;
  const app = Fastify({
    loggerInstance: service.log,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30_000,
    routerOptions: { maxParamLength: 200 },
    trustProxy: settings.trustProxy,
    frameworkErrors: answerError,
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  readInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  await app.register(helmet, SECURITY_HEADERS);
  if (settings.corsOrigin) {
    await app.register(cors, {
      origin: settings.corsOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['X-Server-Time', 'ETag'],
    });
  }
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-server-time', service.clock.now().getTime());
    if (request.user) reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onSend', skipUnchanged);

  const metrics = createMetrics(service);
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    metrics.calls.observe(
      { method, route: routeOptions.url ?? 'none', status: statusCode },
      elapsedTime / SECOND,
    );
    done();
  });

  refuseOldApps(app, settings);
  requireAccess(app, service);
  if (settings.mode === 'stand-in') addStandIn(app, service);
  else await limitRates(app, service);
  makeRepeatsSafe(app, service);
  await app.register(autoload, { dir: ROUTES, options: { service, metrics } });
  await attachSocket(app, service);
  return app;
}

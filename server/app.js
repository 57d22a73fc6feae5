import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes.js';
import { dispatchRoutes } from './dispatch/routes.js';
import { requireAccess } from './http/authenticate.js';
import { answerError } from './http/errors.js';
import { readInput } from './http/input.js';
import { limitRates } from './http/rateLimits.js';
import { serviceRoutes } from './http/serviceRoutes.js';
import { webAppRoutes } from './http/webApp.js';
import { mapRoutes } from './map/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { operatorRoutes } from './operator/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { placeRoutes } from './places/routes.js';
import { attachSocket } from './realtime/socket.js';
import { Refusal } from './refusal.js';
import { roadRoutes } from './roads/routes.js';
import { addStandIn } from './standIn/routes.js';
import { supportRoutes } from './support/routes.js';
import { trackingRoutes } from './tracking/routes.js';
import { tripRoutes } from './trips/routes.js';

const ROUTES = [
  serviceRoutes,
  accountRoutes,
  placeRoutes,
  paymentRoutes,
  tripRoutes,
  dispatchRoutes,
  trackingRoutes,
  supportRoutes,
  notificationRoutes,
  operatorRoutes,
  roadRoutes,
  mapRoutes,
  webAppRoutes,
];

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
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['X-Server-Time'],
    });
  }
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-server-time', service.clock.now().getTime());
    if (request.user) reply.header('cache-control', 'no-store');
    done();
  });

  requireAccess(app, service);
  if (settings.mode === 'stand-in') addStandIn(app, service);
  else await limitRates(app);
  for (const routes of ROUTES) await app.register(routes, { service });
  await attachSocket(app, service);
  return app;
}

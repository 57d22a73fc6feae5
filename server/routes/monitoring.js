import { z } from 'zod';
import { MINUTE } from '#rules/time.js';
import { route } from '../http/route.js';

/** Whatever is not a function's name and its place in a script could be somebody's text. */
const framesOf = (stack) =>
  stack.split('\n').flatMap((line) => {
    const place = /[\w.-]{0,80}:\d+:\d+(?=\)?$)/.exec(line.trim());
    const name = /^\s*(?:at )?([\w$.]{1,80})(?: \(|@)/.exec(line)?.[1] ?? '?';
    return place ? [`${name} ${place[0]}`] : [];
  });

const word = z
  .string()
  .regex(/^[\w.+-]{0,60}$/)
  .catch('unknown');

const crashReport = z.object({
  name: word,
  stack: z.string().max(4000).default('').transform(framesOf),
  screen: word,
  platform: z.enum(['ios', 'android', 'web']),
  version: word,
});

export default async function monitoringRoutes(app, { metrics }) {
  app.get(
    '/metrics',
    route({ access: ['operator', 'monitor'], summary: 'Prometheus metrics', raw: true }),
    (request, reply) => {
      reply.type(metrics.registry.contentType);
      return metrics.registry.metrics();
    },
  );

  app.post(
    '/crashes',
    route({
      access: 'public',
      summary: 'Report a crash of the app, with no personal data',
      body: crashReport,
      rateLimit: { max: 30, timeWindow: MINUTE },
    }),
    async ({ body, log }) => {
      metrics.crashes.inc({ platform: body.platform });
      log.warn({ crash: body }, 'the app crashed');
    },
  );
}

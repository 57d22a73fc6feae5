import rateLimit from '@fastify/rate-limit';
import { after, MINUTE } from '#rules/time.js';
import { limitedUntil } from '../base/refusal.js';

const PER_ACCOUNT = 600;
// Without an account we count by address, and a whole hotel may share one, map tiles included.
const PER_ADDRESS = 12_000;

export const SIGN_IN_LIMIT = { max: 300, timeWindow: 10 * MINUTE };
export const CARD_LIMIT = { max: 20, timeWindow: 10 * MINUTE };
export const EXPORT_LIMIT = { max: 20, timeWindow: 10 * MINUTE };
export const MESSAGE_LIMIT = { max: 60, timeWindow: MINUTE };

/** The caller's address. For IPv6 it is the /64, since anybody has a whole one. */
export const networkOf = (request) => rateLimit.normalizeIP(request.ip);

export const limitRates = (app, { clock }) =>
  app.register(rateLimit, {
    timeWindow: MINUTE,
    max: (request) => (request.user ? PER_ACCOUNT : PER_ADDRESS),
    keyGenerator: (request) => request.user?.id ?? networkOf(request),
    cache: 50_000,
    errorResponseBuilder: (request, { ttl }) =>
      limitedUntil('rate_limited', after(clock.now(), ttl), clock.now()),
  });

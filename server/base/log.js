import { DrizzleQueryError } from 'drizzle-orm/errors';
import pino from 'pino';

/** A failed query's own message lists its parameters, which may be codes, tokens or positions. */
function describeError(error) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return { type: cause.name, code: cause.code, stack: cause.stack, query: error.query };
}

export const createLog = (level) =>
  pino({
    level,
    serializers: {
      err: describeError,
      // The route's pattern only: a real address can hold a position, a search or a link's token.
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      res: (reply) => ({ statusCode: reply.statusCode }),
    },
  });

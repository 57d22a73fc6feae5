import { z } from 'zod';

export const ANYONE = ['rider', 'driver', 'operator'];

const refusalReply = z.looseObject({ code: z.string(), message: z.string() });

/**
 * A route's options. `access` is 'public' or a list of roles. The answer is cut down to `reply`, so
 * that no field leaks by accident; without one it is 204, unless the route sends `raw` bytes.
 * `rateLimit` replaces the usual limit. `fingerprint(body)` picks what makes a call the same as an
 * earlier one, where that is not the whole body.
 */
export function route({
  access,
  summary,
  query,
  reply,
  raw,
  rateLimit,
  bodyLimit,
  fingerprint,
  ...inputs
}) {
  const success = reply ? { 200: reply } : { 204: z.undefined() };
  return {
    config: { access, rateLimit, fingerprint },
    bodyLimit,
    schema: {
      summary,
      description: access === 'public' ? 'Needs no account.' : `Roles: ${access.join(', ')}.`,
      ...(access === 'public' && { security: [] }),
      ...(query && { querystring: query }),
      ...inputs,
      response: { ...(!raw && success), '4xx': refusalReply },
    },
    ...(!reply && !raw && { preHandler: async (request, answer) => void answer.code(204) }),
  };
}

export const listOf = (name, item) => z.object({ [name]: z.array(item) });

/** `next` is the cursor of the following page. */
export const pageOf = (name, item) => listOf(name, item).extend({ next: z.string().nullable() });

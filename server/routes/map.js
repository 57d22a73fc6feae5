import { promisify } from 'node:util';
import { crc32, gunzip, gzipSync } from 'node:zlib';
import { z } from 'zod';
import { route } from '../http/route.js';

// The map changes only with the region, and an old tile is better than none in a gorge.
const KEEP = 'public, max-age=86400, stale-while-revalidate=2592000, stale-if-error=2592000';
const PROTOBUF = 'application/x-protobuf';

const tileNumber = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 24);

/** Sends bytes that are kept gzipped, or 304 to a client that has them already. */
async function sendGzipped(request, reply, type, bytes) {
  const etag = `W/"${crc32(bytes).toString(36)}"`;
  const vary = [reply.getHeader('vary'), 'Accept-Encoding'].filter(Boolean).join(', ');
  reply.type(type).headers({ etag, vary, 'cache-control': KEEP });
  if (request.headers['if-none-match'] === etag) return reply.code(304).send();
  if (!request.headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(bytes);
  return reply.header('content-encoding', 'gzip').send(bytes);
}

export default async function mapRoutes(app, { service }) {
  const { tiles } = service.region;
  const open = (summary, inputs) => route({ access: 'public', raw: true, summary, ...inputs });

  app.get(
    '/map/style.json',
    open('The style of the base map, for MapLibre and Mapbox', {
      query: z.object({
        language: z.enum(['fr', 'en']).optional(),
        base: z
          .url({ protocol: /^https?$/ })
          .max(300)
          .optional()
          .describe(
            'The address by which the client reaches this server, which a proxy may hide from it',
          ),
      }),
    }),
    async (request, reply) => {
      // It repeats the address by which it was asked for, so no shared cache may keep it.
      reply.header('cache-control', 'private, max-age=300');
      return tiles.style({
        baseUrl: request.query.base ?? `${request.protocol}://${request.host}`,
        language: request.query.language ?? request.language,
      });
    },
  );

  app.get(
    '/map/tiles/:z/:x/:y.pbf',
    open('A vector tile of the base map, or 204 where it is empty', {
      params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
    }),
    async (request, reply) => {
      const tile = service.region.tile(request.params.z, request.params.x, request.params.y);
      if (!tile) return reply.code(204).header('cache-control', KEEP).send();
      return sendGzipped(request, reply, PROTOBUF, tile);
    },
  );

  app.get(
    '/map/fonts/:font/:range.pbf',
    open('The glyphs of the base map’s labels, 256 characters at a time', {
      params: z.object({ font: z.string(), range: z.string().regex(/^\d{1,6}-\d{1,6}$/) }),
    }),
    (request, reply) => {
      const { font, range } = request.params;
      return sendGzipped(request, reply, PROTOBUF, tiles.glyphs(font, parseInt(range)));
    },
  );

  let outside;
  app.get(
    '/map/outside.json',
    open('All that lies outside the service area, as a GeoJSON feature'),
    (request, reply) => {
      outside ??= gzipSync(JSON.stringify(tiles.outside));
      return sendGzipped(request, reply, 'application/geo+json', outside);
    },
  );
}

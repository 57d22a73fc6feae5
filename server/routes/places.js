import { z } from 'zod';
import { MAX_SEARCH_LENGTH, VEHICLE_CLASSES } from '#rules/limits.js';
import { placeLabel, savedPlace } from '#rules/schemas/account.js';
import { byId, nearQuery, text } from '#rules/schemas/fields.js';
import { ANYONE, listOf, route } from '../http/route.js';
import { isServed } from '../trips/journey.js';
import { placeReply, pointReply, savedPlaceReply } from '../places/replies.js';
import { listPlaces, removePlace, renamePlace, savePlace } from '../places/saved.js';
import { suggest } from '../places/suggestions.js';

const RESULTS = 8;

const suggestionsReply = z.object({
  airports: z.array(placeReply),
  resorts: z.array(placeReply),
  recents: z.array(pointReply),
  last: z
    .object({
      pickup: pointReply,
      vehicleClass: z.enum(VEHICLE_CLASSES),
      cardId: z.string().nullable(),
      passengers: z.number(),
      luggage: z.number(),
      skis: z.boolean(),
    })
    .nullable(),
});

const nearOf = ({ lat, lng }) =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

export default async function placeRoutes(app, { service }) {
  const { region } = service;
  const access = ['rider'];
  // The router is asked, so that a suggestion and its quote always agree.
  const isOutOfReach = (point) => region.roads.route(point, point).refusal === 'far_from_road';

  app.get(
    '/addresses',
    route({
      access: ANYONE,
      summary:
        'Type-ahead over the service area, which also reads map links, degrees and plus codes',
      query: nearQuery.extend({ q: text(MAX_SEARCH_LENGTH).default('') }),
      reply: listOf('results', placeReply).extend({
        outsideArea: z.boolean(),
        hint: z.string().optional(),
      }),
    }),
    async ({ query, language }) =>
      region.places.search(query.q, {
        near: nearOf(query),
        language,
        limit: RESULTS,
        isOutOfReach,
      }),
  );

  app.get(
    '/addresses/reverse',
    route({
      access: ANYONE,
      summary: 'A readable address for a position',
      query: nearQuery.required(),
      reply: placeReply.extend({ served: z.boolean() }),
    }),
    async ({ query, language }) => ({
      ...region.places.describe(query, { language }),
      served: isServed(region, query),
    }),
  );

  app.get(
    '/suggestions',
    route({
      access: ['rider', 'operator'],
      summary: 'Shortcuts for Home',
      query: nearQuery,
      reply: suggestionsReply,
    }),
    ({ user, query, language }) => suggest(service, user.id, { near: nearOf(query), language }),
  );

  app.get(
    '/places',
    route({ access, summary: 'Saved places', reply: listOf('places', savedPlaceReply) }),
    async ({ user }) => ({ places: await listPlaces(service, user.id) }),
  );

  app.post(
    '/places',
    route({ access, summary: 'Save a place', body: savedPlace, reply: savedPlaceReply }),
    ({ user, body, recordId }) => savePlace(service, user.id, { id: recordId, ...body }),
  );

  app.patch(
    '/places/:id',
    route({
      access,
      summary: 'Rename a place',
      params: byId,
      body: placeLabel,
      reply: savedPlaceReply,
    }),
    ({ user, params, body }) => renamePlace(service, user.id, params.id, body.label),
  );

  app.delete(
    '/places/:id',
    route({ access, summary: 'Delete a place', params: byId }),
    ({ user, params }) => removePlace(service, user.id, params.id),
  );
}

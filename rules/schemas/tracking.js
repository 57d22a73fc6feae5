import { z } from 'zod';
import { MAX_EARLIER_FIXES } from '../limits.js';
import { instant, latitude, longitude } from './fields.js';

const fix = z.object({
  lat: latitude,
  lng: longitude,
  heading: z.number().min(-360).max(360).nullish().describe('Degrees; negative when unknown'),
  accuracy: z.number().nullish().describe('Metres'),
  at: instant.nullish().describe("When it was taken, by the phone's clock"),
});

/** A driver who goes offline need not say where. */
export const presencePost = fix
  .extend({
    online: z.boolean(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    earlier: z
      .array(fix.extend({ at: instant }))
      .max(MAX_EARLIER_FIXES)
      .nullish(),
  })
  .refine(({ online, lat, lng }) => (lat == null ? lng == null && !online : lng != null), {
    path: ['lat'],
    error: 'required',
  });

export const byShareToken = z.object({ token: z.string().max(100) });

export const carQuery = z.object({
  knownRoute: z.string().max(100).optional().describe('The `routeId` of a line not to send again'),
});

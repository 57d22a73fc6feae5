import { z } from 'zod';
import { pointReply } from '../places/replies.js';
import { fareReply, journeyReply } from '../trips/replies.js';

const cars = z.object({
  waitMin: z.number().nullable(),
  available: z.boolean().nullable(),
  freeAt: z.object({ earlier: z.date().nullable(), later: z.date().nullable() }).nullable(),
});
const offeredFare = fareReply.extend(cars.shape);

export const carsReply = z.object({ sedan: cars, van: cars });

export const quoteReply = journeyReply.extend({
  pickup: pointReply,
  drop: pointReply,
  expiresAt: z.date(),
  arrivalAt: z.date(),
  fares: z.object({ sedan: offeredFare, van: offeredFare }),
  margins: z.array(z.object({ kind: z.enum(['snow', 'border', 'saturday']), minutes: z.number() })),
  notices: z.array(z.object({ kind: z.enum(['closure', 'car_free']), message: z.string() })),
  approximate: z.boolean(),
  owed: z.number(),
});

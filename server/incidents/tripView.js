import { z } from 'zod';
import { reasonCode, reasonText } from '#rules/reasons.js';
import { stretchName } from '../roads/closures.js';
import { waitingAt } from './waiting.js';

/** A trip's `closure` is stored as JSON, and so are its dates. */
const storedDate = z.iso.datetime().nullable();

export const detourReply = z
  .object({ distanceKm: z.number(), durationMin: z.number(), fare: z.number() })
  .nullable()
  .describe('The way round, with its likely fare. Null when there is none.');

export const fields = {
  closure: z
    .object({
      stretchId: z.string(),
      name: z.string(),
      from: storedDate,
      until: storedDate,
      detour: detourReply,
      laterPickup: storedDate,
      earlierPickup: storedDate,
    })
    .nullable(),
  delayedFrom: z.date().nullable(),
  keptFreeUntil: z.date().nullable(),
  arrivalToldAt: z.date().nullable(),
  awayAtArrival: z.boolean(),
  reachedAt: z.date().nullable(),
  awayAtStart: z.boolean().describe('"Start trip" was tapped far from the pickup'),
  waiting: z.object({ from: z.date(), until: z.date() }).nullable(),
  noShow: z.boolean(),
  cancelReason: z.string().nullable(),
  cancelReasonCode: z.string().nullable(),
  hasUnrecordedRide: z.boolean(),
};

export const read = (service, user) => (trip) => ({
  closure: trip.closure && { ...trip.closure, name: stretchName(trip.closure.stretchId) },
  awayAtArrival: trip.status === 'arrived' && trip.awayAtArrival,
  waiting: waitingAt(service, trip),
  cancelReason: reasonText(trip.cancelReason, user.language),
  cancelReasonCode: reasonCode(trip.cancelReason),
  hasUnrecordedRide: user.role === 'operator' && Boolean(trip.tapAfterCancelAt) && !trip.startedAt,
});

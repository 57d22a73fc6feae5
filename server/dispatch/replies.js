import { z } from 'zod';
import { driverCardReply, tripReply } from '../trips/replies.js';

export const offerReply = tripReply
  .pick({
    id: true,
    pickupAddress: true,
    pickupLat: true,
    pickupLng: true,
    dropAddress: true,
    dropLat: true,
    dropLng: true,
    scheduledFor: true,
    distanceKm: true,
    durationMin: true,
    passengers: true,
    luggage: true,
    skis: true,
  })
  .extend({
    tripId: z.string(),
    sentAt: z.date(),
    expiresAt: z.date(),
    etaMin: z.number(),
    fare: z.number(),
  });

export const candidateReply = driverCardReply
  .omit({ rating: true })
  .extend({ online: z.boolean(), etaMin: z.number().nullable() });

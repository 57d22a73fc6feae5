import { z } from 'zod';
import { tripRecordReply } from '../trips/replies.js';

export const offerReply = tripRecordReply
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
    childSeats: true,
    note: true,
    stops: true,
    stayMin: true,
  })
  .extend({
    tripId: z.string(),
    sentAt: z.date(),
    expiresAt: z.date(),
    etaMin: z.number(),
    fare: z.number(),
  });

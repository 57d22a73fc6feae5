import { z } from 'zod';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { driverCardReply } from '../accounts/replies.js';

const measure = z.number().nullable();
const spot = z.object({ lat: z.number(), lng: z.number() });
const point = spot.extend({ address: z.string() });
const lastSeen = z.object({ lat: measure, lng: measure, updatedAt: z.date().nullable() });

export const presenceReply = lastSeen.extend({ online: z.boolean() });

const sharedCar = lastSeen.extend({
  ...driverCardReply.omit({ id: true }).shape,
  heading: measure,
  stale: z.boolean().describe('The position is more than a minute old'),
  etaMin: measure.describe('By road, to the goal of the leg'),
  leg: z.enum(['pickup', 'drop']),
  routeId: z.string().nullable().describe('Changes whenever the line does'),
  routePolyline: z.string().nullable(),
  alongM: measure.describe('Where to draw the car on the line; null when it is away from any road'),
  remainingM: measure,
  speed: z.number().describe('Metres a second along the line'),
  progress: z.number().describe('From 0 to 1 over the leg'),
});

export const carReply = sharedCar.extend({ tripId: z.string() });

export const sharedTripReply = z.object({
  status: z.enum(TRIP_STATUSES),
  position: sharedCar.nullable(),
  goal: spot,
});

export const shareReply = z.object({ token: z.string(), path: z.string() });

export const navigationReply = z.object({ destination: point, waypoints: z.array(point) });

export const traceReply = z.object({ polyline: z.string() });

import { z } from 'zod';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { driverCardReply } from '../accounts/replies.js';

const measure = z.number().nullable();
const spot = z.object({ lat: z.number(), lng: z.number() });
const point = spot.extend({ address: z.string() });
const lastSeen = z.object({ lat: measure, lng: measure, updatedAt: z.date().nullable() });

export const presenceReply = lastSeen.extend({ online: z.boolean() });

const sharedDriver = driverCardReply.omit({ id: true });

const sharedCar = lastSeen.extend({
  ...sharedDriver.shape,
  heading: measure,
  stale: z.boolean().describe('The position is more than a minute old'),
  etaMin: measure.describe("To the goal of the leg, at the car's own pace"),
  leg: z.enum(['pickup', 'stop', 'drop']),
  stopIndex: z.number().optional().describe('Which stop, from 0'),
  stayUntil: z.date().nullish().describe('While the car is at a stop: when the booked stay ends'),
  endsAt: z.date().optional().describe('On a leg to a stop: when the whole trip should end'),
  routeId: z.string().nullable().describe('Changes whenever the line does'),
  routePolyline: z.string().nullish().describe('Left out when `knownRoute` is the `routeId`'),
  alongM: measure.describe('Where to draw the car on the line; null when it is away from any road'),
  remainingM: measure,
  speed: z.number().describe('Metres a second along the line'),
  progress: z.number().describe('From 0 to 1 over the leg'),
});

export const carReply = sharedCar.extend({ tripId: z.string() });

const wording = z.object({ en: z.string(), fr: z.string() });

export const sharedTripReply = z.object({
  status: z.enum(TRIP_STATUSES),
  scheduledFor: z.date().nullable(),
  expectedAt: z.date().nullable(),
  cutOff: z.boolean().describe('A closure leaves no road for the trip'),
  awayAtArrival: z.boolean(),
  awayAtStart: z.boolean(),
  meetingPoint: z
    .object({ name: wording, directions: wording, address: z.string() })
    .partial()
    .nullable()
    .describe("Until the start: an airport's name and directions, or a passenger's address"),
  driver: sharedDriver.nullable(),
  position: sharedCar.nullable(),
  goal: spot,
});

export const shareReply = z.object({ token: z.string(), path: z.string() });

export const navigationReply = z.object({ destination: point, waypoints: z.array(point) });

export const traceReply = z.object({ polyline: z.string() });

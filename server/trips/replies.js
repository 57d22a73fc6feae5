import { z } from 'zod';
import { FARE_LINE_KINDS } from '#rules/fares.js';
import { PURPOSES, VEHICLE_CLASSES } from '#rules/limits.js';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { vehicleReply } from '../accounts/replies.js';
import { cardReply, paymentReply, refundReply } from '../payments/replies.js';
import { pointReply } from '../places/replies.js';
import { actor } from './tables.js';

const [string, number, boolean, date] = [z.string(), z.number(), z.boolean(), z.date()];

const fare = z.object({
  total: number,
  lines: z.array(z.object({ kind: z.enum(FARE_LINE_KINDS), amount: number })),
});

const journey = z.object({
  id: string,
  scheduledFor: date.nullable(),
  pickupAt: date,
  distanceKm: number,
  durationMin: number,
  routePolyline: string,
  night: boolean,
  purpose: z.enum(PURPOSES),
  airport: z
    .object({ code: string, name: string, end: z.enum(['pickup', 'drop']), meetingPoint: string })
    .nullable(),
});

const offeredFare = fare.extend({ waitMin: number.nullable() });

export const quoteReply = journey.extend({
  pickup: pointReply,
  drop: pointReply,
  expiresAt: date,
  arrivalAt: date,
  fares: z.object({ sedan: offeredFare, van: offeredFare }),
  margins: z.array(z.object({ kind: z.enum(['snow', 'border', 'saturday']), minutes: number })),
  notices: z.array(z.object({ kind: z.enum(['closure', 'car_free']), message: string })),
  approximate: boolean,
  owed: number,
});

export const driverCardReply = z.object({
  id: string,
  name: string,
  rating: number.nullable(),
  vehicle: vehicleReply,
});

export const tripReply = journey.extend({
  riderId: string,
  driverId: string.nullable(),
  status: z.enum(TRIP_STATUSES),
  vehicleClass: z.enum(VEHICLE_CLASSES),
  pickupAddress: string,
  pickupLat: number,
  pickupLng: number,
  dropAddress: string,
  dropLat: number,
  dropLng: number,
  passengers: number,
  luggage: number,
  skis: boolean,
  flightNumber: string.nullable(),
  note: string,
  quotedFare: number,
  finalFare: number.nullable(),
  fare,
  driven: z.object({ distanceKm: number, durationMin: number }).nullable(),
  cancelledBy: z.enum(actor.enumValues).nullable(),
  cancelFee: number,
  cancelFeeReason: z.enum(['late', 'en_route']).nullable(),
  cancelReason: string.nullable(),
  movedLate: boolean,
  payment: paymentReply,
  paymentIntentId: string.nullable(),
  card: cardReply.nullable(),
  needsCard: boolean,
  refunds: z.array(refundReply.omit({ operatorId: true })),
  vat: number,
  search: z
    .object({ startedAt: date, endsAt: date, offersMade: number, offerOpen: boolean })
    .nullable(),
  driver: driverCardReply.nullable(),
  rider: z.object({ name: string, phone: string }).nullable(),
  rating: z.object({ stars: number, comment: string }).nullable(),
  unreadMessages: number,
  createdAt: date,
  leaveAt: date.nullable(),
  acceptedAt: date.nullable(),
  enRouteAt: date.nullable(),
  arrivedAt: date.nullable(),
  startedAt: date.nullable(),
  completedAt: date.nullable(),
  endedAt: date.nullable(),
});

export const earningsWeekReply = z.object({
  startsOn: string,
  total: number,
  trips: z.array(
    tripReply.pick({
      id: true,
      completedAt: true,
      pickupAddress: true,
      dropAddress: true,
      finalFare: true,
    }),
  ),
});

import { z } from 'zod';
import { FARE_LINE_KINDS } from '#rules/fares.js';
import { PURPOSES, VEHICLE_CLASSES } from '#rules/limits.js';
import { CHILD_SEATS } from '#rules/party.js';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { driverCardReply } from '../accounts/replies.js';
import { ACTORS } from './tables.js';

const [string, number, boolean, date] = [z.string(), z.number(), z.boolean(), z.date()];

export const fareReply = z.object({
  total: number,
  lines: z.array(
    z.object({ kind: z.enum(FARE_LINE_KINDS), amount: number, minutes: number.optional() }),
  ),
});

export const stopReply = z.object({
  address: string,
  lat: number,
  lng: number,
  stayMin: number,
  legMin: number,
  arrivedAt: string.nullish(),
  leftAt: string.nullish(),
});

export const journeyReply = z.object({
  id: string,
  scheduledFor: date.nullable(),
  pickupAt: date,
  distanceKm: number,
  durationMin: number,
  stops: z.array(stopReply),
  stayMin: number,
  routePolyline: string,
  night: boolean,
  purpose: z.enum(PURPOSES),
  airport: z
    .object({ code: string, name: string, end: z.enum(['pickup', 'drop']), meetingPoint: string })
    .nullable(),
});

/** What the trip's own tables hold. Other subjects add their fields in views/trips.js. */
export const tripRecordReply = journeyReply.extend({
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
  childSeats: z.partialRecord(z.enum(CHILD_SEATS), number),
  passenger: z.object({ name: string, phone: string, email: string.optional() }).nullable(),
  pairedTripId: string.nullable(),
  flightNumber: string.nullable(),
  landsAt: date.nullable(),
  note: string,
  quotedFare: number,
  finalFare: number.nullable(),
  fare: fareReply,
  tariff: z.record(string, number).nullable(),
  vatPercent: number,
  company: z.record(string, z.unknown()),
  driven: z.object({ distanceKm: number, durationMin: number }).nullable(),
  cancelledBy: z.enum(ACTORS).nullable(),
  cancelFee: number,
  cancelFeeReason: z.enum(['late', 'en_route']).nullable(),
  cancelReason: string.nullable(),
  movedLate: boolean,
  keptFee: number,
  cutOff: boolean,
  expectedAt: date.nullable(),
  promisedAt: date.nullable(),
  driver: driverCardReply.nullable(),
  rider: z.object({ name: string, phone: string }).nullable(),
  rating: z.object({ stars: number, comment: string }).nullable(),
  createdAt: date,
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
    tripRecordReply.pick({
      id: true,
      completedAt: true,
      pickupAddress: true,
      dropAddress: true,
      finalFare: true,
    }),
  ),
});

export const eventReply = z.object({
  type: string,
  at: date,
  by: z.enum(ACTORS),
  actorId: string.nullable(),
  actorName: string.nullable(),
  driverName: string.nullable(),
  data: z.record(string, z.unknown()),
});

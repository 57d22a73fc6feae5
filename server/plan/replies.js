import { z } from 'zod';
import { driverCardReply } from '../accounts/replies.js';
import { tripRecordReply } from '../trips/replies.js';

const [string, number, boolean, date] = [z.string(), z.number(), z.boolean(), z.date()];

const base = z.object({ address: string, lat: number, lng: number });
const span = z.object({ from: date, to: date });

export const shiftReply = span.extend({
  id: string,
  driverId: string,
  date: string,
  base,
  usual: boolean,
});

export const rotaReply = z.object({
  shifts: z.array(shiftReply),
  week: z
    .object({ base, days: z.array(z.object({ weekday: number, from: string, to: string })) })
    .nullable(),
  daysOff: z.array(string),
  limits: z.object({ maxShiftMin: number, maxDrivingMin: number, restMin: number }),
});

export const reservationReply = z.object({
  id: string,
  tripId: string,
  status: z.enum(['proposed', 'confirmed']),
  answerBy: date.nullable(),
  pickupAt: date,
});

const tripLine = tripRecordReply
  .pick({
    id: true,
    status: true,
    pickupAt: true,
    pickupAddress: true,
    dropAddress: true,
    durationMin: true,
    stayMin: true,
    vehicleClass: true,
    passengers: true,
    luggage: true,
    skis: true,
    childSeats: true,
    flightNumber: true,
  })
  .extend({ fare: number, riderName: string.optional() });

const legReply = z.object({
  tripId: string,
  reservationId: string.nullable(),
  status: z.enum(['planned', 'proposed', 'confirmed', 'under_way', 'done']),
  answerBy: date.nullable(),
  emptyMin: number,
  leaveAt: date.nullable(),
  onlineBy: date.nullable(),
  pickupAt: date,
  freeAt: date,
  slackMin: number,
  lateMin: number,
  tight: boolean,
  trip: tripLine,
});

export const driverDaysReply = z.object({
  next: legReply.pick({ tripId: true, leaveAt: true, onlineBy: true, pickupAt: true }).nullable(),
  days: z.array(
    z.object({
      date: string,
      shift: shiftReply.nullable(),
      homeMin: number.nullable(),
      legs: z.array(legReply),
    }),
  ),
});

export const timelineReply = span.extend({
  date: string,
  pace: number,
  drivers: z.array(
    z.object({
      id: string,
      name: string,
      vehicleClass: string.nullable(),
      seats: number.nullable(),
      plate: string.nullable(),
      online: boolean,
      absent: boolean,
      shifts: z.array(span.extend({ id: string, baseAddress: string })),
      legs: z.array(legReply),
      homeDrives: z.array(span),
    }),
  ),
  unplanned: z.array(tripLine.extend({ freeAt: date })),
});

const candidateReply = driverCardReply.omit({ rating: true }).extend({
  online: boolean,
  fits: boolean,
  assignable: boolean,
  reason: string.nullable(),
  upgrade: boolean,
  from: z.object({ kind: z.enum(['base', 'drop', 'position']), address: string }).nullable(),
  etaMin: number.nullable(),
  lateMin: number,
  slackMin: number,
  displaced: z.array(
    z.object({
      tripId: string,
      pickupAt: date,
      pickupAddress: string,
      confirmed: boolean,
      takenBy: string.nullable(),
    }),
  ),
});

export const candidatesReply = z.object({
  drivers: z.array(candidateReply),
  ifRemoved: z.object({ driverId: string, name: string }).nullable(),
});

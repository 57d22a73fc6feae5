import { z } from 'zod';
import { ALERT_KINDS, URGENCIES } from '#rules/alerts.js';
import { applicantReply, vehicleReply } from '../accounts/replies.js';
import { tripSummaryReply } from './tripSummary.js';

const [string, number, date] = [z.string(), z.number(), z.date()];

const contactReply = z.object({
  id: string,
  name: string,
  phone: string,
  email: string.nullable(),
  role: string,
});

export const alertCountsReply = z.record(z.enum(URGENCIES), number);

export const alertReply = z.object({
  id: string,
  kind: z.enum(Object.keys(ALERT_KINDS)),
  urgency: z.enum(URGENCIES),
  tripId: string.nullable(),
  driverId: string.nullable(),
  threadId: string.nullable(),
  key: string.nullable(),
  data: z.record(string, z.unknown()),
  dueAt: date,
  raisedAt: date,
  closedAt: date.nullable(),
  closedByName: string.nullable(),
  note: string.nullable(),
  trip: tripSummaryReply.nullable(),
  driver: contactReply.nullable(),
  rider: contactReply.nullable(),
  threadSubject: string.nullable(),
});

export const fleetCarReply = z.object({
  driverId: string,
  name: string,
  phone: string,
  plate: string,
  vehicleClass: vehicleReply.shape.class,
  online: z.boolean(),
  heardAt: date.nullable(),
  position: z
    .object({ lat: number, lng: number, heading: number.nullable(), at: date.nullable() })
    .nullable(),
  trip: tripSummaryReply.nullable(),
});

export const driverFileReply = applicantReply.extend({
  rating: number.nullable(),
  ratingCount: number,
  punctuality: z.object({ days: number, pickups: number, onTime: number }),
  comingTrips: number,
});

import { z } from 'zod';
import { ALERT_KINDS, URGENCIES } from '#rules/alerts.js';
import { tripRecordReply } from '../trips/replies.js';

const [string, number, date] = [z.string(), z.number(), z.date()];

const contactReply = z.object({ id: string, name: string, phone: string });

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
  trip: tripRecordReply
    .pick({
      id: true,
      status: true,
      pickupAt: true,
      pickupAddress: true,
      dropAddress: true,
      flightNumber: true,
      vehicleClass: true,
      passengers: true,
    })
    .nullable(),
  driver: contactReply.nullable(),
  rider: contactReply.nullable(),
  threadSubject: string.nullable(),
});

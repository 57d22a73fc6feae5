import { z } from 'zod';
import { LANGUAGES, VEHICLE_CLASSES } from '#rules/limits.js';
import { PAPERS } from '#rules/papers.js';
import { DRIVER_STATUSES, ROLES } from './tables.js';

export const vehicleReply = z.object({
  make: z.string(),
  model: z.string(),
  plate: z.string(),
  class: z.enum(VEHICLE_CLASSES),
  seats: z.number(),
  winterEquipped: z.boolean(),
});

export const userReply = z.object({
  id: z.string(),
  email: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  role: z.enum(ROLES),
  driverStatus: z.enum(DRIVER_STATUSES).nullable(),
  language: z.enum(LANGUAGES),
  pushToken: z.string().nullable(),
  licenceNumber: z.string().nullable(),
  papers: z.partialRecord(z.enum(PAPERS), z.string()),
  vehicle: vehicleReply.nullable(),
  createdAt: z.date(),
  deletedAt: z.date().nullable(),
});

/** A user as an operator sees them. */
export const applicantReply = userReply.omit({ pushToken: true });

/** What a rider is shown of their driver. */
export const driverCardReply = z.object({
  id: z.string(),
  name: z.string(),
  rating: z.number().nullable(),
  vehicle: vehicleReply,
});

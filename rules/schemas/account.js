import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { LANGUAGES, MAX_PASSENGERS, VEHICLE_CLASSES } from '../limits.js';
import { PAPERS } from '../papers.js';
import { latitude, longitude, requiredText, text } from './fields.js';

const personName = requiredText(100);

/** Read as people type it, French unless it says otherwise, and kept in E.164. */
export const phone = text(40).transform((typed, check) => {
  const number = parsePhoneNumberFromString(typed, 'FR');
  if (number?.isPossible()) return number.number;
  check.issues.push({ code: 'custom', message: 'invalid_phone', input: typed });
  return z.NEVER;
});

export const contactDetails = z.object({ name: personName, phone });

export const profileChange = contactDetails
  .extend({
    language: z.enum(LANGUAGES),
    pushToken: requiredText(1000).nullable(),
    pushPlatform: z.enum(['ios', 'android']).nullable(),
  })
  .partial();

export const vehicle = z.object({
  make: requiredText(40),
  model: requiredText(40),
  plate: requiredText(15).toUpperCase(),
  class: z.enum(VEHICLE_CLASSES),
  // The driver's own seat is not counted.
  seats: z
    .int()
    .min(1, 'invalid_seats')
    .max(MAX_PASSENGERS.van + 1, 'invalid_seats'),
  winterEquipped: z.boolean(),
});

export const calendarDate = z.iso
  .date('invalid_time')
  .refine((date) => /^2[01]/.test(date), 'invalid_time');

export const papers = z.object(Object.fromEntries(PAPERS.map((paper) => [paper, calendarDate])));

/** Clients from before papers were recorded send none, and their drivers are asked afterwards. */
export const driverApplication = z.object({
  licenceNumber: requiredText(40),
  vehicle,
  papers: papers.partial().optional(),
});

export const approval = z.object({ approved: z.boolean() });

export const placeLabel = z.object({ label: requiredText(40) });

export const savedPlace = placeLabel.extend({
  address: requiredText(300),
  lat: latitude,
  lng: longitude,
});

import { z } from 'zod';
import {
  MAX_LUGGAGE,
  MAX_NOTE_LENGTH,
  MAX_PASSENGERS,
  PURPOSES,
  VEHICLE_CLASSES,
} from '../limits.js';
import { DRIVER_STEPS } from '../tripStates.js';
import { cents, id, instant, point, requiredText, squeezed, text } from './fields.js';

const THREE_LETTER_FLIGHT = /^[A-Z]{3}\d{1,4}$/;

/** May be empty here: only the server knows whether the trip has an end at an airport. */
export const flightNumber = squeezed()
  .toUpperCase()
  .regex(/^([A-Z0-9]{2}\d{1,4})?$/, {
    error: ({ input }) =>
      THREE_LETTER_FLIGHT.test(input)
        ? 'invalid_flight_number.three_letters'
        : 'invalid_flight_number',
  });

export const note = text(MAX_NOTE_LENGTH, 'note_too_long');

export const quoteRequest = z
  .object({
    pickup: point,
    drop: point,
    scheduledFor: instant.nullish(),
    arriveBy: instant.nullish().describe('When to be there: the server proposes the pickup time'),
  })
  .refine((quote) => !(quote.scheduledFor && quote.arriveBy), {
    path: ['arriveBy'],
    error: 'two_times',
  });

export const booking = z
  .object({
    quoteId: id,
    cardId: id,
    vehicleClass: z.enum(VEHICLE_CLASSES),
    passengers: z.int().min(1, 'invalid_passengers').max(MAX_PASSENGERS.van, 'invalid_passengers'),
    luggage: z.int().min(0, 'invalid_luggage').max(MAX_LUGGAGE, 'invalid_luggage'),
    skis: z.boolean(),
    flightNumber: flightNumber.nullish(),
    note: note.nullish(),
    purpose: z.enum(PURPOSES).nullish(),
  })
  .refine((trip) => trip.passengers <= MAX_PASSENGERS[trip.vehicleClass], {
    path: ['passengers'],
    error: 'too_many_passengers',
  });

/** A new time is given as a quote for the same two ends, so that its fare has been seen. */
export const tripChange = z
  .object({ quoteId: id.nullable(), flightNumber: flightNumber.nullable(), note: note.nullable() })
  .partial();

export const cancellation = z.object({
  acceptedFee: cents.nullish(),
  reason: requiredText(MAX_NOTE_LENGTH, 'note_too_long').nullish(),
});

export const statusTap = z.object({ status: z.enum(DRIVER_STEPS), at: instant.nullish() });

export const assignment = z.object({
  driverId: id,
  currentDriverId: id
    .nullish()
    .describe('The driver last seen on the trip, or null: refused if that changed'),
});

export const cardChoice = z.object({ cardId: id });

export const rating = z.object({ stars: z.int().min(1).max(5), comment: note.nullish() });

export const refund = z.object({
  amount: cents.min(1, 'invalid_amount'),
  reason: requiredText(MAX_NOTE_LENGTH, 'note_too_long'),
});

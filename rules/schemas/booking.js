import { z } from 'zod';
import { MAX_LUGGAGE, MAX_PASSENGERS, PURPOSES, VEHICLE_CLASSES } from '../limits.js';
import { CHILD_SEATS, MAX_PARTY, partyRefusal } from '../party.js';
import { MAX_OUTING_MIN, MAX_STOPS } from '../stops.js';
import { contactDetails } from './account.js';
import { id, instant, point } from './fields.js';
import { email } from './signIn.js';
import { flightNumber, note } from './trip.js';

const between = (min, max, code) => z.int(code).min(min, code).max(max, code);

const stop = point.extend({ stayMin: between(0, MAX_OUTING_MIN, 'invalid_stay').default(0) });

const wholeParty = between(1, MAX_PARTY.passengers, 'invalid_passengers.party');

export const quoteRequest = z
  .object({
    pickup: point,
    drop: point,
    stops: z.array(stop).max(MAX_STOPS, 'too_many_stops').nullish(),
    scheduledFor: instant.nullish(),
    arriveBy: instant.nullish().describe('When to be there: the server proposes the pickup time'),
    passengers: wholeParty.nullish().describe('Counts only for whether a car is free'),
    tripId: id.nullish().describe('The trip that this quote would change'),
  })
  .refine((quote) => !(quote.scheduledFor && quote.arriveBy), {
    path: ['arriveBy'],
    error: 'two_times',
  });

export const carsQuery = z.object({
  passengers: z.coerce.number().pipe(wholeParty).optional(),
  tripId: id.optional(),
});

/** Somebody else, for whom the rider books. An e-mail address left blank is none. */
export const passenger = contactDetails.extend({
  email: z.preprocess(
    (typed) => (typeof typed === 'string' ? typed.trim() : typed) || undefined,
    email.optional(),
  ),
});

// Strict, since a child must not travel without the seat that was misspelt.
const childSeats = z.strictObject(
  Object.fromEntries(
    CHILD_SEATS.map((size) => [
      size,
      between(0, MAX_PASSENGERS.van, 'invalid_child_seats').optional(),
    ]),
  ),
  'invalid_child_seats',
);

const choices = {
  quoteId: id,
  cardId: id,
  vehicleClass: z.enum(VEHICLE_CLASSES),
  passengers: between(1, MAX_PASSENGERS.van, 'invalid_passengers'),
  luggage: between(0, MAX_LUGGAGE, 'invalid_luggage'),
  skis: z.boolean(),
  childSeats: childSeats.nullish(),
  passenger: passenger.nullish(),
  flightNumber: flightNumber.nullish(),
  landsAt: instant.nullish().describe('When the flight lands, for a pickup at an airport'),
  note: note.nullish(),
  purpose: z.enum(PURPOSES).nullish(),
};

export const booking = z
  .object({
    ...choices,
    secondCarOf: id.nullish().describe('The trip that takes the rest of a large party'),
  })
  .superRefine((trip, check) => {
    const refusal = partyRefusal(trip);
    if (refusal) check.addIssue({ code: 'custom', path: [refusal.field], message: refusal.code });
  });

/** New ends, stops or a new time come as a quote, so that their fare has been seen. */
export const tripChange = z
  .strictObject(
    {
      ...choices,
      quoteId: id.nullable(),
      free: z.boolean().describe('For operators: the fare does not rise, and no fee is kept'),
    },
    { error: ({ code }) => (code === 'unrecognized_keys' ? 'not_changeable' : undefined) },
  )
  .partial();

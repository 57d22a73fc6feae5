import { z } from 'zod';
import { withTwoCharacterAirline } from '../flights.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { cents, id, requiredText, squeezed, text } from './fields.js';

const THREE_LETTER_FLIGHT = /^[A-Z]{3}\d{1,4}$/;

/** May be empty here: only the server knows whether the trip has an end at an airport. */
export const flightNumber = squeezed()
  .toUpperCase()
  .overwrite(withTwoCharacterAirline)
  .regex(/^([A-Z0-9]{2}\d{1,4})?$/, {
    error: ({ input }) =>
      THREE_LETTER_FLIGHT.test(input)
        ? 'invalid_flight_number.three_letters'
        : 'invalid_flight_number',
  });

export const note = text(MAX_NOTE_LENGTH, 'note_too_long');

export const cancellation = z.object({
  acceptedFee: cents.nullish(),
  reason: requiredText(MAX_NOTE_LENGTH, 'note_too_long').nullish(),
});

export const cardChoice = z.object({ cardId: id });

export const rating = z.object({ stars: z.int().min(1).max(5), comment: note.nullish() });

export const refund = z.object({
  amount: cents.min(1, 'invalid_amount'),
  reason: requiredText(MAX_NOTE_LENGTH, 'note_too_long'),
});

import { z } from 'zod';
import { MAX_FLIGHT_DELAY } from '../delays.js';
import { MAX_STOPS } from '../stops.js';
import { TAP_ANSWERS } from '../taps.js';
import { MINUTE } from '../time.js';
import { DRIVER_STEPS } from '../tripStates.js';
import { id, instant } from './fields.js';

export const newPickup = z.object({ scheduledFor: instant });

export const flightDelay = z.object({
  minutes: z
    .int()
    .min(0)
    .max(MAX_FLIGHT_DELAY / MINUTE)
    .describe('Behind the timetable, in all'),
});

export const statusTap = z.object({
  status: z.enum(DRIVER_STEPS),
  at: instant.nullish(),
  answer: z.enum(TAP_ANSWERS).nullish().describe('Why the tap is far from where it belongs'),
});

export const stopTap = z.object({
  index: z
    .int()
    .min(0)
    .max(MAX_STOPS - 1),
  step: z.enum(['arrived', 'left']),
  at: instant.nullish(),
});

export const drivenBy = z.object({ driverId: id });

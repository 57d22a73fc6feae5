import { z } from 'zod';
import { id, instant, point } from './fields.js';

const clockTime = z.iso.time({ precision: -1, error: 'invalid_time' });

export const alpineDate = z.iso.date('invalid_time').regex(/^2/, 'invalid_time');

export const ofDriver = z.object({ driverId: id.nullish().describe('From an operator only') });

export const shiftRequest = ofDriver
  .extend({ from: instant, to: instant, base: point })
  .refine(({ from, to }) => to > from, { path: ['to'], error: 'ends_before_start' });

/** Monday is 1. A day whose `to` is not after its `from` ends on the next. */
export const usualWeek = ofDriver.extend({
  base: point,
  days: z
    .array(z.object({ weekday: z.int().min(1).max(7), from: clockTime, to: clockTime }))
    .max(7),
});

/** Makes each day from `date` to `until` a day off, a usual one, or one with hours of its own. */
export const dayChange = ofDriver
  .extend({
    date: alpineDate,
    until: alpineDate.nullish(),
    kind: z.enum(['off', 'usual', 'hours']),
    from: clockTime.nullish(),
    to: clockTime.nullish(),
    base: point.nullish(),
  })
  .refine(({ date, until }) => !until || until >= date, {
    path: ['until'],
    error: 'ends_before_start',
  })
  .refine(({ kind, from, to }) => kind !== 'hours' || (from && to), {
    path: ['from'],
    error: 'required',
  });

export const reservationIds = z.object({ ids: z.array(id).min(1).max(100) });

export const unassignment = z.object({
  currentDriverId: id
    .nullish()
    .describe('The driver last seen on the trip, or null: refused if that changed'),
});

export const assignment = unassignment.extend({
  driverId: id,
  force: z.boolean().nullish().describe('Lets it displace trips that the driver has confirmed'),
});

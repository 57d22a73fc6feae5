import { z } from 'zod';

const day = z.iso
  .date('invalid_period')
  .refine((date) => date >= '1970' && date < '9999', 'invalid_period');

/** Alpine dates, both included. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { error: 'invalid_period.reversed', path: ['to'] });

import { z } from 'zod';
import { instant, requiredText, text } from './fields.js';

export const roadOpening = z.object({ stretchId: requiredText(60) });

export const roadOrder = roadOpening
  .extend({
    state: z.enum(['closed', 'open']),
    from: instant,
    until: instant,
    reason: text(200).default(''),
  })
  .refine(({ from, until }) => until > from, { path: ['until'], error: 'ends_before_start' });

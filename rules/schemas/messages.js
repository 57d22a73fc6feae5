import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { id, requiredText } from './fields.js';

/** Sent as keys, so that each reader sees them in their own language. */
export const QUICK_REPLIES = {
  rider: ['coming_out', 'five_minutes', 'waiting_for_luggage', 'where_are_you', 'thanks'],
  driver: ['on_my_way', 'outside', 'slow_traffic', 'fitting_chains', 'where_are_you', 'thanks'],
};

const messageBody = requiredText(MAX_MESSAGE_LENGTH, 'message_too_long');

export const message = z.object({ body: messageBody });

export const chatMessage = z
  .object({
    body: messageBody,
    quickReply: z.enum([...new Set(Object.values(QUICK_REPLIES).flat())]),
  })
  .partial()
  .refine(({ body, quickReply }) => Boolean(body) !== Boolean(quickReply), {
    path: ['body'],
    error: 'required',
  });

export const newThread = z.object({
  userId: id.nullish().describe('For an operator: the rider or the driver to write to'),
  subject: requiredText(120),
  tripId: id.nullish(),
  body: messageBody,
});

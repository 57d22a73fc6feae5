import { z } from 'zod';
import { ENTRY_STATUSES } from './tables.js';

export const cardReply = z.object({
  id: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.number(),
  expYear: z.number(),
  declined: z.boolean(),
});

export const refundReply = z.object({
  id: z.string(),
  tripId: z.string(),
  amount: z.number(),
  status: z.enum(ENTRY_STATUSES),
  reason: z.string(),
  operatorId: z.string(),
  createdAt: z.date(),
});

export const paymentReply = z.object({
  held: z.number(),
  charged: z.number(),
  refunded: z.number(),
  owed: z.number(),
});

export const settlementReply = z.object({
  charging: z.number(),
  releasing: z.number(),
  refunding: z.number(),
  writtenOff: z.number(),
});

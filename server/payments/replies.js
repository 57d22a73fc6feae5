import { z } from 'zod';

export const cardReply = z.object({
  id: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.number(),
  expYear: z.number(),
});

export const refundReply = z.object({
  id: z.string(),
  tripId: z.string(),
  amount: z.number(),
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

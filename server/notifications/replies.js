import { z } from 'zod';

export const notificationReply = z.object({
  id: z.string(),
  type: z.string(),
  tripId: z.string().nullable(),
  threadId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  seen: z.boolean(),
  createdAt: z.date(),
});

import { z } from 'zod';
import { NOTIFICATION_TEXTS } from './texts/index.js';

export const notificationReply = z.object({
  id: z.string(),
  type: z.enum(Object.keys(NOTIFICATION_TEXTS)),
  tripId: z.string().nullable(),
  threadId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  createdAt: z.date(),
});

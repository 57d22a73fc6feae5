import { z } from 'zod';

export const pointReply = z.object({ address: z.string(), lat: z.number(), lng: z.number() });

export const placeReply = pointReply.extend({
  name: z.string(),
  detail: z.string(),
  kind: z.string(),
  code: z.string().optional(),
  note: z.string().nullish(),
  confirmPin: z.boolean().optional(),
});

export const savedPlaceReply = pointReply.extend({ id: z.string(), label: z.string() });

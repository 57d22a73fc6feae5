import { z } from 'zod';

// A check's message is a refusal code (see ../refusals), so that forms and the server word it alike.

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Marks that come along with pasted text and show nothing, such as a zero-width space. */
const INVISIBLE = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

export const withoutInvisible = (value) => value.replace(INVISIBLE, '');

// Beside letters those marks stay, since emoji and some scripts are spelt with them.
export const text = (max, tooLong = 'too_long') =>
  z
    .string()
    .overwrite((value) => (withoutInvisible(value).trim() ? value.trim() : ''))
    .max(max, tooLong)
    .refine((value) => !UNSTORABLE.test(value), 'unreadable_text');

export const requiredText = (max, tooLong) => text(max, tooLong).min(1, 'required');

/** Typed or pasted with spaces, dots or hyphens anywhere. */
export const squeezed = () =>
  z
    .string()
    .max(64, 'too_long')
    .overwrite((value) => withoutInvisible(value).replace(/[\s.\u2010-\u2015-]/g, ''));

export const id = z.uuid();
export const cents = z.int().min(0).max(100_000_000);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** ISO 8601 may leave out the seconds and the offset's colon, which zod's check insists on. */
const asRfc3339 = (time) =>
  time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** An ISO 8601 instant with its offset, read into a Date. */
export const instant = z
  .string('invalid_time')
  .max(64, { error: 'invalid_time', abort: true })
  .overwrite(asRfc3339)
  .check(z.iso.datetime({ offset: true, error: 'invalid_time' }))
  .transform((value) => new Date(value))
  .refine((date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() < 9999, 'invalid_time');

export const point = z.object({ address: requiredText(300), lat: latitude, lng: longitude });

export const byId = z.object({ id });

/** `cursor` is the `next` of the page before. */
export const cursor = z
  .string()
  .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .optional();

export const nearQuery = z.object({
  lat: z.coerce.number().pipe(latitude).optional(),
  lng: z.coerce.number().pipe(longitude).optional(),
});

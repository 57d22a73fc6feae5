import punycode from 'punycode.js';
import { z } from 'zod';
import { BACKUP_CODE_LENGTH, CODE_LENGTH } from '../limits.js';
import { squeezed, withoutInvisible } from './fields.js';

/** One spelling for each mailbox: an accented domain is kept in the ASCII form that mail travels by. */
const canonical = (typed) =>
  punycode.toASCII(withoutInvisible(typed).normalize('NFKC').trim().toLowerCase());

export const email = z
  .string()
  .max(254, { error: 'invalid_email', abort: true })
  .regex(/^[^@＠﹫]+[@＠][^@＠﹫]+$/, { error: 'invalid_email', abort: true })
  .overwrite(canonical)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'invalid_email' }))
  .refine((address) => /@.+\..{2,}$/.test(address), 'invalid_email');

export const code = squeezed().regex(
  new RegExp(`^(\\d{${CODE_LENGTH}}|\\d{${BACKUP_CODE_LENGTH}})$`),
  'invalid_code',
);

export const codeRequest = z.object({ email });
export const codeCheck = z.object({ email, code });

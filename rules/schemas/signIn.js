import { z } from 'zod';
import { CODE_LENGTH } from '../limits.js';
import { squeezed } from './fields.js';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'invalid_email')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'invalid_email' }))
  .refine((address) => /@.+\..{2,}$/.test(address), 'invalid_email');

export const code = squeezed().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid_code');

export const codeRequest = z.object({ email });
export const codeCheck = z.object({ email, code });

import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { driverApplication } from './account.js';
import { requiredText } from './fields.js';

export const alertClosing = z.object({ note: requiredText(MAX_NOTE_LENGTH) });

export const driverChange = driverApplication.partial();

export const suspension = z.object({ suspended: z.boolean() });

import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { requiredText } from './fields.js';

export const alertClosing = z.object({ note: requiredText(MAX_NOTE_LENGTH) });

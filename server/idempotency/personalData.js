import { deleteRowsWith } from '../db/rows.js';
import { requests } from './tables.js';

// There is nothing to collect: we cannot read the answers that we keep.
export const erase = (tx, { id }) => deleteRowsWith(tx, requests.userId, id);

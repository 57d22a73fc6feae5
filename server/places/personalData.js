import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { places } from './tables.js';

export const collect = async (service, { id }) => ({
  places: await rowsWith(service, places.userId, id),
});

export const erase = (tx, { id }) => deleteRowsWith(tx, places.userId, id);

import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { notifications } from './tables.js';

export const collect = async (service, { id }) => ({
  notifications: await rowsWith(service, notifications.userId, id),
});

export const erase = (tx, { id }) => deleteRowsWith(tx, notifications.userId, id);

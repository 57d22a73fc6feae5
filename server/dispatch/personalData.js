import { rowsWith } from '../db/rows.js';
import { goOffline } from './offline.js';
import { offers } from './tables.js';

export const collect = async (service, { id }) => ({
  offers: await rowsWith(service, offers.driverId, id),
});

export const erase = (tx, { id }) => goOffline(tx, id);

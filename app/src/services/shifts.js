import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

// An operator names the driver. A driver leaves `driverId` out.

export const fetchRota = (driverId) => api.get('/shifts', { params: { driverId } });
export const saveUsualWeek = (week) => write.put(i18n.t('shifts.action'), '/shifts/week', week);
export const changeDays = (change) => write.put(i18n.t('shifts.action'), '/shifts/day', change);

export const fetchDays = (driverId) => api.get(driverId ? `/drivers/${driverId}/days` : '/me/days');

export const confirmReservations = (ids) =>
  write.post(i18n.t('reservation.confirming'), '/reservations/confirm', { ids });
export const declineReservation = (id) =>
  write.post(i18n.t('reservation.declining'), `/reservations/${id}/decline`);

import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchFleet = async () => (await api.get('/fleet')).cars;
export const fetchDrivers = (status, cursor) => api.get('/drivers', { params: { status, cursor } });
export const fetchDriverFile = (id) => api.get(`/drivers/${id}`);

export const decideApplication = (id, approved) =>
  write.post(i18n.t('action.decideApplication'), `/drivers/${id}/approval`, { approved });
export const setSuspension = (id, suspended) =>
  write.post(i18n.t('drivers.change'), `/drivers/${id}/suspension`, { suspended });
export const changeDriver = (id, changes) =>
  write.patch(i18n.t('drivers.change'), `/drivers/${id}`, changes);

import { apiUrl } from '../config/env';
import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchDriverPosition = (tripId, knownRoute) =>
  api.get(`/trips/${tripId}/driver`, { params: { knownRoute } });

export const createShareLink = async (tripId) =>
  apiUrl + (await api.post(`/trips/${tripId}/share`)).path;

export const endShareLinks = (tripId) =>
  write.delete(i18n.t('share.stopping'), `/trips/${tripId}/share`);

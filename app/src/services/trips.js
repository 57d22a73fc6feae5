import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchTrip = (id) => api.get(`/trips/${id}`);
export const fetchTrips = (when, cursor) => api.get('/trips', { params: { when, cursor } });
export const postCancellation = (id, terms) =>
  write.post(i18n.t('action.cancellation'), `/trips/${id}/cancel`, terms);
export const rateTrip = (id, rating) =>
  write.post(i18n.t('action.rateTrip'), `/trips/${id}/rating`, rating);
export const fetchRiddenTrips = (cursor) =>
  api.get('/trips', { params: { when: 'past', as: 'rider', cursor } });

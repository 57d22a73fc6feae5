import { api } from '../lib/api';

export const fetchTrip = (id) => api.get(`/trips/${id}`);
export const fetchTrips = (when, cursor) => api.get('/trips', { params: { when, cursor } });
export const cancelTrip = (id, terms) => api.post(`/trips/${id}/cancel`, terms);
export const rateTrip = (id, rating) => api.post(`/trips/${id}/rating`, rating);

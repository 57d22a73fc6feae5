import { i18n } from '../i18n';
import { api } from '../lib/api';
import { throughBank } from '../lib/bank';
import { write } from '../lib/write';

export const searchAddresses = (q, near, signal) =>
  api.get('/addresses', { params: { q, lat: near?.lat, lng: near?.lng }, signal });

export const describePosition = ({ lat, lng }, signal) =>
  api.get('/addresses/reverse', { params: { lat, lng }, signal });

export const fetchSuggestions = (near) =>
  api.get('/suggestions', { params: { lat: near?.lat, lng: near?.lng } });

export const requestQuote = (request) => api.post('/quotes', request);
export const fetchCars = (quoteId, params) => api.get(`/quotes/${quoteId}/cars`, { params });

export const bookTrip = (booking) =>
  throughBank(() => write.post(i18n.t('action.bookTrip'), '/trips', booking));

export const changeTrip = (id, changes) =>
  throughBank(() => write.patch(i18n.t('action.changeTrip'), `/trips/${id}`, changes));

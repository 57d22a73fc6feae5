import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const searchAddresses = (q, near, signal) =>
  api.get('/addresses', { params: { q, lat: near?.lat, lng: near?.lng }, signal });

export const describePosition = ({ lat, lng }, signal) =>
  api.get('/addresses/reverse', { params: { lat, lng }, signal });

export const fetchSuggestions = (near) =>
  api.get('/suggestions', { params: { lat: near?.lat, lng: near?.lng } });

export const requestQuote = (request) => api.post('/quotes', request);
export const fetchCars = (quoteId, params) => api.get(`/quotes/${quoteId}/cars`, { params });

export const bookTrip = (booking) => write.post(i18n.t('action.bookTrip'), '/trips', booking);

export const changeTrip = (id, changes) =>
  write.patch(i18n.t('action.changeTrip'), `/trips/${id}`, changes);
export const changeTripCard = (id, cardId) =>
  write.post(i18n.t('action.changeTripCard'), `/trips/${id}/card`, { cardId });

export const fetchCards = async () => (await api.get('/cards')).cards;
export const addCard = (card) => write.post(i18n.t('action.addCard'), '/cards', card);
export const removeCard = (id) => write.delete(i18n.t('action.removeCard'), `/cards/${id}`);

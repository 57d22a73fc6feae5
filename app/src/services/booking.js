import { api } from '../lib/api';

const pointOf = ({ address, lat, lng }) => ({ address, lat, lng });

export const searchAddresses = (q, near, signal) =>
  api.get('/addresses', { params: { q, lat: near?.lat, lng: near?.lng }, signal });

export const describePosition = ({ lat, lng }, signal) =>
  api.get('/addresses/reverse', { params: { lat, lng }, signal });

export const fetchSuggestions = (near) =>
  api.get('/suggestions', { params: { lat: near?.lat, lng: near?.lng } });

export const requestQuote = ({ pickup, drop, ...time }) =>
  api.post('/quotes', { pickup: pointOf(pickup), drop: pointOf(drop), ...time });

export const bookTrip = (booking, requestKey) =>
  api.post('/trips', booking, { headers: { 'Idempotency-Key': requestKey } });

export const changeTrip = (id, changes) => api.patch(`/trips/${id}`, changes);
export const changeTripCard = (id, cardId) => api.post(`/trips/${id}/card`, { cardId });

export const fetchCards = async () => (await api.get('/cards')).cards;
export const addCard = (card) => api.post('/cards', card);
export const removeCard = (id) => api.delete(`/cards/${id}`);

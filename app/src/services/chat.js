import { api } from '../lib/api';

export const fetchChat = async (tripId) => (await api.get(`/trips/${tripId}/messages`)).messages;

export const sendChatMessage = (tripId, message) => api.post(`/trips/${tripId}/messages`, message);

export const markChatRead = (tripId) => api.post(`/trips/${tripId}/messages/read`);

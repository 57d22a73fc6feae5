import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchChat = async (tripId) => (await api.get(`/trips/${tripId}/messages`)).messages;

export const sendChatMessage = (tripId, message) =>
  write.post(i18n.t('action.sendChatMessage'), `/trips/${tripId}/messages`, message);

export const markChatRead = (tripId) => api.post(`/trips/${tripId}/messages/read`);

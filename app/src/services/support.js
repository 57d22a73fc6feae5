import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchThreads = (status, cursor) => api.get('/threads', { params: { status, cursor } });
export const fetchThread = (id) => api.get(`/threads/${id}`);
export const startThread = (thread) => write.post(i18n.t('action.startThread'), '/threads', thread);
export const replyToThread = (id, reply) =>
  write.post(i18n.t('action.replyToThread'), `/threads/${id}/messages`, reply);
export const closeThread = (id) => write.post(i18n.t('action.closeThread'), `/threads/${id}/close`);

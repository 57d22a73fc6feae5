import { api } from '../lib/api';

export const fetchThreads = (status, cursor) => api.get('/threads', { params: { status, cursor } });
export const fetchThread = (id) => api.get(`/threads/${id}`);
export const startThread = (thread) => api.post('/threads', thread);
export const replyToThread = (id, body) => api.post(`/threads/${id}/messages`, { body });
export const closeThread = (id) => api.post(`/threads/${id}/close`);

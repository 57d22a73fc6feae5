import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchBoard = (filters, cursor) =>
  api.get('/board', { params: { ...filters, cursor } });
export const fetchTripFile = (id) => api.get(`/board/${id}`);
export const fetchTimeline = (date) => api.get('/timeline', { params: { date } });
export const fetchCandidates = (id) => api.get(`/trips/${id}/candidates`);
export const postRemoval = (id, removal) =>
  write.post(i18n.t('assign.removal'), `/trips/${id}/unassign`, removal);
export const fetchTrace = async (id) => (await api.get(`/trips/${id}/trace`)).polyline;
export const postAssignment = (id, assignment) =>
  write.post(i18n.t('action.assignment'), `/trips/${id}/assign`, assignment);
export const postCompletion = (id) =>
  write.post(i18n.t('action.completion'), `/trips/${id}/status`, { status: 'completed' });

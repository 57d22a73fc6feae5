import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';
import { formatMoney } from '../utils/format';

export const fetchBoard = (filters, cursor) =>
  api.get('/board', { params: { ...filters, cursor } });
export const fetchTripFile = (id) => api.get(`/board/${id}`);
export const acknowledgeFlag = (id) =>
  write.post(i18n.t('action.acknowledgeFlag'), `/board/${id}/acknowledge`);
export const fetchCandidates = async (id) => (await api.get(`/trips/${id}/candidates`)).drivers;
export const fetchTrace = async (id) => (await api.get(`/trips/${id}/trace`)).polyline;
export const postAssignment = (id, assignment) =>
  write.post(i18n.t('action.assignment'), `/trips/${id}/assign`, assignment);
export const postCompletion = (id) =>
  write.post(i18n.t('action.completion'), `/trips/${id}/status`, { status: 'completed' });
export const refundTrip = (id, refund) =>
  write.post(
    i18n.t('action.refund', { amount: formatMoney(refund.amount, { exact: true }) }),
    `/trips/${id}/refunds`,
    refund,
  );

export const fetchDrivers = (status, cursor) => api.get('/drivers', { params: { status, cursor } });
export const decideApplication = (id, approved) =>
  write.post(i18n.t('action.decideApplication'), `/drivers/${id}/approval`, { approved });

export const fetchStretches = async () => (await api.get('/stretches')).stretches;
export const giveRoadOrder = (order) =>
  write.post(i18n.t('action.giveRoadOrder'), '/road-orders', order);
export const withdrawRoadOrder = (id) =>
  write.delete(i18n.t('action.withdrawRoadOrder'), `/road-orders/${id}`);

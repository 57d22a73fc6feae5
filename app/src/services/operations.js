import { api } from '../lib/api';

export const fetchBoard = (filters, cursor) =>
  api.get('/board', { params: { ...filters, cursor } });
export const fetchTripFile = (id) => api.get(`/board/${id}`);
export const acknowledgeFlag = (id) => api.post(`/board/${id}/acknowledge`);
export const fetchCandidates = async (id) => (await api.get(`/trips/${id}/candidates`)).drivers;
export const fetchTrace = async (id) => (await api.get(`/trips/${id}/trace`)).polyline;
export const assignDriver = (id, assignment) => api.post(`/trips/${id}/assign`, assignment);
export const completeTrip = (id) => api.post(`/trips/${id}/status`, { status: 'completed' });
export const refundTrip = (id, refund, key) =>
  api.post(`/trips/${id}/refunds`, refund, { headers: { 'Idempotency-Key': key } });

export const fetchDrivers = (status, cursor) => api.get('/drivers', { params: { status, cursor } });
export const decideApplication = (id, approved) =>
  api.post(`/drivers/${id}/approval`, { approved });

export const fetchStretches = async () => (await api.get('/stretches')).stretches;
export const giveRoadOrder = (order) => api.post('/road-orders', order);
export const withdrawRoadOrder = (id) => api.delete(`/road-orders/${id}`);

import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchStretches = async () => (await api.get('/stretches')).stretches;
export const previewRoadOrder = async (order) =>
  (await api.post('/road-orders/preview', order)).trips;
export const giveRoadOrder = (order) =>
  write.post(i18n.t('action.giveRoadOrder'), '/road-orders', order);
export const withdrawRoadOrder = (id) =>
  write.delete(i18n.t('action.withdrawRoadOrder'), `/road-orders/${id}`);
export const openRoad = (stretchId) =>
  write.post(i18n.t('roads.opening.action'), '/road-openings', { stretchId });

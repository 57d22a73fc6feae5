import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const fetchAlerts = () => api.get('/alerts');
export const fetchClosedAlerts = (cursor) => api.get('/alerts/closed', { params: { cursor } });
export const closeAlert = (id, closing) =>
  write.post(i18n.t('alerts.closing'), `/alerts/${id}/close`, closing);

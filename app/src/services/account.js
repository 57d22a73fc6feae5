import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

export const requestCode = (email) => api.post('/auth/code', { email });
export const verifyCode = (email, code) => api.post('/auth/verify', { email, code });
export const closeSession = (token) =>
  api.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
export const fetchMe = (signal) => api.get('/me', { signal });
export const changeProfile = (change) => write.patch(i18n.t('action.changeProfile'), '/me', change);
export const eraseAccount = () => write.delete(i18n.t('action.eraseAccount'), '/me');
export const withdrawApplication = () =>
  write.delete(i18n.t('action.withdrawApplication'), '/me/driver-application');
export const registerDevice = (device) => api.patch('/me', device);
export const fetchService = () => api.get('/service');
export const fetchNotifications = async () => (await api.get('/notifications')).notifications;
export const postSeen = (ids) => api.post('/notifications/seen', { ids });
export const applyToDrive = (application) =>
  write.post(i18n.t('action.applyToDrive'), '/me/driver-application', application);
export const givePapers = (papers) => write.patch(i18n.t('ownPapers.action'), '/me/papers', papers);

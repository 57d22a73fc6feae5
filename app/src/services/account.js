import { api } from '../lib/api';

export const requestCode = (email) => api.post('/auth/code', { email });
export const verifyCode = (email, code) => api.post('/auth/verify', { email, code });
export const closeSession = (token) =>
  api.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
export const fetchMe = (signal) => api.get('/me', { signal });
export const changeProfile = (change) => api.patch('/me', change);
export const deleteAccount = () => api.delete('/me');
export const withdrawApplication = () => api.delete('/me/driver-application');
export const fetchService = () => api.get('/service');
export const fetchNotifications = async () => (await api.get('/notifications')).notifications;

export async function applyToDrive({ name, phone, ...application }) {
  await changeProfile({ name, phone });
  return api.post('/me/driver-application', application);
}

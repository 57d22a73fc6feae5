import { roundedFix } from '#rules/geo.js';
import { i18n } from '../i18n';
import { api } from '../lib/api';
import { write } from '../lib/write';

/** The driver is about to pull away, and a route saved on the phone will do. */
const NAVIGATION_TIMEOUT_MS = 3000;

/** `fixes` come oldest first. Resolves to the open offers. */
export async function postFixes(fixes, online) {
  const sent = fixes.map(roundedFix);
  const body = { online, ...sent.at(-1), earlier: sent.slice(0, -1) };
  return (await api.post('/presence', body)).offers;
}

export const postOffline = () => api.post('/presence', { online: false });

/**
 * Resolves to the trip. A repeat changes nothing, so it needs no request key.
 * @param {import('../utils/taps').Tap} tap
 */
export const postTap = ({ tripId, status, stop, at, answer }) =>
  stop
    ? api.post(`/trips/${tripId}/stops`, { ...stop, at })
    : api.post(`/trips/${tripId}/status`, { status, at, answer });

export const fetchOffers = async () => (await api.get('/offers')).offers;
export const acceptOffer = (id) => write.post(i18n.t('action.acceptOffer'), `/offers/${id}/accept`);
export const declineOffer = (id) =>
  write.post(i18n.t('action.declineOffer'), `/offers/${id}/decline`);

export const fetchNavigation = (tripId) =>
  api.get(`/trips/${tripId}/navigation`, { timeout: NAVIGATION_TIMEOUT_MS });
export const fetchEarnings = (cursor) => api.get('/earnings', { params: { cursor } });

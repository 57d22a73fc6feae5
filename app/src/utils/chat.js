import { i18n } from '../i18n';

/** Who wrote a message of this trip's chat. One that an older app kept does not say. */
export function authorOf({ senderId, senderRole, senderName }, trip) {
  if (!senderRole) return null;
  if (senderRole === 'operator') return senderName || i18n.t('controls.support');
  const name = senderName || i18n.t(`role.${senderRole}`);
  return senderRole === 'driver' && senderId !== trip.driverId
    ? i18n.t('support.formerDriver', { name })
    : name;
}

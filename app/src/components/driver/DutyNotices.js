import AppWindow from 'lucide-react-native/icons/app-window';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { STALE_AFTER } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { useService } from '../../hooks/account/useAccount';
import { goOnline, placeCar, resumeDuty } from '../../hooks/driver/useDutyControls';
import { useNow } from '../../hooks/common/useNow';
import { useOnline } from '../../lib/connection';
import { useDuty } from '../../store/duty';
import { Notice } from '../common';

/** The driver is told before the rider is, and before offers stop coming. */
const WARN_AFTER_MS = STALE_AFTER / 2;

/** With signal, a tap is answered sooner than this, and before a notice could be read. */
const SLOW_ANSWER_MS = 2 * SECOND;

const isOlder = (time, ms) => time !== null && Date.now() - time > ms;

export function SilenceNotice() {
  const { t } = useTranslation();
  const connected = useOnline();
  const heardAt = useDuty((duty) => duty.heardAt);
  const waiting = useDuty((duty) => duty.waitingSince !== null);
  useNow();
  if (!isOlder(heardAt, WARN_AFTER_MS)) return null;
  // Location is at fault only when all that the phone had to send has been answered.
  const noFix = connected && !waiting;
  return (
    <Notice
      tone="warning"
      title={t('duty.silent.title')}
      action={noFix && { label: t('duty.silent.restart'), onPress: resumeDuty }}
    >
      {t(noFix ? 'duty.silent.noFix' : 'duty.silent.noSignal')}
    </Notice>
  );
}

export function UnsentNotice() {
  const { t } = useTranslation();
  const connected = useOnline();
  const count = useDuty((duty) => duty.taps.length);
  const waitingSince = useDuty((duty) => duty.waitingSince);
  useNow();
  if (count === 0 || (connected && !isOlder(waitingSince, SLOW_ANSWER_MS))) return null;
  return (
    <Notice tone="warning" icon={CloudUpload} title={t('duty.unsent.title', { count })}>
      {t('duty.unsent.body')}
    </Notice>
  );
}

export function BrowserNotice() {
  const { t } = useTranslation();
  const online = useDuty((duty) => duty.online);
  if (Platform.OS !== 'web' || !online) return null;
  return (
    <Notice tone="neutral" icon={AppWindow}>
      {t('duty.browser')}
    </Notice>
  );
}

/** The map's `onPress`: only a local service lets a driver say where the car is. */
export const useManualPosition = () => (useService().data?.local ? placeCar : undefined);

export function ManualPositionNotice() {
  const { t } = useTranslation();
  const byHand = useDuty((duty) => Boolean(duty.online && duty.placed));
  if (!useManualPosition()) return null;
  return (
    <Notice
      tone="neutral"
      icon={MapPinned}
      action={byHand && { label: t('duty.place.undo'), onPress: () => goOnline(null) }}
    >
      {t(byHand ? 'duty.place.move' : 'duty.place.hint')}
    </Notice>
  );
}

/** For a trip under way, as when an operator has assigned it to a driver who is offline. */
export function NotSharingNotice() {
  const { t } = useTranslation();
  const offline = useDuty((duty) => duty.accountId && !duty.online);
  if (!offline) return null;
  return (
    <Notice tone="warning" action={{ label: t('duty.switch.off.title'), onPress: goOnline }}>
      {t('duty.notSharing')}
    </Notice>
  );
}

import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import CarFront from 'lucide-react-native/icons/car-front';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { metresBetween } from '#rules/geo.js';
import { HOUR, msBetween, SECOND } from '#rules/time.js';
import { nextDriverStep } from '#rules/tripStates.js';
import { radius } from '../../constants';
import { goOnline, tapStatus } from '../../hooks/driver/useDutyControls';
import { serverNow } from '../../lib/serverClock';
import { useDuty } from '../../store/duty';
import { endsOf } from '../../utils/draft';
import { formatDateTime, formatKm } from '../../utils/format';
import { Button, ConfirmDialog } from '../common';

const ICONS = {
  driver_en_route: CarFront,
  arrived: MapPinCheck,
  in_progress: Play,
  completed: Check,
};
/** A bump in the road must not turn one tap into two steps. */
const SETTLE_MS = SECOND;
const NEAR_DROP_M = 1000;

/** A step cannot be taken back, so one that looks like a slip is asked about first. */
function doubtAbout(step, trip) {
  const { car } = useDuty.getState();
  const fromDropM = car ? metresBetween(car, endsOf(trip).drop) : 0;
  if (step === 'completed' && fromDropM > NEAR_DROP_M) {
    return { kind: 'far', distance: formatKm(fromDropM / 1000) };
  }
  if (trip.status === 'scheduled' && msBetween(serverNow(), trip.leaveAt ?? trip.pickupAt) > HOUR) {
    return { kind: 'early', time: formatDateTime(trip.pickupAt) };
  }
  return null;
}

/** The trip's one large button. It works the same with or without signal. */
export function StepButton({ trip }) {
  const { t } = useTranslation();
  const [settling, setSettling] = useState(false);
  const [doubt, setDoubt] = useState(null);
  const step = nextDriverStep(trip.status);

  useEffect(() => {
    if (!settling) return undefined;
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  async function take() {
    setDoubt(null);
    setSettling(true);
    await tapStatus(trip.id, step);
    if (step === 'driver_en_route' && !useDuty.getState().online) await goOnline();
  }
  function press() {
    const found = doubtAbout(step, trip);
    if (found) setDoubt(found);
    else take();
  }

  return (
    <>
      <Button
        sheen
        haptic="strong"
        icon={ICONS[step]}
        label={t(`driverTrip.step.${step}`)}
        disabled={settling}
        onPress={press}
        style={styles.large}
      />
      {doubt && (
        <ConfirmDialog
          visible
          title={t(`driverTrip.doubt.${doubt.kind}.title`)}
          body={t(`driverTrip.doubt.${doubt.kind}.body`, doubt)}
          confirmLabel={t(`driverTrip.doubt.${doubt.kind}.confirm`)}
          cancelLabel={t('driverTrip.doubt.notYet')}
          onConfirm={take}
          onClose={() => setDoubt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ large: { minHeight: 68, borderRadius: radius.drawer } });

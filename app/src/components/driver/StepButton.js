import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Play from 'lucide-react-native/icons/play';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nextGoal } from '#rules/stops.js';
import { radius } from '../../constants';
import { takeStep } from '../../hooks/driver/useDutyControls';
import { serverNow } from '../../lib/serverClock';
import { useDuty } from '../../store/duty';
import { doubtAbout, nextStep, stepName } from '../../utils/taps';
import { Button, Row } from '../common';
import { DoubtDialog } from './DoubtDialog';

const ICONS = {
  driver_en_route: CarFront,
  arrived: MapPinCheck,
  in_progress: Play,
  stop_arrived: MapPinCheck,
  stop_left: Play,
  completed: Check,
};

/** Takes its step once, with or without signal. Another step needs another `key`. */
function Step({ trip, step, ...button }) {
  const [doubt, setDoubt] = useState(null);
  const [taken, setTaken] = useState(false);

  async function take(answer) {
    setDoubt(null);
    setTaken(true);
    await takeStep(trip, { ...step, answer });
    setTaken(false);
  }
  function press() {
    const found = doubtAbout(step, trip, { car: useDuty.getState().car, now: serverNow() });
    if (found) setDoubt(found);
    else take();
  }

  return (
    <>
      <Button haptic="strong" disabled={taken} onPress={press} {...button} />
      {doubt && (
        <DoubtDialog doubt={doubt} trip={trip} onAnswer={take} onClose={() => setDoubt(null)} />
      )}
    </>
  );
}

/** The trip's one large button. */
export function StepButton({ trip }) {
  const { t } = useTranslation();
  const step = nextStep(trip);
  const name = stepName(step);
  if (name === 'driver_en_route' && trip.cutOff)
    return (
      <Button disabled icon={TrafficCone} label={t('driverTrip.cutOff')} style={styles.large} />
    );
  const label = t(`driverTrip.step.${name}`, { number: step.stop && step.stop.index + 1 });
  return (
    <Step
      key={label}
      sheen
      trip={trip}
      step={step}
      icon={ICONS[name]}
      label={label}
      style={styles.large}
    />
  );
}

/** For riders who change their minds on the way. */
export function StopShortcuts({ trip }) {
  const { t } = useTranslation();
  const { kind, index, staying } = nextGoal(trip);
  if (kind !== 'stop') return null;
  const look = { trip, small: true, variant: 'outline', style: styles.shortcut };
  return (
    <Row wrap gap="sm">
      {!staying && (
        <Step
          key={index}
          {...look}
          step={{ stop: { index, step: 'left' } }}
          label={t('driverTrip.skipStop')}
        />
      )}
      <Step {...look} step={{ status: 'completed' }} label={t('driverTrip.endHere')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 68, borderRadius: radius.drawer },
  shortcut: { flexGrow: 1 },
});

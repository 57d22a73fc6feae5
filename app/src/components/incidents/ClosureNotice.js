import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSpoiltByClosure } from '#rules/cancellation.js';
import { useUser } from '../../store/session';
import { formatDateTime, formatKm, formatMinutes, formatMoney } from '../../utils/format';
import { Button, Notice, Row, Stack } from '../common';
import { FreeMoveDialog } from './FreeMoveDialog';

function consequenceOf(trip, role, t) {
  const { detour } = trip.closure;
  if (!detour) return t(`closure.cutOff.${trip.startedAt ? 'underWay' : role}`);
  return t('closure.detour', {
    distance: formatKm(detour.distanceKm),
    duration: formatMinutes(detour.durationMin),
    usual: formatMinutes(trip.durationMin),
    fare: formatMoney(detour.fare),
    quoted: formatMoney(trip.quotedFare),
  });
}

function ShownClosure({ trip, onCancel }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const [moving, setMoving] = useState(false);
  const { closure } = trip;
  return (
    <Stack gap="sm">
      <Notice
        tone={closure.detour ? 'warning' : 'danger'}
        icon={TrafficCone}
        title={t('closure.title', { road: closure.name })}
      >
        {closure.until && `${t('closure.reopens', { time: formatDateTime(closure.until) })}\n`}
        {consequenceOf(trip, role, t)}
      </Notice>
      {role !== 'driver' && !trip.startedAt && (
        <Row wrap gap="sm">
          <Button
            small
            variant={closure.detour ? 'outline' : 'filled'}
            label={t('closure.move')}
            onPress={() => setMoving(true)}
            style={styles.choice}
          />
          {onCancel && isSpoiltByClosure(trip) && (
            <Button
              small
              variant="dangerOutline"
              label={t('cancellation.confirmFree')}
              onPress={onCancel}
              style={styles.choice}
            />
          )}
        </Row>
      )}
      {moving && <FreeMoveDialog trip={trip} onClose={() => setMoving(false)} />}
    </Stack>
  );
}

/** Which road is closed, until when, and what that means. A driver has no choice to make. */
export const ClosureNotice = (props) =>
  props.trip.closure && !props.trip.endedAt ? <ShownClosure {...props} /> : null;

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { radius } from '../../constants';
import { useDriverPosition } from '../../hooks/live/useDriverPosition';
import { useTrace } from '../../hooks/operator/useOperations';
import { endsOf } from '../../utils/draft';
import { ErrorNotice, Notice, Segmented, Stack } from '../common';
import { MapView } from '../map';

const LINES = ['quoted', 'driven'];
/** The alerts that are settled by looking at the trace. */
const DOUBTS = ['unrecorded_ride', 'trace_contradicts'];

function LiveMap({ trip }) {
  const { data: car } = useDriverPosition(trip.id);
  const located = car?.lat != null;
  return (
    <MapView
      {...endsOf(trip)}
      route={located ? car.routePolyline : trip.routePolyline}
      car={located ? car : undefined}
    />
  );
}

/** The car while it drives. Afterwards, the route that was quoted or the trace that was driven. */
export function TripMap({ trip }) {
  const { t } = useTranslation();
  const flagged = trip.flags.some((kind) => DOUBTS.includes(kind));
  const [line, setLine] = useState(flagged ? 'driven' : 'quoted');
  const live = WITH_DRIVER.includes(trip.status);
  const traced = !live && Boolean(flagged || trip.enRouteAt);
  const showsTrace = traced && line === 'driven';
  const trace = useTrace(trip.id, showsTrace);

  return (
    <Stack gap="sm">
      <View style={styles.frame}>
        {live ? (
          <LiveMap trip={trip} />
        ) : (
          <MapView
            {...endsOf(trip)}
            focusKey={line}
            route={(showsTrace ? trace.data : trip.routePolyline) || undefined}
          />
        )}
      </View>
      {traced && (
        <Segmented
          label={t('tripFile.line')}
          options={LINES.map((value) => ({ value, label: t(`tripFile.${value}`) }))}
          value={line}
          onChange={setLine}
        />
      )}
      {showsTrace && <ErrorNotice error={trace.error} onRetry={() => trace.refetch()} />}
      {showsTrace && trace.isSuccess && !trace.data && (
        <Notice tone="neutral">{t('tripFile.noTrace')}</Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: radius.lg, overflow: 'hidden' },
});

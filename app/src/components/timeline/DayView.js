import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '../../hooks/common/useWide';
import { useCandidates, useTimeline } from '../../hooks/operator/useOperations';
import { dotted, routeText } from '../../utils/desk';
import { formatClock } from '../../utils/format';
import { lanesOf } from '../../utils/timeline';
import {
  BottomBar,
  Button,
  EmptyState,
  ErrorNotice,
  IconButton,
  QueryState,
  Row,
  Stack,
  Text,
} from '../common';
import { TRIP_DIALOGS, TripDialog } from '../operator/tripDialogs';
import { DaySummary } from './DaySummary';
import { Timeline } from './Timeline';

const MAX_ZOOM = 4;

/** On a phone, the trip's file would hide the places where it fits. */
function PickedTrip({ trip, onAssign, onOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {routeText(trip)}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {dotted(formatClock(trip.pickupAt), trip.riderName, trip.flightNumber)}
          </Text>
        </Stack>
        <IconButton icon={X} variant="quiet" label={t('controls.close')} onPress={onClose} />
      </Row>
      <Row wrap gap="sm">
        {onAssign && (
          <Button small label={t('timeline.whoFits')} onPress={onAssign} style={{ flexGrow: 1 }} />
        )}
        <Button
          small
          variant="outline"
          label={t('support.seeTrip')}
          onPress={onOpen}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </BottomBar>
  );
}

function Day({ day, zoom, tripId, onPick, onOpen }) {
  const { t } = useTranslation();
  const wide = useWide();
  const [move, setMove] = useState(null);
  const lanes = useMemo(() => lanesOf(day.unplanned), [day.unplanned]);
  const picked = [...lanes, ...day.drivers.map(({ legs }) => legs)]
    .flat()
    .find((leg) => leg.tripId === tripId);
  const canMove = Boolean(picked) && TRIP_DIALOGS.assign.applies(picked.trip);
  const candidates = useCandidates(canMove ? tripId : undefined).data?.drivers;

  if (day.drivers.length + lanes.length === 0)
    return <EmptyState icon={CalendarDays} title={t('board.none')} body={t('timeline.noneBody')} />;
  return (
    <>
      <Timeline {...{ day, lanes, zoom, picked, candidates, onPick }} onMove={setMove} />
      {!wide && picked && (
        <PickedTrip
          trip={picked.trip}
          onAssign={canMove && (() => setMove({ tripId }))}
          onOpen={() => onOpen(tripId)}
          onClose={() => onPick(undefined)}
        />
      )}
      {move && <TripDialog name="assign" {...move} onClose={() => setMove(null)} />}
    </>
  );
}

export function DayView({ date, ...picking }) {
  const query = useTimeline(date);
  const [zoom, setZoom] = useState(1);
  return (
    <QueryState query={query}>
      {(day) => (
        <>
          <DaySummary
            day={day}
            onZoomIn={zoom < MAX_ZOOM && (() => setZoom(zoom * 2))}
            onZoomOut={zoom > 1 && (() => setZoom(zoom / 2))}
          />
          <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
          <Day key={date} day={day} zoom={zoom} {...picking} />
        </>
      )}
    </QueryState>
  );
}

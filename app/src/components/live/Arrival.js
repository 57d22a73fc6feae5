import { useTranslation } from 'react-i18next';
import { isKnownLate } from '#rules/arrival.js';
import { useNow } from '../../hooks/common/useNow';
import { useSteadyArrival } from '../../hooks/live/useSteadyArrival';
import { formatClock, phoneIsOnAlpineTime } from '../../utils/format';
import { headlineOf } from '../../utils/headline';
import { Stack, Text } from '../common';
import { LegProgress } from './LegProgress';

/** The head of the sheet: when the car gets to its goal, or why we cannot say, and how far it has come. */
export function Arrival({ trip, goal, position }) {
  const { t } = useTranslation();
  const now = useNow();
  const arrivesAt = useSteadyArrival(position);
  const reader = { t, clock: formatClock, abroad: !phoneIsOnAlpineTime() };
  const scene = { trip, position, arrivesAt, now, ...reader };
  const { outlook, title, detail, zone, isMoving } = headlineOf(scene);
  // The notice of a late car, just below, gives the booked and the expected time.
  const isToldBelow = outlook === 'coming' && isKnownLate(trip, now);
  const line = [!isToldBelow && detail, zone].filter(Boolean).join(' · ');
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {line ? (
          <Text variant="small" color="textMuted">
            {line}
          </Text>
        ) : null}
      </Stack>
      {isMoving && (
        <LegProgress
          key={`${goal.kind} ${goal.index}`}
          leg={goal.kind}
          progress={position?.progress ?? 0}
          stale={position?.stale}
        />
      )}
    </Stack>
  );
}

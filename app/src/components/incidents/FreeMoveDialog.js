import { useTranslation } from 'react-i18next';
import { scheduleRefusal } from '#rules/booking.js';
import { useFreeMove } from '../../hooks/trip/useIncidents';
import { serverNow } from '../../lib/serverClock';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Card, Stack, Stat } from '../common';
import { TimeChoiceDialog } from './TimeChoiceDialog';

/** Another time, at the same price, for a trip that a closure hits. */
export function FreeMoveDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const move = useFreeMove(trip.id);
  const choose = (time) => move.mutate(time, { onSuccess: onClose });
  const { earlierPickup, laterPickup } = trip.closure;
  const choices = [
    [trip.airport?.end === 'drop' ? 'forFlight' : 'before', earlierPickup],
    ['after', laterPickup],
  ].filter(([, time]) => time && !scheduleRefusal(time, serverNow()));
  return (
    <TimeChoiceDialog
      title={t('closure.move')}
      body={t('closure.moveBody', { fare: formatMoney(trip.quotedFare) })}
      field={{
        label: t('closure.newPickup'),
        initial: laterPickup ?? trip.pickupAt,
        earliest: serverNow(),
      }}
      saving={move}
      onChoose={choose}
      onClose={onClose}
    >
      {choices.length > 0 && (
        <Stack gap="sm">
          {choices.map(([name, time]) => (
            <Card key={name} disabled={move.isPending} onPress={() => choose(time)}>
              <Stat label={t(`closure.choice.${name}`)} value={formatDateTime(time)} />
            </Card>
          ))}
        </Stack>
      )}
    </TimeChoiceDialog>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { meetsFlight } from '#rules/delays.js';
import { moneyOf, refundableOn } from '#rules/payments.js';
import { canMove } from '#rules/tripStates.js';
import { useTripFile } from '../../hooks/operator/useOperations';
import { Dialog, Notice, QueryState } from '../common';
import { FlightDelayDialog } from '../incidents/FlightDelayDialog';
import { FreeMoveDialog } from '../incidents/FreeMoveDialog';
import { RecordDrivenDialog } from '../incidents/RecordDrivenDialog';
import { RefundRideDialog } from '../incidents/RefundRideDialog';
import { AssignDialog, UnassignDialog } from './AssignDialog';
import { CancelDialog, CompleteDialog } from './EndingDialogs';
import { RefundDialog } from './RefundDialog';
import { WriteOffDialog } from './WriteOffDialog';

const hasNotStarted = ({ status }) => canMove(status, 'cancelled');

/** All that an operator may do to a trip, the most usual first. Each is titled `operate.<name>`. */
export const TRIP_DIALOGS = {
  recordDriven: { Body: RecordDrivenDialog, applies: (trip) => trip.hasUnrecordedRide },
  assign: { Body: AssignDialog, applies: hasNotStarted },
  unassign: {
    Body: UnassignDialog,
    applies: (trip) =>
      hasNotStarted(trip) && trip.scheduledFor && (trip.driverId || trip.standing === 'planned'),
  },
  change: { screen: 'ChangeTrip', applies: ({ status }) => status === 'scheduled' },
  flightDelay: { Body: FlightDelayDialog, applies: meetsFlight },
  closure: { Body: FreeMoveDialog, applies: (trip) => trip.closure && hasNotStarted(trip) },
  complete: { Body: CompleteDialog, applies: ({ status }) => status === 'in_progress' },
  refundRide: {
    Body: RefundRideDialog,
    applies: (trip) => trip.flags.includes('trace_contradicts') && refundableOn(trip) > 0,
  },
  refund: { Body: RefundDialog, applies: (trip) => refundableOn(trip) > 0 },
  writeOff: {
    Body: ({ trip, onClose }) => (
      <WriteOffDialog tripId={trip.id} amount={trip.payment.owed} onClose={onClose} />
    ),
    applies: (trip) => trip.payment.owed > 0 && moneyOf(trip).charging === 0,
  },
  cancel: { Body: CancelDialog, applies: hasNotStarted, danger: true },
};

/** One of those dialogs. It follows the trip while it applies, so that its own action does not end it early. */
export function TripDialog({ name, tripId, ...props }) {
  const { t } = useTranslation();
  const query = useTripFile(tripId);
  const [trip, setTrip] = useState(props.trip);
  // An old copy would name a driver who is no longer on the trip.
  const fresh = query.isSuccess && query.isFetchedAfterMount && query.data;
  const { Body, applies } = TRIP_DIALOGS[name];
  if (fresh && fresh !== trip && (!trip || applies(fresh))) setTrip(fresh);
  if (trip && applies(trip)) return <Body {...props} trip={trip} />;
  return (
    <Dialog visible title={t(`operate.${name}`)} onClose={props.onClose}>
      {trip ? (
        <Notice tone="neutral">{t('operate.notNow')}</Notice>
      ) : (
        <QueryState query={{ ...query, data: undefined }} />
      )}
    </Dialog>
  );
}

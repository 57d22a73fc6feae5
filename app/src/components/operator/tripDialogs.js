import { useTranslation } from 'react-i18next';
import { canMove } from '#rules/tripStates.js';
import { useTripFile } from '../../hooks/operator/useOperations';
import { Dialog, QueryState } from '../common';
import { AssignDialog, UnassignDialog } from './AssignDialog';
import { CancelDialog, CompleteDialog } from './EndingDialogs';
import { refundableOn, RefundDialog } from './RefundDialog';

const hasNotStarted = ({ status }) => canMove(status, 'cancelled');

/** All that an operator may do to a trip, the most usual first. Each is titled `operate.<name>`. */
export const TRIP_DIALOGS = {
  assign: { Body: AssignDialog, applies: hasNotStarted },
  unassign: {
    Body: UnassignDialog,
    applies: (trip) =>
      hasNotStarted(trip) && trip.scheduledFor && (trip.driverId || trip.standing === 'planned'),
  },
  complete: { Body: CompleteDialog, applies: ({ status }) => status === 'in_progress' },
  refund: { Body: RefundDialog, applies: (trip) => refundableOn(trip) > 0 },
  cancel: { Body: CancelDialog, applies: hasNotStarted, danger: true },
};

/** One of those dialogs, from a place that knows only the trip's id. */
export function TripDialog({ name, tripId, ...props }) {
  const { t } = useTranslation();
  const query = useTripFile(tripId);
  const { Body } = TRIP_DIALOGS[name];
  // An old copy would name a driver who is no longer on the trip.
  if (query.data && query.isFetchedAfterMount) return <Body trip={query.data} {...props} />;
  return (
    <Dialog visible title={t(`operate.${name}`)} onClose={props.onClose}>
      <QueryState query={{ ...query, data: undefined }} />
    </Dialog>
  );
}

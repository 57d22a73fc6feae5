import { useState } from 'react';
import { CancelTripDialog } from '../trip/CancelTripDialog';
import { ClosureNotice } from './ClosureNotice';
import { LateCarNotice } from './LateCarNotice';
import { LateFlightRow } from './LateFlightRow';
import { WaitingClock } from './WaitingClock';

/** What has gone wrong with the rider's trip, each with its next step. */
export function TripIncidents({ trip }) {
  const [cancelling, setCancelling] = useState(false);
  const cancel = () => setCancelling(true);
  if (trip.endedAt) return null;
  return (
    <>
      <ClosureNotice trip={trip} onCancel={cancel} />
      <LateCarNotice trip={trip} onCancel={cancel} />
      <WaitingClock trip={trip} />
      <LateFlightRow trip={trip} />
      <CancelTripDialog visible={cancelling} trip={trip} onClose={() => setCancelling(false)} />
    </>
  );
}

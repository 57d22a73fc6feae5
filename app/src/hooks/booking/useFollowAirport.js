import { useEffect } from 'react';
import { updateDraft } from '../../store/bookingDraft';
import { airportKey, forAirport } from '../../utils/draftTime';

/** Only a quote knows which end is at an airport. When that changes, so do the flight and the timing. */
export function useFollowAirport(booking, quote) {
  const key = quote ? airportKey(quote.airport) : booking.flightAt;
  useEffect(() => {
    if (key !== booking.flightAt) updateDraft(forAirport(booking, key));
  }, [booking, key]);
}

import { isDeepStrictEqual } from 'node:util';
import { feeKeptAfter } from '#rules/booking.js';
import { priceFare } from '#rules/fares.js';
import { partyRefusal } from '#rules/party.js';
import { waypointsOf } from '#rules/stops.js';
import { Refusal } from '../base/refusal.js';
import { airportOf, journeyOf } from '../trips/journey.js';
import { keepsTime } from './quotes.js';
import { choiceColumns, fareColumns, needsNoReminder } from './terms.js';

/** What the rider chose for the old journey, and is not true of the new one unless they say so. */
function outdatedChoices(region, trip, journey) {
  const [was, is] = [trip, journey].map((one) => airportOf(region, one, 'en'));
  const sameAirport = was?.code === is?.code && was?.end === is?.end;
  return {
    ...(!keepsTime(trip, journey.scheduledFor) && { landsAt: null }),
    ...(!sameAirport && { flightNumber: null, landsAt: null }),
    ...(!isDeepStrictEqual(waypointsOf(trip), waypointsOf(journey)) && { purpose: null }),
  };
}

function newFare(trip, quote, { vehicleClass, free }) {
  const priced = { ...journeyOf(quote ?? trip), vehicleClass };
  const fare = quote?.fares[vehicleClass] ?? priceFare(priced);
  const waived = fare.total - trip.quotedFare;
  return free && waived > 0 ? priceFare({ ...priced, waived }) : fare;
}

/** The columns of `trip` that a change alters. `quote` is the one that it names, if any. */
export function amendmentOf({ region, clock }, trip, request, quote) {
  const now = clock.now();
  const journey = journeyOf(quote ?? trip);
  const choices = { ...trip, ...outdatedChoices(region, trip, journey), ...request };
  const unfit = partyRefusal(choices);
  if (unfit) throw new Refusal(unfit.code);

  const next = { ...trip, ...journey, ...choiceColumns(region, journey, choices) };
  if (quote || next.vehicleClass !== trip.vehicleClass)
    Object.assign(next, fareColumns(newFare(trip, quote, choices), next.vehicleClass));
  if (!keepsTime(trip, next.scheduledFor)) {
    next.pickupAt = next.scheduledFor;
    next.delayedFrom = null;
    next.keptFreeUntil = null;
    next.reminded = needsNoReminder(next, now);
  }
  if (!request.free) next.keptFee = feeKeptAfter(trip, next, now);
  return Object.fromEntries(
    Object.entries(next).filter(([column, value]) => !isDeepStrictEqual(value, trip[column])),
  );
}

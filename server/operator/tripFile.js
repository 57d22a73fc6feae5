import { group, index } from 'd3-array';
import { and, eq, inArray } from 'drizzle-orm';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { users } from '../accounts/tables.js';
import { alertIsOpen, alerts } from '../alerts/tables.js';
import { idsOf } from '../db/rows.js';
import { offers } from '../dispatch/tables.js';
import { readEntries } from '../payments/ledger.js';
import { findTrip } from '../trips/access.js';
import { readEvents } from '../trips/events.js';
import { viewTrips } from '../views/trips.js';
import { readAlertsOfTrip } from './alertList.js';

/** Trips with what only the desk sees: how to reach their people, and the kinds of their open alerts. */
export async function viewForDesk(service, operator, trips) {
  const { db } = service;
  const peopleIds = trips.flatMap(({ riderId, driverId }) => [riderId, driverId]).filter(Boolean);
  const [viewed, people, open] = await Promise.all([
    viewTrips(service, operator, trips),
    db
      .select({ id: users.id, email: users.email, phone: users.phone })
      .from(users)
      .where(inArray(users.id, peopleIds)),
    db
      .select({ tripId: alerts.tripId, kind: alerts.kind })
      .from(alerts)
      .where(and(inArray(alerts.tripId, idsOf(trips)), alertIsOpen))
      .orderBy(alerts.rank, alerts.kind),
  ]);
  const personWith = index(people, ({ id }) => id);
  const alertsOn = group(open, ({ tripId }) => tripId);
  return viewed.map((trip) => ({
    ...trip,
    riderEmail: personWith.get(trip.riderId).email,
    driverPhone: personWith.get(trip.driverId)?.phone ?? null,
    flags: [...new Set(alertsOn.get(trip.id)?.map(({ kind }) => kind))],
  }));
}

/** A trip with all that happened to it. */
export async function readTripFile(service, operator, id) {
  const [trip] = await viewForDesk(service, operator, [await findTrip(service, id)]);
  const events = await readEvents(service, id);
  return {
    ...trip,
    events,
    history: events
      .filter(({ type }) => TRIP_STATUSES.includes(type))
      .map((move) => ({ ...move, status: move.type })),
    offers: await service.db
      .select({ driverName: users.name, sentAt: offers.sentAt, response: offers.response })
      .from(offers)
      .innerJoin(users, eq(users.id, offers.driverId))
      .where(eq(offers.tripId, id))
      .orderBy(offers.sentAt),
    ledger: await readEntries(service, id),
    alerts: await readAlertsOfTrip(service, id),
  };
}

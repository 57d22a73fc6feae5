import { inTransaction } from '#server/db/transaction.js';
import { lockTrip } from '#server/trips/access.js';
import { moveTrip } from '#server/trips/move.js';
import { reread } from './sharedWorld.js';
import { MEGEVE } from './spots.js';

/** Has the gateway meet these operations with `fault`. */
export const failCalls = ({ service }, names, fault) =>
  service.gateway.injectFaults((name) => names.split(' ').includes(name) && fault);

/** A trip in progress, and what tests of its money do with it. */
export async function startedTrip(world, profile) {
  const [rider, driver, operator] = [
    await world.rider(profile),
    await world.driver({ at: MEGEVE }),
    await world.operator(),
  ];
  await world.book(rider);
  const trip = await driver.driveTo(await driver.accept(), 'in_progress');
  return {
    rider,
    driver,
    operator,
    trip,
    fare: trip.quotedFare,
    view: () => reread(rider, trip),
    payment: async () => (await reread(operator, trip)).payment,
    /** Ends the trip at this much above its quote, as a detour would. */
    async complete(extra = 0) {
      await inTransaction(world.service, async (tx) =>
        moveTrip(tx, await lockTrip(tx, trip.id), 'completed', {
          by: { role: 'driver' },
          finalFare: trip.quotedFare + extra,
        }),
      );
      await driver.goOffline();
    },
    refund: (amount, headers) =>
      operator.post(`/trips/${trip.id}/refunds`, { amount, reason: 'Rude driver' }, headers),
    ledger: async () =>
      (await operator.get(`/board/${trip.id}`)).ledger.map((entry) => [
        entry.kind,
        entry.amount,
        entry.status,
      ]),
  };
}

/** The open alerts that are about money, as `{ kind: amount }`. */
export async function moneyAlerts(operator) {
  const { alerts } = await operator.get('/alerts');
  return Object.fromEntries(
    alerts.filter(({ data }) => data?.amount).map(({ kind, data }) => [kind, data.amount]),
  );
}

import { and, eq } from 'drizzle-orm';
import { pageBy } from '../db/paging.js';
import { inTransaction } from '../db/transaction.js';
import { userRoom } from '../realtime/live.js';
import { Refusal } from '../base/refusal.js';
import { goOffline } from '../dispatch/offline.js';
import { firstOpenTripOf, refuseIfTripOpen } from '../trips/open.js';
import { users, vehicles } from '../accounts/tables.js';
import { ensureUser, lockUser, readUser, selectUsers, withVehicle } from '../accounts/users.js';

async function changeRole(tx, id, changes) {
  await tx.db.update(users).set(changes).where(eq(users.id, id));
  if (changes.driverStatus !== 'approved') await goOffline(tx, id);
  tx.afterCommit(({ live }) => {
    live.toUser(id, 'account');
    live.toOperators('account');
  });
  return readUser(tx, id);
}

/** A new licence or vehicle has to be approved again. */
export const applyToDrive = (service, id, { licenceNumber, vehicle }) =>
  inTransaction(service, async (tx) => {
    await lockUser(tx, id);
    await refuseIfTripOpen(tx, id);
    await tx.db
      .insert(vehicles)
      .values({ driverId: id, ...vehicle })
      .onConflictDoUpdate({ target: vehicles.driverId, set: vehicle });
    return changeRole(tx, id, { role: 'driver', driverStatus: 'pending', licenceNumber });
  });

export const withdrawApplication = (service, id) =>
  inTransaction(service, async (tx) => {
    const { driverStatus } = await lockUser(tx, id);
    if (driverStatus === 'approved') throw new Refusal('already_approved');
    await tx.db.delete(vehicles).where(eq(vehicles.driverId, id));
    return changeRole(tx, id, { role: 'rider', driverStatus: null, licenceNumber: null });
  });

export const decideApplication = (service, id, approved) =>
  inTransaction(service, async (tx) => {
    const { role } = await lockUser(tx, id);
    if (role !== 'driver') throw new Refusal('not_found');
    if (!approved && (await firstOpenTripOf(tx, id))) throw new Refusal('trip_active.driver');
    return changeRole(tx, id, { driverStatus: approved ? 'approved' : 'rejected' });
  });

/** Only a command on the server, or the stand-in, calls this. */
export const makeOperator = (service, email) =>
  inTransaction(service, async (tx) => {
    const { user } = await ensureUser(tx, { email, language: 'fr' });
    await lockUser(tx, user.id);
    await refuseIfTripOpen(tx, user.id);
    // An open socket keeps the rooms of the role that it connected with.
    tx.afterCommit(({ live }) => live.disconnect(userRoom(user.id)));
    return changeRole(tx, user.id, { role: 'operator', driverStatus: null });
  });

export async function listDrivers(service, { status, cursor }) {
  const page = pageBy(users, 'createdAt', { cursor });
  const rows = await selectUsers(service)
    .where(and(eq(users.driverStatus, status), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { rows: drivers, next } = page.cut(rows.map(withVehicle));
  return { drivers, next };
}

import { and, eq } from 'drizzle-orm';
import { sessions, users } from '../accounts/tables.js';
import { ensureUser, lockUser, readUser } from '../accounts/users.js';
import { Refusal } from '../base/refusal.js';
import { deleteRowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { goOffline } from '../dispatch/offline.js';
import { reviewDriver } from '../plan/drivers.js';
import { userRoom } from '../realtime/live.js';
import { refuseIfTripOpen } from '../trips/open.js';
import { reviewPapers } from './papers.js';

/** Every change to what a person may do goes through here, so that all that depends on it follows. */
export async function changeStanding(tx, id, changes, by) {
  await tx.db.update(users).set(changes).where(eq(users.id, id));
  const user = await readUser(tx, id);
  if (user.driverStatus !== 'approved') await goOffline(tx, id);
  await reviewDriver(tx, id, { by });
  await reviewPapers(tx, user);
  tx.afterCommit(({ live }) => {
    live.toUser(id, 'account');
    live.toOperators('account');
  });
  return user;
}

/** An open socket keeps the rooms of the role that it connected with. */
const reconnect = (tx, id) => tx.afterCommit(({ live }) => live.disconnect(userRoom(id)));

// Only a command on the server, or the stand-in, calls these two.

export const makeOperator = (service, email) =>
  inTransaction(service, async (tx) => {
    const { user } = await ensureUser(tx, { email, language: 'fr' });
    await lockUser(tx, user.id);
    await refuseIfTripOpen(tx, user.id);
    reconnect(tx, user.id);
    return changeStanding(tx, user.id, { role: 'operator', driverStatus: null });
  });

/** The account stays, as a rider's. Signing it out makes its devices drop what they have kept. */
export const removeOperator = (service, email) =>
  inTransaction(service, async (tx) => {
    const [user] = await tx.db
      .select()
      .from(users)
      .where(and(eq(users.email, email), eq(users.role, 'operator')));
    if (!user) throw new Refusal('not_operator');
    await deleteRowsWith(tx, sessions.userId, user.id);
    reconnect(tx, user.id);
    return changeStanding(tx, user.id, { role: 'rider', pushToken: null });
  });

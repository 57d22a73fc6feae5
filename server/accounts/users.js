import { and, eq, isNull, ne } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { found } from '../base/refusal.js';
import { users, vehicles } from './tables.js';

const isAccount = (id) => and(eq(users.id, id), isNull(users.deletedAt));

export const selectUsers = ({ db }) =>
  db.select().from(users).leftJoin(vehicles, eq(vehicles.driverId, users.id));

export const withVehicle = (row) => ({ ...row.users, vehicle: row.vehicles });

export const readUser = async (service, id) =>
  withVehicle(found(await selectUsers(service).where(isAccount(id))));

/** Whatever depends on a person being free, or still having an account, takes this lock first. */
export const lockUser = async ({ db }, id) =>
  found(await db.select().from(users).where(isAccount(id)).for('no key update'));

/** The account with that address, created if there is none. */
export async function ensureUser({ db, clock }, { email, language }) {
  const [created] = await db
    .insert(users)
    .values({ email, language, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  const user = created ?? found(await db.select().from(users).where(eq(users.email, email)));
  return { user, isNew: Boolean(created) };
}

export async function updateProfile(service, id, changes) {
  const { pushToken } = changes;
  await inTransaction(service, async (tx) => {
    if (pushToken) {
      // A phone speaks for the account that signed in on it last.
      await tx.db
        .update(users)
        .set({ pushToken: null })
        .where(and(eq(users.pushToken, pushToken), ne(users.id, id)));
      tx.afterCommit(() => void registerToken(service, pushToken));
    }
    await tx.db
      .update(users)
      .set({ id, ...changes })
      .where(isAccount(id));
  });
  return readUser(service, id);
}

async function registerToken({ pushSender, log }, token) {
  try {
    await pushSender.register(token);
  } catch (err) {
    log.warn({ err }, 'the push sender refused a token');
  }
}

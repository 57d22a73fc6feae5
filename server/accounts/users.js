import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { found } from '../base/refusal.js';
import { sessions, users, vehicles } from './tables.js';

const isAccount = (id) => and(eq(users.id, id), isNull(users.deletedAt));

export const selectUsers = ({ db }) =>
  db.select().from(users).leftJoin(vehicles, eq(vehicles.driverId, users.id));

export const withVehicle = (row) => ({ ...row.users, vehicle: row.vehicles });

/** The user with their vehicle, and the push token of their newest device. */
export async function readUser(service, id) {
  const user = withVehicle(found(await selectUsers(service).where(isAccount(id))));
  const [device] = await service.db
    .select({ pushToken: sessions.pushToken })
    .from(sessions)
    .where(and(eq(sessions.userId, id), isNotNull(sessions.pushToken)))
    .orderBy(desc(sessions.createdAt))
    .limit(1);
  return { ...user, pushToken: device?.pushToken ?? null };
}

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
  await service.db
    .update(users)
    .set({ id, ...changes })
    .where(isAccount(id));
  return readUser(service, id);
}

import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { sessions, users } from './tables.js';

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

export const sessionRoom = (token) => `session:${hashSecret(token)}`;

export async function openSession({ db }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId });
  return token;
}

export async function findSessionUser({ db }, token) {
  if (typeof token !== 'string') return null;
  const { id, role, driverStatus, language } = users;
  const [user] = await db
    .select({ id, role, driverStatus, language })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, hashSecret(token)));
  return user ?? null;
}

export async function closeSession(tx, token) {
  await tx.db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
  tx.afterCommit(() => tx.live.disconnect(sessionRoom(token)));
}

/** A session outlasts one ski season to the next. */
export const forgetOldSessions = ({ db }) =>
  db.delete(sessions).where(sql`${sessions.createdAt} < now() - interval '400 days'`);

import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { sessions } from './tables.js';

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

export const sessionRoom = (token) => `session:${hashSecret(token)}`;

export async function openSession({ db }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId });
  return token;
}

/** The user of each token, or null. Nothing is cached, so a session that is closed fails at once. */
export async function findSessionUsers({ db }, tokens) {
  const hashes = tokens.map((token) => (typeof token === 'string' ? hashSecret(token) : '-'));
  const { rows } = await db.execute(sql`
    select json_agg((
      select json_build_object('id', id, 'role', role, 'driverStatus', driver_status, 'language', language)
      from users where id = (select user_id from sessions where token_hash = asked.hash)
    ) order by place) as users
    from unnest(string_to_array(${hashes.join(' ')}, ' ')) with ordinality as asked (hash, place)`);
  return rows[0].users;
}

export async function closeSession(tx, token) {
  await tx.db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
  tx.afterCommit(() => tx.live.disconnect(sessionRoom(token)));
}

/** A session outlasts one ski season to the next. */
export const forgetOldSessions = ({ db }) =>
  db.delete(sessions).where(sql`${sessions.createdAt} < now() - interval '400 days'`);

import { randomInt } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import { BACKUP_CODE_LENGTH, CODE_LENGTH, CODE_LIFE } from '#rules/limits.js';
import { after, HOUR } from '#rules/time.js';
import { limitedUntil, Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { isBadAddress } from '../mail/mailer.js';
import { codeLetter } from './codeLetter.js';
import { letterToTry, liveLetters, nextGuessAt, nextLetterAt } from './codeLimits.js';
import { hashSecret, openSession } from './sessions.js';
import { codeLetters } from './tables.js';
import { ensureUser, lockUser, readUser } from './users.js';

const hashCode = (email, code) => hashSecret(`${email} ${code}`);
const randomDigits = (length) => Array.from({ length }, () => randomInt(10)).join('');

/** Calls for one address take turns, so that parallel guesses gain nothing. */
async function lockLetters({ db }, email) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  return db.select().from(codeLetters).where(eq(codeLetters.email, email)).orderBy(codeLetters.id);
}

async function addLetter(tx, email, source) {
  const letters = await lockLetters(tx, email);
  const sentAt = tx.clock.now();
  const nextAt = nextLetterAt(letters, source, sentAt);
  if (nextAt) throw limitedUntil('rate_limited.codes', nextAt, sentAt, { codeInInbox: true });
  const [{ id }] = await tx.db
    .insert(codeLetters)
    .values({ email, source, sentAt, expiresAt: after(sentAt, CODE_LIFE) })
    .returning();
  return id;
}

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode(service, { email, language, network }) {
  const { db, mailer, log } = service;
  const id = await inTransaction(service, (tx) => addLetter(tx, email, hashCode(email, network)));
  const [code, backupCode] = [CODE_LENGTH, BACKUP_CODE_LENGTH].map(randomDigits);
  try {
    await mailer.send(codeLetter(email, { code, backupCode }, language));
  } catch (error) {
    await db.delete(codeLetters).where(eq(codeLetters.id, id));
    if (isBadAddress(error)) throw new Refusal('invalid_email.rejected');
    // An SMTP server's own words may quote the address.
    log.error({ reason: error.code, smtpStatus: error.responseCode }, 'a code could not be mailed');
    throw new Refusal('mail_unavailable');
  }
  await db
    .update(codeLetters)
    .set({ codeHash: hashCode(email, code), backupHash: hashCode(email, backupCode) })
    .where(eq(codeLetters.id, id));
}

/** A wrong code of six digits is counted, so the caller must commit whatever the answer. */
async function isRightCode(tx, email, code, source) {
  const letters = await lockLetters(tx, email);
  const [now, hash] = [tx.clock.now(), hashCode(email, code)];
  if (code.length === BACKUP_CODE_LENGTH)
    return liveLetters(letters, now).some(({ backupHash }) => backupHash === hash);

  const nextAt = nextGuessAt(letters, source, now);
  if (nextAt) throw limitedUntil('rate_limited.guesses', nextAt, now);
  const letter = letterToTry(letters, source, now);
  if (!letter || letter.codeHash === hash) return Boolean(letter);
  await tx.db
    .update(codeLetters)
    .set({ misses: [...letter.misses, { source, at: now }] })
    .where(eq(codeLetters.id, letter.id));
  return false;
}

export async function signIn(service, { email, code, language, network }) {
  const session = await inTransaction(service, async (tx) => {
    if (!(await isRightCode(tx, email, code, hashCode(email, network)))) return null;
    await tx.db.update(codeLetters).set({ spent: true }).where(eq(codeLetters.email, email));
    const { user, isNew } = await ensureUser(tx, { email, language });
    // No session outlives an account that is being deleted.
    await lockUser(tx, user.id);
    return { token: await openSession(tx, user.id), user: await readUser(tx, user.id), isNew };
  });
  if (!session) throw new Refusal('wrong_code');
  return session;
}

export const forgetOldCodes = ({ db, clock }) =>
  db.delete(codeLetters).where(lt(codeLetters.expiresAt, after(clock.now(), -HOUR)));

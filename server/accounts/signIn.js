import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { CODE_LENGTH, CODE_LIFE, CODE_TRIES } from '#rules/limits.js';
import { after, HOUR } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { Refusal } from '../base/refusal.js';
import { codeLetter } from './codeLetter.js';
import { hashSecret, openSession } from './sessions.js';
import { signInCodes } from './tables.js';
import { ensureUser, lockUser, readUser } from './users.js';

const CODES_PER_WINDOW = 10;
const WINDOW = HOUR;

const hashCode = (email, code) => hashSecret(`${email} ${code}`);

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export async function sendCode({ db, clock, mailer, log }, { email, language }) {
  const now = clock.now();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = { codeHash: hashCode(email, code), expiresAt: after(now, CODE_LIFE), tries: 0 };
  const inWindow = gt(signInCodes.windowEndsAt, now);
  const stored = await db
    .insert(signInCodes)
    .values({ email, ...fresh, windowEndsAt: after(now, WINDOW), sentInWindow: 1 })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: {
        ...fresh,
        sentInWindow: sql`case when ${inWindow} then ${signInCodes.sentInWindow} + 1 else 1 end`,
        windowEndsAt: sql`case when ${inWindow} then ${signInCodes.windowEndsAt} else excluded.window_ends_at end`,
      },
      setWhere: sql`not ${inWindow} or ${lt(signInCodes.sentInWindow, CODES_PER_WINDOW)}`,
    })
    .returning();
  if (stored.length === 0) throw new Refusal('rate_limited');

  try {
    await mailer.send(codeLetter(email, code, language));
  } catch (error) {
    // An SMTP server's own words may quote the address.
    log.error({ reason: error.code, smtpStatus: error.responseCode }, 'a code could not be mailed');
    throw new Refusal('mail_unavailable');
  }
}

/** Counts the try and spends a right code in one statement, so that parallel guesses gain nothing. */
async function spendCode({ db, clock }, { email, code }) {
  const [attempt] = await db
    .update(signInCodes)
    .set({
      tries: sql`${signInCodes.tries} + 1`,
      codeHash: sql`nullif(${signInCodes.codeHash}, ${hashCode(email, code)})`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        sql`${signInCodes.codeHash} is not null`,
        gt(signInCodes.expiresAt, clock.now()),
        lt(signInCodes.tries, CODE_TRIES),
      ),
    )
    .returning();
  return attempt?.codeHash === null;
}

export async function signIn(service, { email, code, language }) {
  if (!(await spendCode(service, { email, code }))) throw new Refusal('wrong_code');
  return inTransaction(service, async (tx) => {
    const { user, isNew } = await ensureUser(tx, { email, language });
    // No session outlives an account that is being deleted.
    await lockUser(tx, user.id);
    return { token: await openSession(tx, user.id), user: await readUser(tx, user.id), isNew };
  });
}

export const forgetOldCodes = ({ db, clock }) =>
  db.delete(signInCodes).where(lt(signInCodes.expiresAt, after(clock.now(), -WINDOW)));

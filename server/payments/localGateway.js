import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { after, DAY } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { localAnswers, localHolds } from './tables.js';

export const DECLINING_CARD = '4000000000000002';

const HOLD_LIFE = 7 * DAY;
const DECLINING_TOKEN = 'declining';
const BRANDS = { visa: /^4/, mastercard: /^(5[1-5]|2[2-7])/, amex: /^3[47]/ };

const refuse = (reason) => ({ ok: false, reason });

async function changeHold({ db }, id, decide) {
  const [hold] = await db.select().from(localHolds).where(eq(localHolds.id, id)).for('update');
  const outcome = hold ? decide(hold) : refuse('Unknown payment');
  if (outcome.ok === false) return outcome;
  await db.update(localHolds).set(outcome).where(eq(localHolds.id, id));
  return { ok: true, id };
}

const OPERATIONS = {
  async authorise({ db, clock }, { amount, cardToken }) {
    if (cardToken.startsWith(DECLINING_TOKEN)) return refuse('Insufficient funds');
    const lapsesAt = after(clock.now(), HOLD_LIFE);
    const [{ id }] = await db.insert(localHolds).values({ amount, lapsesAt }).returning();
    return { ok: true, id, lapsesAt: lapsesAt.toISOString() };
  },

  capture: (tx, { holdId, amount }) =>
    changeHold(tx, holdId, (hold) => {
      if (!hold.open || hold.lapsesAt <= tx.clock.now()) return refuse('The hold has ended');
      if (amount > hold.amount) return refuse('More than was held');
      return { open: false, captured: amount };
    }),

  release: (tx, { holdId }) => changeHold(tx, holdId, () => ({ open: false })),

  refund: (tx, { chargeId, amount }) =>
    changeHold(tx, chargeId, ({ captured, refunded }) =>
      refunded + amount > captured
        ? refuse('More than was charged')
        : { refunded: refunded + amount },
    ),
};

/** A repeated key gets the first answer again, even while the first call is still running. */
const oncePerKey = (service, key, operation) =>
  inTransaction(service, async (tx) => {
    const [{ answer: earlier }] = await tx.db
      .insert(localAnswers)
      .values({ key })
      .onConflictDoUpdate({ target: localAnswers.key, set: { key } })
      .returning();
    if (earlier) return earlier;
    const answer = await operation(tx);
    await tx.db.update(localAnswers).set({ answer }).where(eq(localAnswers.key, key));
    return answer;
  });

/**
 * A PaymentGateway that moves no money but behaves like one that does. Its books are in the
 * database, so they outlive a restart and every instance sees the same.
 */
export function createLocalGateway({ db, clock, log }) {
  let chooseFault = () => null;

  const call = (name) => async (request) => {
    const fault = chooseFault(name, request);
    if (fault === 'fail') throw new Error('The gateway is unreachable');
    const answer = await oncePerKey({ db, clock, log }, request.key, (tx) =>
      fault === 'decline' ? refuse('Do not honour') : OPERATIONS[name](tx, request),
    );
    if (fault === 'timeout') throw new Error('The gateway timed out');
    return answer;
  };

  return {
    saveCard: async ({ number }) => ({
      ok: true,
      token: `${number === DECLINING_CARD ? DECLINING_TOKEN : 'card'}_${randomUUID()}`,
      brand: Object.keys(BRANDS).find((brand) => BRANDS[brand].test(number)) ?? 'card',
    }),
    authorise: call('authorise'),
    capture: call('capture'),
    release: call('release'),
    refund: call('refund'),

    /**
     * `choose(operation, request)` answers 'fail' (nothing happens), 'timeout' (it succeeds, and
     * the answer is lost), 'decline', or nothing.
     */
    injectFaults(choose = () => null) {
      chooseFault = choose;
    },
  };
}

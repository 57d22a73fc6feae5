// What the local gateway does with cards and money, on its own books.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { after, DAY } from '#rules/time.js';
import { localHolds } from '../tables.js';

export const DECLINING_CARD = '4000000000000002';
export const CHALLENGED_CARD = '4000000000003220';

const HOLD_LIFE = 7 * DAY;
const TOKEN_KINDS = { [DECLINING_CARD]: 'declining', [CHALLENGED_CARD]: 'challenged' };
const BRANDS = { visa: /^4/, mastercard: /^(5[1-5]|2[2-7])/, amex: /^3[47]/ };

export const refuse = (reason) => ({ ok: false, reason });

export const isTokenOf = (number, token) => token?.startsWith(TOKEN_KINDS[number]);

export const tokenise = ({ number }) => ({
  ok: true,
  token: `${TOKEN_KINDS[number] ?? 'card'}_${randomUUID()}`,
  brand: Object.keys(BRANDS).find((brand) => BRANDS[brand].test(number)) ?? 'card',
});

async function changeHold({ db }, id, decide) {
  const [hold] = await db.select().from(localHolds).where(eq(localHolds.id, id)).for('update');
  const outcome = hold ? decide(hold) : refuse('Unknown payment');
  if (outcome.ok === false) return outcome;
  await db.update(localHolds).set(outcome).where(eq(localHolds.id, id));
  return { ok: true, id };
}

export const OPERATIONS = {
  async authorise({ db, clock }, { amount, cardToken }) {
    if (isTokenOf(DECLINING_CARD, cardToken)) return refuse('Insufficient funds');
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

import { and, eq, gt } from 'drizzle-orm';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { lockTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { findCard, listCards } from './cards.js';
import { withHold } from './holds.js';
import { lockBooks, updatePayment } from './ledger.js';
import { beginCharge } from './settle.js';
import { payments } from './tables.js';

const isDebtOf = (riderId) => and(eq(payments.riderId, riderId), gt(payments.owed, 0));

const selectDebts = ({ db }, riderId) => db.select().from(payments).where(isDebtOf(riderId));

export const amountOwedBy = async (service, riderId) =>
  (await selectDebts(service, riderId)).reduce((total, { owed }) => total + owed, 0);

/** Asks the card of a new booking for what earlier trips left unpaid. */
export async function collectDebts(tx, riderId, cardId) {
  const debts = await tx.db
    .update(payments)
    .set({ cardId, mayCharge: true })
    .where(isDebtOf(riderId))
    .returning();
  for (const { tripId } of debts) await schedule(tx, 'settle', tripId);
}

/** The last try, as an account is deleted. Its pending calls keep the card's token until answered. */
export async function tryDebtsOnceMore(tx, riderId) {
  const saved = await listCards(tx, riderId);
  const card = saved.find(({ declined }) => !declined) ?? saved[0];
  if (!card) return;
  for (const { tripId, owed, charging } of await selectDebts(tx, riderId).for('no key update')) {
    if (charging > 0) continue;
    await beginCharge(tx, tripId, card, owed);
    await schedule(tx, 'settle', tripId);
  }
}

/** A debt can be paid or written off only once no charge for it may still go through. */
async function lockDebt(tx, user, tripId) {
  const trip = await lockTrip(tx, tripId, user);
  const { payment } = await lockBooks(tx, tripId);
  if (payment.charging > 0) throw new Refusal('charge_pending');
  if (payment.owed === 0) throw new Refusal('nothing_owed');
  return { trip, ...payment };
}

/** The rider pays now, and so can answer a bank that accepts nothing in their absence. */
export async function payDebt(service, rider, tripId, { cardId }) {
  const { owed: amount } = await inTransaction(service, (tx) => lockDebt(tx, rider, tripId));
  const card = await findCard(service, rider.id, cardId);
  return withHold(service, { tripId, card, amount }, async (tx, adoptHold) => {
    const { trip } = await lockDebt(tx, rider, tripId);
    await adoptHold();
    await updatePayment(tx, tripId, { owed: 0 });
    return trip;
  });
}

export const writeOffDebt = (service, operator, tripId) =>
  inTransaction(service, async (tx) => {
    const { trip, owed, writtenOff } = await lockDebt(tx, operator, tripId);
    await updatePayment(tx, tripId, { writtenOff: writtenOff + owed, owed: 0 });
    await recordEvent(tx, trip, 'written_off', { by: operator, data: { amount: owed } });
    await schedule(tx, 'settle', tripId);
    return trip;
  });

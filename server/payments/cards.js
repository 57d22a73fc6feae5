import { and, desc, eq, isNull } from 'drizzle-orm';
import { MAX_CARDS } from '#rules/limits.js';
import { cardExpired } from '#rules/schemas/card.js';
import { lockUser } from '../accounts/users.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { found, Refusal } from '../base/refusal.js';
import { cards, payments } from './tables.js';

const isCardOf = (userId, id) => and(eq(cards.id, id), eq(cards.userId, userId));

export const listCards = ({ db }, userId) =>
  db.select().from(cards).where(eq(cards.userId, userId)).orderBy(desc(cards.position));

export const findCard = async ({ db }, userId, id) =>
  found(await db.select().from(cards).where(isCardOf(userId, id)).for('key share'));

/** The number and the security code go to the gateway, and nowhere else. */
export async function saveCard(service, userId, { id, ...card }) {
  if (cardExpired(card, service.clock.now())) throw new Refusal('card_expired');
  const answer = await service.gateway.saveCard(card).catch(() => {
    // Not logged: a gateway's error may quote the card.
    throw new Refusal('payment_unavailable');
  });
  if (!answer.ok) throw new Refusal('card_declined', { reason: answer.reason });

  return inTransaction(service, async (tx) => {
    await lockUser(tx, userId);
    if ((await listCards(tx, userId)).length >= MAX_CARDS)
      throw new Refusal('limit_reached', { max: MAX_CARDS });
    const { expMonth, expYear, number } = card;
    const { brand, token } = answer;
    return insertOnce(tx.db, cards, {
      id,
      userId,
      brand,
      token,
      expMonth,
      expYear,
      last4: number.slice(-4),
    });
  });
}

export const removeCard = (service, userId, id) =>
  inTransaction(service, async ({ db }) => {
    found(await db.select().from(cards).where(isCardOf(userId, id)).for('update'));
    if (await db.$count(payments, and(eq(payments.cardId, id), isNull(payments.due))))
      throw new Refusal('card_in_use');
    await db.delete(cards).where(eq(cards.id, id));
  });

import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { MAX_CARDS } from '#rules/limits.js';
import { cardExpired } from '#rules/schemas/card.js';
import { lockUser } from '../accounts/users.js';
import { found, Refusal } from '../base/refusal.js';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { PAGE_EXPIRED, returnUrl, visitRefusal } from './gateway.js';
import { cardPages, cards, payments } from './tables.js';

const isCardOf = (userId, id) => and(eq(cards.id, id), eq(cards.userId, userId));

export const listCards = (service, userId) =>
  rowsWith(service, cards.userId, userId).orderBy(desc(cards.position));

export const findCard = async ({ db }, userId, id) =>
  found(await db.select().from(cards).where(isCardOf(userId, id)).for('key share'));

function unavailable() {
  // Not logged: a gateway's error may quote the card.
  throw new Refusal('payment_unavailable');
}

async function checkRoom(service, userId) {
  if ((await listCards(service, userId)).length >= MAX_CARDS)
    throw new Refusal('limit_reached', { max: MAX_CARDS });
}

const isSameCard = (a, b) =>
  ['token', 'last4', 'expMonth', 'expYear'].every((field) => a[field] === b[field]);

/** A repeat, under the same id or from the same answer of the gateway, gets the card that is there. */
async function storeCard(tx, userId, { id, brand, token, last4, expMonth, expYear }) {
  await lockUser(tx, userId);
  const card = { id, userId, brand, token, last4, expMonth, expYear };
  const repeated = (await listCards(tx, userId)).find(
    (saved) => saved.id === id || isSameCard(saved, card),
  );
  if (repeated) return repeated;
  await checkRoom(tx, userId);
  return found(await tx.db.insert(cards).values(card).returning());
}

/** The number and the security code go to the gateway, and nowhere else. */
export async function saveCard(service, userId, { id, ...card }) {
  if (!service.gateway.saveCard) throw new Refusal('wrong_card_entry.number');
  if (cardExpired(card, service.clock.now())) throw new Refusal('card_expired');
  const { ok, reason, brand, token } = await service.gateway.saveCard(card).catch(unavailable);
  if (!ok) throw new Refusal('card_declined', { reason });
  const saved = { ...card, id, brand, token, last4: card.number.slice(-4) };
  return inTransaction(service, (tx) => storeCard(tx, userId, saved));
}

export const askAboutCardPage = ({ gateway }, { id: key, gatewayId: id }) =>
  gateway.lookUp({ operation: 'openCardPage', key, id }).catch(unavailable);

async function openCardPage(service, userId) {
  await checkRoom(service, userId);
  const key = randomUUID();
  const { id: gatewayId = null, actionUrl } = await service.gateway
    .openCardPage({ key, returnUrl: returnUrl(service) })
    .catch(unavailable);
  if (!actionUrl) unavailable();
  const page = { id: key, gatewayId, actionUrl };
  await service.db
    .insert(cardPages)
    .values({ ...page, userId })
    .onConflictDoUpdate({ target: cardPages.userId, set: page });
  return page;
}

/** Refuses with the gateway's own card page until that is filled in, and then answers the card. */
export async function saveCardFromPage(service, userId, id) {
  if (!service.gateway.openCardPage) throw new Refusal('wrong_card_entry.page');
  const [repeated] = await rowsWith(service, cards.id, id);
  if (repeated) return repeated;
  const [page] = await rowsWith(service, cardPages.userId, userId);
  const answer = page && (await askAboutCardPage(service, page));
  if (!answer || answer.pending || answer.reason === PAGE_EXPIRED) {
    const open = answer?.pending ? page : await openCardPage(service, userId);
    throw visitRefusal('authentication_required.card', open);
  }
  const card = await inTransaction(service, async (tx) => {
    await deleteRowsWith(tx, cardPages.id, page.id);
    return answer.ok && storeCard(tx, userId, { ...answer, id });
  });
  if (!card) throw new Refusal('card_declined', { reason: answer.reason });
  return card;
}

export const removeCard = (service, userId, id) =>
  inTransaction(service, async ({ db }) => {
    found(await db.select().from(cards).where(isCardOf(userId, id)).for('update'));
    if (await db.$count(payments, and(eq(payments.cardId, id), isNull(payments.due))))
      throw new Refusal('card_in_use');
    await db.delete(cards).where(eq(cards.id, id));
  });

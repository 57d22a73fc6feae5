import { inArray } from 'drizzle-orm';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { tripsRiddenBy } from '../trips/access.js';
import { tryDebtsOnceMore } from './debts.js';
import { cardReply } from './replies.js';
import { cardPages, cards, ledger, refunds } from './tables.js';

export async function collect(service, { id }) {
  const { tripId, kind, status, amount, createdAt } = ledger;
  return {
    cards: cardReply.array().parse(await rowsWith(service, cards.userId, id)),
    payments: await service.db
      .select({ tripId, kind, status, amount, createdAt })
      .from(ledger)
      .where(inArray(tripId, tripsRiddenBy(service, id)))
      .orderBy(ledger.number),
  };
}

export async function erase(tx, { id }) {
  await tryDebtsOnceMore(tx, id);
  await deleteRowsWith(tx, cardPages.userId, id);
  await deleteRowsWith(tx, cards.userId, id);
  await tx.db
    .update(refunds)
    .set({ reason: '' })
    .where(inArray(refunds.tripId, tripsRiddenBy(tx, id)));
}

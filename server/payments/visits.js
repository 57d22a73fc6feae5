import { and, eq, getTableColumns } from 'drizzle-orm';
import { found, Refusal } from '../base/refusal.js';
import { rowsWith } from '../db/rows.js';
import { askAboutCardPage } from './cards.js';
import { askGateway } from './gateway.js';
import { cardPages, ledger, payments } from './tables.js';

/**
 * Whether the bank has given its verdict on a page that the rider was sent to. The app asks this
 * rather than trust the way back: a bank's own app may take the rider off the page for good.
 */
export async function isVisitDone(service, userId, id) {
  const [page] = await rowsWith(service, cardPages.userId, userId);
  if (page?.id === id) return !(await askAboutCardPage(service, page))?.pending;

  const hold = found(
    await service.db
      .select(getTableColumns(ledger))
      .from(ledger)
      .innerJoin(payments, eq(payments.tripId, ledger.tripId))
      .where(and(eq(ledger.id, id), eq(ledger.kind, 'hold'), eq(payments.riderId, userId))),
  );
  if (hold.status !== 'pending') return true;
  const answer = await askGateway(service, hold).catch(() => {
    throw new Refusal('payment_unavailable');
  });
  return !answer.pending;
}

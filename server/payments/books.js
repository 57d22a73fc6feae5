// Pure readings of one trip's books: its `payment` row and its ledger `entries`, oldest first.

const sum = (entries) => entries.reduce((total, { amount }) => total + amount, 0);

const succeeded = (entries, kind) =>
  entries.filter((entry) => entry.kind === kind && entry.status === 'succeeded');

const childrenOf = (entries, parent) => entries.filter(({ parentId }) => parentId === parent.id);

/** A refused release still ends a hold for us: there is nothing left to try, and it will lapse. */
const endsHold = ({ kind, status }) => kind === 'release' || status !== 'failed';

/** Holds that can still be captured or released. */
export const openHolds = ({ entries }) =>
  succeeded(entries, 'hold').filter((hold) => !childrenOf(entries, hold).some(endsHold));

/** The open hold that stands behind the trip, if any. */
export const tripHold = (books) => openHolds(books).find(({ id }) => id === books.payment.holdId);

export function totalsOf({ payment, entries }) {
  const hasEnded = (hold) =>
    childrenOf(entries, hold).some((child) => child.status !== 'pending' && endsHold(child));
  const held = sum(succeeded(entries, 'hold').filter((hold) => !hasEnded(hold)));
  const charged = sum(succeeded(entries, 'capture'));
  const owed = Math.max(0, (payment.due ?? 0) - charged - held);
  return { held, charged, refunded: sum(succeeded(entries, 'refund')), owed };
}

/** Each capture with what is left of it. A refund that is still pending counts as given. */
export const refundableCaptures = ({ entries }) =>
  succeeded(entries, 'capture').map((capture) => ({
    id: capture.id,
    amount:
      capture.amount -
      sum(childrenOf(entries, capture).filter(({ status }) => status !== 'failed')),
  }));

export const refundable = (books) => sum(refundableCaptures(books));

function releaseTime({ payment }, hold, now) {
  if (hold.id !== payment.holdId) return hold.reservedUntil ?? now;
  return payment.due === null ? hold.lapsesAt : now;
}

/**
 * The next call that brings the books to what is due, as `{ entry }`; else `{ againAt }` when a hold
 * will need releasing later, or `{}`.
 */
export function planSettlement(books, now) {
  const { payment, entries } = books;
  const unpaid = (payment.due ?? 0) - totalsOf(books).charged;

  const hold = tripHold(books);
  if (unpaid > 0 && hold && childrenOf(entries, hold).length === 0) {
    return { entry: { kind: 'capture', parentId: hold.id, amount: Math.min(unpaid, hold.amount) } };
  }

  const [first] = openHolds(books)
    .map((open) => ({ ...open, at: releaseTime(books, open, now) }))
    .sort((a, b) => a.at - b.at);
  if (first?.at <= now)
    return { entry: { kind: 'release', parentId: first.id, amount: first.amount } };

  // A gateway cannot capture more than it holds, so the rest is a second hold, captured at once.
  if (unpaid > 0 && payment.mayCharge && payment.cardId)
    return { entry: { kind: 'hold', amount: unpaid } };
  return { againAt: first?.at };
}

// Pure readings of one trip's books: its `payment` row and its ledger `entries`, oldest first.

export const sumOf = (entries) => entries.reduce((total, { amount }) => total + amount, 0);

export const entriesOf = ({ entries }, kind, status) =>
  entries.filter((entry) => entry.kind === kind && entry.status === status);

const childrenOf = ({ entries }, parent) =>
  entries.filter(({ parentId }) => parentId === parent.id);

/** A refused release still ends a hold for us: there is nothing left to try, and it will lapse. */
const endsHold = ({ kind, status }) => kind === 'release' || status !== 'failed';

/** Holds that can still be captured or released. */
export const openHolds = (books) =>
  entriesOf(books, 'hold', 'succeeded').filter((hold) => !childrenOf(books, hold).some(endsHold));

/** The open hold that stands behind the trip, if any. */
export const tripHold = (books) => openHolds(books).find(({ id }) => id === books.payment.holdId);

/** Holds that still weigh on the card: not lapsed, and the bank has agreed to nothing that ends them. */
export const liveHolds = (books, now) =>
  entriesOf(books, 'hold', 'succeeded').filter(
    (hold) =>
      hold.lapsesAt > now && !childrenOf(books, hold).some(({ status }) => status === 'succeeded'),
  );

/** Live holds that the bank has refused to give back. */
export const unreleasedHolds = (books, now) =>
  liveHolds(books, now).filter((hold) =>
    entriesOf(books, 'release', 'failed').some(({ parentId }) => parentId === hold.id),
  );

/** Whether an entry is a step in taking what is due: a capture, or the hold made for one. */
export const isCharge = ({ payment }, entry) =>
  entry.kind === 'capture' || entry.id === payment.holdId;

/** `charging`, `releasing` and `refunding` are what the bank has not confirmed yet. */
export function totalsOf(books, now) {
  const { payment, entries } = books;
  const live = liveHolds(books, now);
  const releasing = live.filter((hold) =>
    childrenOf(books, hold).some(({ kind }) => kind === 'release'),
  );
  const cover = live.filter((hold) => hold.id === payment.holdId && !releasing.includes(hold));
  const charged = sumOf(entriesOf(books, 'capture', 'succeeded'));
  const pending = entries.filter(({ status }) => status === 'pending');
  return {
    held: sumOf(live),
    charged,
    refunded: sumOf(entriesOf(books, 'refund', 'succeeded')),
    owed: Math.max(0, (payment.due ?? 0) - charged - payment.writtenOff - sumOf(cover)),
    charging: sumOf(pending.filter((entry) => isCharge(books, entry))),
    releasing: sumOf(releasing),
    refunding: sumOf(entriesOf(books, 'refund', 'pending')),
  };
}

/** Each capture with what is left of it. A refund that is still pending counts as given. */
export const refundableCaptures = (books) =>
  entriesOf(books, 'capture', 'succeeded').map((capture) => ({
    id: capture.id,
    amount:
      capture.amount -
      sumOf(childrenOf(books, capture).filter(({ status }) => status !== 'failed')),
  }));

export const refundable = (books) => sumOf(refundableCaptures(books));

function releaseTime({ payment }, hold, now) {
  if (hold.id !== payment.holdId) return hold.reservedUntil ?? now;
  return payment.due === null ? hold.lapsesAt : now;
}

/**
 * The next call that brings the books to what is due, as `{ entry }`; else `{ againAt }` when a hold
 * will need releasing later, or `{}`.
 */
export function planSettlement(books, now) {
  const { payment } = books;
  const { charged, charging } = totalsOf(books, now);
  // A charge with no verdict may have gone through, so no other starts beside it.
  const unpaid = charging > 0 ? 0 : (payment.due ?? 0) - charged - payment.writtenOff;

  const hold = tripHold(books);
  if (unpaid > 0 && hold && childrenOf(books, hold).length === 0) {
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

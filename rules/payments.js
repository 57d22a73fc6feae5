/** The link that brings a phone back from the bank's page. */
export const APP_RETURN_URL = 'mountainride://bank-return';

/** A trip's money in one object. A trip cached by an older app has no `settlement`. */
export const moneyOf = ({ payment, settlement }) => ({
  ...{ held: 0, charged: 0, refunded: 0, owed: 0 },
  ...{ charging: 0, releasing: 0, refunding: 0, writtenOff: 0 },
  ...payment,
  ...settlement,
});

/** What the trip costs before refunds: one that never ran costs its cancellation fee alone. */
export const grossPriceOf = ({ status, cancelFee, finalFare, quotedFare }) =>
  status === 'cancelled' || status === 'no_driver' ? cancelFee : (finalFare ?? quotedFare);

/** What it costs the rider in the end. A refund counts once the bank has confirmed it. */
export function netPriceOf(trip) {
  const { refunded, writtenOff } = moneyOf(trip);
  return Math.max(0, grossPriceOf(trip) - refunded - writtenOff);
}

/** A refund that the bank has not answered cannot be given a second time. */
export function refundableOn(trip) {
  const { charged, refunded, refunding } = moneyOf(trip);
  return charged - refunded - refunding;
}

/** The latest refund that the bank refused, if it has not been ordered again and still can be. */
export const refundToRetry = (trip) =>
  trip.refunds.findLast(
    ({ status, amount }, i) =>
      status === 'failed' &&
      amount <= refundableOn(trip) &&
      !trip.refunds.slice(i + 1).some((later) => later.amount === amount),
  );

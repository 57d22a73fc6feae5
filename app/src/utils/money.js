import { moneyOf } from '#rules/payments.js';
import { i18n } from '../i18n';
import { formatMoney } from './format';

/** With its cents, as in a column of a receipt. */
export const formatExactMoney = (cents) => formatMoney(cents, { exact: true });

/** For a trip that ended for free: says that its hold is released only once the bank has said so. */
export function holdOutcome(trip) {
  const { held } = moneyOf(trip);
  return held > 0
    ? i18n.t('hold.releasing', { amount: formatMoney(held) })
    : i18n.t('hold.released');
}

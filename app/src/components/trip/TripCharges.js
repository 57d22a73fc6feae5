import { useTranslation } from 'react-i18next';
import { VAT_PERCENT } from '#rules/fares.js';
import { moneyOf } from '#rules/payments.js';
import { useUser } from '../../store/session';
import { formatCalendarDate, formatKm, formatMoney, formatNumber } from '../../utils/format';
import { formatExactMoney as exact, holdOutcome } from '../../utils/money';
import { Divider, Notice, Stack, Text, ValueRow } from '../common';
import { UnpaidNotice } from '../payment/DebtNotices';
import { Invoices } from '../payment/Invoices';
import { FareLines } from './FareLines';
import { LongerStays } from './LongerStays';

function Price({ trip }) {
  const { t } = useTranslation();
  if (trip.cancelFee > 0)
    return <ValueRow strong label={t('receipt.cancellationFee')} value={exact(trip.cancelFee)} />;
  if (trip.status === 'cancelled' || trip.status === 'no_driver') {
    return <Text color="textMuted">{holdOutcome(trip)}</Text>;
  }
  return (
    <>
      {trip.driven && (
        <Notice title={t('receipt.recalculated')}>
          {t('receipt.recalculatedWhy', {
            driven: formatKm(trip.driven.distanceKm),
            quoted: formatKm(trip.distanceKm),
            quote: formatMoney(trip.quotedFare),
          })}
        </Notice>
      )}
      <LongerStays trip={trip} />
      <FareLines {...trip.fare} route={{ ...trip, ...trip.driven }} />
    </>
  );
}

/** Only a refund that the bank has made counts against the total. Operators also get its reason. */
function Refund({ refund: { amount, status = 'succeeded', reason, createdAt } }) {
  const { t } = useTranslation();
  const isOperator = useUser().role === 'operator';
  const date = formatCalendarDate(createdAt);
  return (
    <Stack gap="xs">
      {status === 'succeeded' ? (
        <ValueRow
          label={t('receipt.refund', { date })}
          value={exact(-amount)}
          color="successText"
        />
      ) : (
        <Notice
          tone={status === 'failed' ? 'warning' : 'neutral'}
          title={t(`receipt.refundState.${status}`, { amount: exact(amount) })}
        >
          {t(`receipt.refundWhy.${status}`, { date })}
        </Notice>
      )}
      {isOperator && reason ? (
        <Text variant="small" color="textMuted">
          {reason}
        </Text>
      ) : null}
    </Stack>
  );
}

/** How a trip's price is made up, what became of the money, and its papers. */
export function TripCharges({ trip }) {
  const { t } = useTranslation();
  const { held, charged, refunded, owed, writtenOff } = moneyOf(trip);
  const card = trip.card ? ` ····\u00A0${trip.card.last4}` : '';
  const percent = formatNumber(trip.vatPercent ?? VAT_PERCENT);
  return (
    <>
      <Price trip={trip} />
      {held + charged + owed + writtenOff > 0 && (
        <Stack gap="sm">
          <Divider />
          {held > 0 && <ValueRow label={t('receipt.held') + card} value={exact(held)} />}
          {charged > 0 && <ValueRow label={t('receipt.charged') + card} value={exact(charged)} />}
          {writtenOff > 0 && <ValueRow label={t('receipt.writtenOff')} value={exact(writtenOff)} />}
          {trip.refunds.map((refund) => (
            <Refund key={refund.id + refund.status} refund={refund} />
          ))}
          {refunded > 0 && (
            <ValueRow strong label={t('receipt.net')} value={exact(charged - refunded)} />
          )}
          {charged > 0 && (
            <ValueRow label={t('receipt.vat', { percent })} value={exact(trip.vat)} />
          )}
          <UnpaidNotice trip={trip} />
        </Stack>
      )}
      <Invoices trip={trip} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { VAT_PERCENT } from '#rules/fares.js';
import { formatCalendarDate, formatKm, formatMoney } from '../../utils/format';
import { Divider, Notice, Stack, Text, ValueRow } from '../common';
import { FareLines } from './FareLines';

const exact = (cents) => formatMoney(cents, { exact: true });

function Price({ trip }) {
  const { t } = useTranslation();
  if (trip.cancelFee > 0) {
    return (
      <Stack gap="xs">
        <ValueRow strong label={t('receipt.cancellationFee')} value={exact(trip.cancelFee)} />
        <Text variant="small" color="textMuted">
          {t(`cancellation.because.${trip.cancelFeeReason}`)}
        </Text>
      </Stack>
    );
  }
  if (trip.status === 'cancelled' || trip.status === 'no_driver') {
    return <Text color="textMuted">{t('receipt.nothingToPay')}</Text>;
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
      <FareLines {...trip.fare} route={{ ...trip, ...trip.driven }} />
    </>
  );
}

/** How a trip's price is made up, and what became of the money. */
export function TripCharges({ trip }) {
  const { t } = useTranslation();
  const { held, charged, owed } = trip.payment;
  const card = trip.card ? ` ····\u00A0${trip.card.last4}` : '';
  return (
    <>
      <Price trip={trip} />
      {held + charged + owed > 0 && (
        <Stack gap="sm">
          <Divider />
          {held > 0 && <ValueRow label={t('receipt.held') + card} value={exact(held)} />}
          {charged > 0 && <ValueRow label={t('receipt.charged') + card} value={exact(charged)} />}
          {trip.refunds.map(({ id, amount, reason, createdAt }) => (
            <Stack key={id} gap="none">
              <ValueRow
                label={t('receipt.refund', { date: formatCalendarDate(createdAt) })}
                value={exact(-amount)}
                color="successText"
              />
              <Text variant="small" color="textMuted">
                {reason}
              </Text>
            </Stack>
          ))}
          {charged > 0 && (
            <ValueRow label={t('receipt.vat', { percent: VAT_PERCENT })} value={exact(trip.vat)} />
          )}
          {owed > 0 && (
            <Notice tone="warning" title={t('receipt.owed', { amount: exact(owed) })}>
              {t('receipt.owedWhy')}
            </Notice>
          )}
        </Stack>
      )}
    </>
  );
}

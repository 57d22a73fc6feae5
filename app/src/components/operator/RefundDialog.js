import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { moneyOf, refundableOn, refundToRetry } from '#rules/payments.js';
import { refund as refundSchema } from '#rules/schemas/trip.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useRefund } from '../../hooks/payment/useRefund';
import { showBanner } from '../../store/banner';
import { formatExactMoney } from '../../utils/money';
import { parseAmount } from '../../utils/typedAmount';
import { ConfirmDialog, Field, Notice } from '../common';

const schema = refundSchema.extend({
  amount: z.string().transform(parseAmount).pipe(refundSchema.shape.amount),
});

/** A refund that has failed is proposed again as it was; otherwise, all that is left. */
function proposal(trip, reason, language) {
  const proposed = refundToRetry(trip) ?? { amount: refundableOn(trip), reason };
  const digits = { minimumFractionDigits: 2, useGrouping: false };
  return {
    amount: (proposed.amount / 100).toLocaleString(language, digits),
    reason: proposed.reason,
  };
}

export function RefundDialog({ trip, reason = '', onClose }) {
  const { t, i18n } = useTranslation();
  const { refunding } = moneyOf(trip);
  const form = useZodForm(schema, proposal(trip, reason, i18n.language));
  const amount = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  const refund = useRefund(trip.id);
  const waitingTitle = (cents) => t('refund.waiting', { amount: formatExactMoney(cents) });

  function onSuccess(made) {
    if (made.status === 'pending')
      showBanner({
        title: waitingTitle(made.amount),
        body: t('refund.waitingBody'),
        tone: 'warning',
      });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={t('refund.title')}
      confirmLabel={
        amount ? t('refund.confirm', { amount: formatExactMoney(amount) }) : t('refund.title')
      }
      loading={refund.isPending}
      error={refund.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit((values) => refund.mutate(values, { onSuccess }))}
      onClose={onClose}
    >
      {refunding > 0 && (
        <Notice tone="warning" title={waitingTitle(refunding)}>
          {t('refund.waitingBody')}
        </Notice>
      )}
      <Field
        control={form.control}
        name="amount"
        label={t('refund.amount')}
        hint={t('refund.amountHint', { left: formatExactMoney(refundableOn(trip)) })}
        inputMode="decimal"
        {...(amount === null && { error: t('refund.amountFormat') })}
      />
      <Field
        control={form.control}
        name="reason"
        label={t('refund.reason')}
        hint={t('refund.reasonHint')}
      />
    </ConfirmDialog>
  );
}

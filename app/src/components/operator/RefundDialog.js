import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { refund as refundSchema } from '#rules/schemas/trip.js';
import { useRefund } from '../../hooks/payment/useRefund';
import { useZodForm } from '../../hooks/common/useZodForm';
import { formatMoney } from '../../utils/format';
import { parseAmount } from '../../utils/typedAmount';
import { ConfirmDialog, Field } from '../common';

const schema = refundSchema.extend({
  amount: z.string().transform(parseAmount).pipe(refundSchema.shape.amount),
});

export const refundableOn = ({ payment }) => payment.charged - payment.refunded;

export function RefundDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const left = formatMoney(refundableOn(trip), { exact: true });
  const form = useZodForm(schema, { amount: (refundableOn(trip) / 100).toFixed(2), reason: '' });
  const amount = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  const refund = useRefund(trip.id);
  return (
    <ConfirmDialog
      visible
      title={t('operate.refund')}
      confirmLabel={
        amount
          ? t('operate.refundConfirm', { amount: formatMoney(amount, { exact: true }) })
          : t('operate.refund')
      }
      loading={refund.isPending}
      error={refund.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit((values) => refund.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="amount"
        label={t('operate.amount')}
        hint={t('operate.amountHint', { left })}
        inputMode="decimal"
        {...(amount === null && { error: t('operate.amountFormat') })}
      />
      <Field
        control={form.control}
        name="reason"
        label={t('operate.reason')}
        hint={t('operate.reasonHint')}
      />
    </ConfirmDialog>
  );
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { note } from '#rules/schemas/trip.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useCancelAsOperator, useCompleteTrip } from '../../hooks/operator/useOperations';
import { ConfirmDialog, Field } from '../common';

const cancelForm = z.object({ reason: note });

export function CancelDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(cancelForm, { reason: '' });
  const cancel = useCancelAsOperator(trip.id);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('cancellation.title')}
      body={t('operate.cancelBody')}
      confirmLabel={t('trips.cancel')}
      cancelLabel={t('controls.back')}
      loading={cancel.isPending}
      error={cancel.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit(({ reason }) =>
        cancel.mutate({ reason: reason || undefined }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="reason"
        label={t('operate.reason')}
        placeholder={t('controls.optional')}
        hint={t('operate.reasonHint')}
      />
    </ConfirmDialog>
  );
}

export function CompleteDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const complete = useCompleteTrip(trip.id);
  return (
    <ConfirmDialog
      visible
      title={t('operate.completeTitle')}
      body={t('operate.completeBody')}
      confirmLabel={t('operate.complete')}
      loading={complete.isPending}
      error={complete.error}
      onConfirm={() => complete.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

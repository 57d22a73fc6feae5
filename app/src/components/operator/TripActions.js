import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { note } from '#rules/schemas/trip.js';
import { canMove } from '#rules/tripStates.js';
import { useCancelAsOperator, useCompleteTrip } from '../../hooks/operator/useOperations';
import { useZodForm } from '../../hooks/common/useZodForm';
import { BottomBar, Button, ConfirmDialog, Field, Row } from '../common';
import { AssignDialog } from './AssignDialog';
import { refundableOn, RefundDialog } from './RefundDialog';

const cancelForm = z.object({ reason: note });

function CancelDialog({ trip, onClose }) {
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

function CompleteDialog({ trip, onClose }) {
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

/** All that an operator may do to the trip as it stands. */
export function TripActions({ trip }) {
  const { t } = useTranslation();
  const [{ Dialog }, setOpen] = useState({});
  const { status } = trip;
  const actions = [
    (status === 'scheduled' || canMove(status, 'accepted')) && {
      label: trip.driverId ? t('operate.reassign') : t('operate.assign'),
      Dialog: AssignDialog,
    },
    canMove(status, 'completed') && {
      label: t('operate.complete'),
      variant: 'outline',
      Dialog: CompleteDialog,
    },
    refundableOn(trip) > 0 && {
      label: t('operate.refund'),
      variant: 'outline',
      Dialog: RefundDialog,
    },
    canMove(status, 'cancelled') && {
      label: t('trips.cancel'),
      variant: 'dangerOutline',
      Dialog: CancelDialog,
    },
  ].filter(Boolean);

  return (
    <>
      {actions.length > 0 && (
        <BottomBar>
          <Row wrap gap="sm">
            {actions.map((action) => (
              <Button
                key={action.label}
                small
                label={action.label}
                variant={action.variant}
                onPress={() => setOpen(action)}
                style={{ flexGrow: 1 }}
              />
            ))}
          </Row>
        </BottomBar>
      )}
      {Dialog && <Dialog trip={trip} onClose={() => setOpen({})} />}
    </>
  );
}

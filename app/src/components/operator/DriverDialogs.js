import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { vehicle } from '#rules/schemas/account.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useDriverChange, useSuspension } from '../../hooks/operator/useFleet';
import { personName } from '../../utils/desk';
import { PaperFields, someTypedPapers, typePapers } from '../account/PaperFields';
import { VehicleFields } from '../account/VehicleFields';
import { ConfirmDialog, Notice } from '../common';

const carForm = z.object({ vehicle });
const papersForm = z.object({ papers: someTypedPapers });

function ChangeDialog({ driver, form, onClose, ...dialog }) {
  const { t } = useTranslation();
  const change = useDriverChange(driver.id);
  return (
    <ConfirmDialog
      visible
      confirmLabel={t('controls.save')}
      loading={change.isPending}
      error={change.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit((values) =>
        change.mutate(values, { onSuccess: onClose, onError: form.showRefusal }),
      )}
      onClose={onClose}
      {...dialog}
    />
  );
}

export function CarDialog(props) {
  const { t } = useTranslation();
  const form = useZodForm(carForm, { vehicle: props.driver.vehicle });
  return (
    <ChangeDialog
      {...props}
      form={form}
      title={t('drivers.changeCar')}
      body={t('drivers.changeCarBody')}
    >
      <VehicleFields form={form} />
    </ChangeDialog>
  );
}

export function PapersDialog(props) {
  const { t } = useTranslation();
  const form = useZodForm(papersForm, { papers: typePapers(props.driver.papers) });
  return (
    <ChangeDialog {...props} form={form} title={t('papers.record')} body={t('papers.recordBody')}>
      <PaperFields control={form.control} />
    </ChangeDialog>
  );
}

export function SuspensionDialog({ driver, onClose }) {
  const { t } = useTranslation();
  const suspension = useSuspension(driver.id);
  const [suspending] = useState(driver.driverStatus === 'approved');
  const action = suspending ? 'suspend' : 'reinstate';
  return (
    <ConfirmDialog
      visible
      danger={suspending}
      title={t(`drivers.${action}.title`, { name: personName(driver) })}
      body={t(`drivers.${action}.body`)}
      confirmLabel={t(`drivers.${action}.confirm`)}
      loading={suspension.isPending}
      error={suspension.error}
      onConfirm={() => suspension.mutate(suspending, { onSuccess: onClose })}
      onClose={onClose}
    >
      {suspending && driver.comingTrips > 0 && (
        <Notice tone="warning">{t('drivers.tripsGoBack', { count: driver.comingTrips })}</Notice>
      )}
    </ConfirmDialog>
  );
}

import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { billingDetails } from '#rules/schemas/billing.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useBilling, useRemoveBilling, useSaveBilling } from '../../hooks/payment/useBilling';
import { Button, ConfirmDialog, Field, ListRow } from '../common';

const FIELDS = {
  company: { autoComplete: 'organization' },
  address: { autoComplete: 'street-address', multiline: true },
  vatNumber: { autoCapitalize: 'characters', autoCorrect: false },
  siren: { inputMode: 'numeric' },
};

function BillingDialog({ billing, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(
    billingDetails,
    Object.fromEntries(Object.keys(FIELDS).map((name) => [name, billing?.[name] ?? ''])),
  );
  const [save, remove] = [useSaveBilling(), useRemoveBilling()];
  return (
    <ConfirmDialog
      visible
      title={t('billing.title')}
      body={t('billing.body')}
      confirmLabel={t('controls.save')}
      loading={save.isPending}
      error={save.error ?? remove.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit((details) => save.mutate(details, { onSuccess: onClose }))}
      onClose={onClose}
    >
      {Object.entries(FIELDS).map(([name, input]) => (
        <Field
          key={name}
          control={form.control}
          name={name}
          label={t(`billing.${name}`)}
          {...input}
        />
      ))}
      {billing && (
        <Button
          small
          variant="outline"
          label={t('billing.remove')}
          loading={remove.isPending}
          onPress={() => remove.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </ConfirmDialog>
  );
}

/** Whom the rider's invoices are made out to, and the way to change it. */
export function BillingRow() {
  const { t } = useTranslation();
  const { data } = useBilling();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        chevron
        icon={Briefcase}
        title={t('billing.title')}
        subtitle={data?.billing?.company}
        disabled={!data}
        onPress={() => setEditing(true)}
      />
      {editing && <BillingDialog billing={data.billing} onClose={() => setEditing(false)} />}
    </>
  );
}

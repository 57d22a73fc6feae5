import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { alertTitle } from '#rules/alerts.js';
import { alertClosing } from '#rules/schemas/desk.js';
import { useZodForm } from '../../hooks/common/useZodForm';
import { useCloseAlert } from '../../hooks/operator/useAlerts';
import { ConfirmDialog, Field } from '../common';
import { dial, writeRoute } from '../operator/Contact';
import { TRIP_DIALOGS, TripDialog } from '../operator/tripDialogs';
import { lookOf } from './kinds';

function CloseDialog({ alert, onClose }) {
  const { t, i18n } = useTranslation();
  const form = useZodForm(alertClosing, { note: '' });
  const closing = useCloseAlert(alert.id);
  const send = form.handleSubmit((values) => closing.mutate(values, { onSuccess: onClose }));
  return (
    <ConfirmDialog
      visible
      title={alertTitle(alert.kind, i18n.language)}
      body={t('alerts.closeBody')}
      confirmLabel={t('alerts.closeConfirm')}
      loading={closing.isPending}
      error={closing.error}
      unsaved={form.formState.isDirty}
      onConfirm={send}
      onClose={onClose}
    >
      <Field
        autoFocus
        control={form.control}
        name="note"
        label={t('alerts.note')}
        onSubmitEditing={() => closing.isPending || send()}
      />
    </ConfirmDialog>
  );
}

/**
 * `actionsOf(alert)` gives its card's `remedies`, the best first, and its `onClose`. The
 * `dialog` that they open stands outside the list, so that it outlives an alert that closes itself.
 */
export function useRemedies() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [dialog, setDialog] = useState(null);
  const onClose = () => setDialog(null);

  function actionOf(name, alert) {
    const { trip, driver, rider, threadId } = alert;
    if (TRIP_DIALOGS[name])
      return (
        trip &&
        (() =>
          setDialog(<TripDialog name={name} tripId={trip.id} alert={alert} onClose={onClose} />))
      );
    const others = {
      callDriver: driver?.phone && (() => dial(driver)),
      callRider: rider?.phone && (() => dial(rider)),
      writeToRider: rider?.email && (() => navigate(...writeRoute(rider, trip?.id))),
      reply: () => navigate('Thread', { threadId }),
      seeDriver: driver?.email && (() => navigate('DriverFile', { driverId: driver.id })),
    };
    return others[name];
  }

  const actionsOf = (alert) => ({
    remedies: lookOf(alert.kind)
      .remedies.map((name) => ({
        label: t(`operate.${name === 'assign' && alert.driver ? 'reassign' : name}`),
        onPress: actionOf(name, alert),
      }))
      .filter(({ onPress }) => onPress),
    onClose: () => setDialog(<CloseDialog alert={alert} onClose={onClose} />),
  });
  return { actionsOf, dialog };
}

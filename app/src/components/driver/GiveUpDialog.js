import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '#rules/limits.js';
import { useCancellation } from '../../hooks/trip/useTrips';
import { Chip, ChipRow, ConfirmDialog, Input } from '../common';

const REASONS = ['absent', 'road', 'vehicle', 'load', 'other'];

/** A driver's cancellation. It is not queued: the rider must hear of it at once, to book again. */
export function GiveUpDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const [typed, setTyped] = useState('');
  const cancel = useCancellation(trip.id);
  const reason = choice === 'other' ? typed.trim() : choice && t(`driverTrip.cancel.${choice}`);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('cancellation.title')}
      body={t('driverTrip.cancel.body')}
      confirmLabel={t('live.cancel')}
      cancelLabel={t('driverTrip.cancel.keep')}
      disabled={!reason}
      loading={cancel.isPending}
      error={cancel.error}
      unsaved={choice === 'other' && Boolean(reason)}
      onConfirm={() => cancel.mutate({ reason })}
      onClose={onClose}
    >
      <ChipRow wrap>
        {REASONS.map((name) => (
          <Chip
            key={name}
            label={t(`driverTrip.cancel.${name}`)}
            selected={choice === name}
            onPress={() => setChoice(name)}
          />
        ))}
      </ChipRow>
      {choice === 'other' && (
        <Input
          multiline
          autoFocus
          label={t('driverTrip.cancel.reason')}
          maxLength={MAX_NOTE_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </ConfirmDialog>
  );
}

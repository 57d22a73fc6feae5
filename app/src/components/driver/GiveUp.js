import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '#rules/limits.js';
import { GIVE_UP_REASONS, reasonText } from '#rules/reasons.js';
import { canMove } from '#rules/tripStates.js';
import { useCancellation } from '../../hooks/trip/useTrips';
import { Chip, ChipRow, ConfirmDialog, Input, Notice } from '../common';
import { Action } from '../live/TripActions';

/** A booking made ahead stands and goes to another driver, whereas a trip for now ends. */
const wordsFor = (trip) => (trip.scheduledFor ? 'driverTrip.giveUp' : 'driverTrip.cancel');

/** It is not queued: the rider, or the plan, must hear of it at once to find another car. */
function GiveUpDialog({ trip, onClose }) {
  const { t, i18n } = useTranslation();
  const [choice, setChoice] = useState(null);
  const [typed, setTyped] = useState('');
  const cancel = useCancellation(trip.id);
  const reason = choice === 'other' ? typed.trim() : choice;
  const words = wordsFor(trip);
  return (
    <ConfirmDialog
      visible
      danger
      title={t(`${words}.title`)}
      body={t(`${words}.body`)}
      confirmLabel={t(`${words}.confirm`)}
      cancelLabel={t('driverTrip.cancel.keep')}
      disabled={!reason}
      loading={cancel.isPending}
      error={cancel.error}
      unsaved={choice === 'other' && Boolean(reason)}
      onConfirm={() => cancel.mutate({ reason }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {trip.status === 'arrived' && <Notice>{t('driverTrip.cancel.absent')}</Notice>}
      <ChipRow wrap>
        {[...GIVE_UP_REASONS, 'other'].map((name) => (
          <Chip
            key={name}
            label={
              name === 'other' ? t('driverTrip.cancel.other') : reasonText(name, i18n.language)
            }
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

export function GiveUp({ trip }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (!canMove(trip.status, 'cancelled')) return null;
  return (
    <>
      <Action
        icon={X}
        tone="danger"
        caption={t(`${wordsFor(trip)}.short`)}
        label={t(`${wordsFor(trip)}.confirm`)}
        onPress={() => setAsking(true)}
      />
      {asking && <GiveUpDialog trip={trip} onClose={() => setAsking(false)} />}
    </>
  );
}

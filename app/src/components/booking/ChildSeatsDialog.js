import { useTranslation } from 'react-i18next';
import { CHILD_SEATS, countChildSeats } from '#rules/party.js';
import { updateDraft } from '../../store/bookingDraft';
import { Button, Dialog, Stack, Stepper, Text } from '../common';

export function ChildSeatsDialog({ booking: { childSeats, passengers }, maxPassengers, onClose }) {
  const { t } = useTranslation();
  // One place is always an adult's.
  const room = maxPassengers - 1 - countChildSeats(childSeats);

  function choose(size, count) {
    const seats = { ...childSeats, [size]: count || undefined };
    updateDraft({
      childSeats: seats,
      passengers: Math.max(passengers, countChildSeats(seats) + 1),
    });
  }

  return (
    <Dialog
      visible
      title={t('childSeats.title')}
      onClose={onClose}
      footer={<Button label={t('controls.done')} onPress={onClose} />}
    >
      <Text color="textMuted">{t('childSeats.law')}</Text>
      <Stack gap="none">
        {CHILD_SEATS.map((size) => (
          <Stepper
            key={size}
            label={t(`childSeats.size.${size}`)}
            hint={t(`childSeats.fits.${size}`)}
            value={childSeats[size] ?? 0}
            min={0}
            max={(childSeats[size] ?? 0) + room}
            onChange={(count) => choose(size, count)}
          />
        ))}
      </Stack>
      <Text variant="small" color="textMuted" aria-live="polite">
        {t('childSeats.party', { count: passengers })}
      </Text>
    </Dialog>
  );
}

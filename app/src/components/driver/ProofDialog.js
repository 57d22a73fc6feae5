import { useTranslation } from 'react-i18next';
import { useService } from '../../hooks/account/useAccount';
import { formatCalendarDate, formatClock } from '../../utils/format';
import { spacedPhone } from '../../utils/phone';
import { Button, Dialog, Stack, Text } from '../common';
import { Section } from '../ui/Section';

const inFull = (instant) => `${formatCalendarDate(instant)}, ${formatClock(instant)}`;

/** What French law has a private-hire driver show at a check. All of it is saved on the phone. */
export function ProofDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const company = useService().data?.company;
  const sections = {
    company: {
      name: company?.name,
      contact: company?.contact,
      register: company?.registerNumber,
      siren: company?.siren,
    },
    rider: { name: trip.rider?.name, phone: spacedPhone(trip.rider?.phone) },
    ...(trip.passenger && {
      passenger: { name: trip.passenger.name, phone: spacedPhone(trip.passenger.phone) },
    }),
    booking: {
      bookedAt: inFull(trip.createdAt),
      pickupAt: inFull(trip.pickupAt),
      pickupPlace: trip.pickupAddress,
    },
  };
  return (
    <Dialog visible title={t('proof.title')} onClose={onClose}>
      <Text variant="small" color="textMuted">
        {t('proof.purpose')}
      </Text>
      {Object.entries(sections).map(([section, facts]) => (
        <Section key={section} title={t(`proof.${section}`)}>
          {Object.entries(facts).map(([fact, value]) => (
            <Stack key={fact} gap="none">
              <Text variant="small" color="textMuted">
                {t(`proof.${fact}`)}
              </Text>
              <Text variant="strong">{value || t('proof.missing')}</Text>
            </Stack>
          ))}
        </Section>
      ))}
      <Button variant="outline" label={t('controls.done')} onPress={onClose} />
    </Dialog>
  );
}

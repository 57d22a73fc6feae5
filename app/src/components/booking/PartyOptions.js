import Luggage from 'lucide-react-native/icons/luggage';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { reasonForVan } from '#rules/booking.js';
import { MAX_LUGGAGE, MAX_PASSENGERS, PURPOSES } from '#rules/limits.js';
import { updateDraft } from '../../store/bookingDraft';
import { Chip, ChipRow, Notice, Stack, Stepper, SwitchRow, Text } from '../common';

function VanAdvice({ booking }) {
  const { t } = useTranslation();
  const reason = reasonForVan(booking);
  if (!reason || booking.vehicleClass === 'van') return null;
  const action = {
    label: t('options.van.choose'),
    onPress: () => updateDraft({ vehicleClass: 'van' }),
  };
  return <Notice action={action}>{t(`options.van.${reason}`)}</Notice>;
}

export function PartyOptions({ booking }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Stepper
        icon={Users}
        label={t('options.passengers')}
        value={booking.passengers}
        min={1}
        max={MAX_PASSENGERS.van}
        onChange={(passengers) => updateDraft({ passengers })}
      />
      {reasonForVan(booking) === 'passengers' && <Notice>{t('options.van.passengers')}</Notice>}
      <Stepper
        icon={Luggage}
        label={t('options.luggage')}
        value={booking.luggage}
        min={0}
        max={MAX_LUGGAGE}
        onChange={(luggage) => updateDraft({ luggage })}
      />
      <SwitchRow
        icon={Snowflake}
        label={t('options.skis')}
        value={booking.skis}
        onChange={(skis) => updateDraft({ skis })}
      />
      <VanAdvice booking={booking} />
    </Stack>
  );
}

export function PurposeChoice({ value }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('options.purpose')}>
      <Text variant="label" color="textMuted">
        {t('options.purpose')}
      </Text>
      <ChipRow wrap>
        {PURPOSES.map((purpose) => (
          <Chip
            key={purpose}
            label={t(`purpose.${purpose}`)}
            selected={purpose === value}
            onPress={() => updateDraft({ purpose })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

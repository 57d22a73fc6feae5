import Luggage from 'lucide-react-native/icons/luggage';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { reasonForVan } from '#rules/booking.js';
import { MAX_PASSENGERS, PURPOSES } from '#rules/limits.js';
import { countChildSeats, MAX_PARTY, needsTwoCars, splitParty } from '#rules/party.js';
import { updateDraft } from '../../store/bookingDraft';
import { mostLuggage } from '../../utils/draft';
import { Chip, ChipRow, Notice, Stack, Stepper, SwitchRow, Text } from '../common';
import { PartyExtras } from './PartyExtras';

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

function SeatsAdvice({ booking }) {
  const { t } = useTranslation();
  if (reasonForVan(booking) !== 'passengers') return null;
  if (!needsTwoCars(booking)) return <Notice>{t('options.van.passengers')}</Notice>;
  const [first, second] = splitParty(booking).map(({ passengers }) => passengers);
  return <Notice title={t('twoCars.title')}>{t('twoCars.split', { first, second })}</Notice>;
}

export function PartyOptions({ booking }) {
  const { t } = useTranslation();
  const maxPassengers = booking.changing ? MAX_PASSENGERS.van : MAX_PARTY.passengers;
  return (
    <Stack gap="none">
      <Stepper
        icon={Users}
        label={t('options.passengers')}
        value={booking.passengers}
        min={countChildSeats(booking.childSeats) + 1}
        max={maxPassengers}
        onChange={(passengers) => updateDraft({ passengers })}
      />
      <SeatsAdvice booking={booking} />
      <Stepper
        icon={Luggage}
        label={t('options.luggage')}
        value={booking.luggage}
        min={0}
        max={mostLuggage(booking)}
        onChange={(luggage) => updateDraft({ luggage })}
      />
      <SwitchRow
        icon={Snowflake}
        label={t('options.skis')}
        value={booking.skis}
        onChange={(skis) => updateDraft({ skis })}
      />
      <Stack gap="sm">
        <VanAdvice booking={booking} />
        <PartyExtras booking={booking} maxPassengers={maxPassengers} />
      </Stack>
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

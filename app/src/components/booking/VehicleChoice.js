import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSENGERS, VEHICLE_CLASSES } from '#rules/limits.js';
import { updateDraft } from '../../store/bookingDraft';
import { Dialog, Stack, Text } from '../common';
import { FareLines } from '../trip/FareLines';
import { VehicleCard } from './VehicleCard';

export function VehicleChoice({ booking, quote, loading }) {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const chosen = booking.vehicleClass;
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={t('options.vehicle')}>
        {VEHICLE_CLASSES.map((vehicleClass) => (
          <VehicleCard
            key={vehicleClass}
            vehicleClass={vehicleClass}
            fare={quote?.fares[vehicleClass]}
            loading={loading}
            scheduled={booking.timing !== 'now'}
            selected={vehicleClass === chosen}
            tooSmall={vehicleClass !== 'van' && booking.passengers > MAX_PASSENGERS[vehicleClass]}
            onPress={() => updateDraft({ vehicleClass })}
            onBreakdown={() => setExplaining(true)}
          />
        ))}
      </Stack>
      {quote && (
        <Dialog
          visible={explaining}
          title={t('options.fareOf', { name: t(`vehicleClass.${chosen}`) })}
          onClose={() => setExplaining(false)}
        >
          <FareLines {...quote.fares[chosen]} route={{ ...quote, vehicleClass: chosen }} />
          <Text variant="small" color="textMuted">
            {t('options.fareTerms')}
            {quote.stayMin > 0 && ` ${t('stops.overrun')}`}
          </Text>
        </Dialog>
      )}
    </>
  );
}

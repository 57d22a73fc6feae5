import { useTranslation } from 'react-i18next';
import { TARIFFS } from '#rules/fares.js';
import { formatKm, formatMoney } from '../../utils/format';
import { Divider, Stack, ValueRow } from '../common';

const exact = (cents) => formatMoney(cents, { exact: true });

/** Given the `route` that was priced, the lines show their sums, so that a rider can redo them. */
export function FareLines({ lines, total, route }) {
  const { t } = useTranslation();
  const tariff = route?.tariff ?? TARIFFS[route?.vehicleClass];
  const perMinute = (minutes) => `${minutes}\u00A0min × ${exact(tariff.perMin)}`;
  const stayMin = lines.find(({ kind }) => kind === 'stay')?.minutes;
  const sums = tariff && {
    distance: `${formatKm(route.distanceKm)} × ${exact(tariff.perKm)}`,
    time: perMinute(route.durationMin),
    stay: `${t('fareLine.stay')}, ${perMinute(stayMin)}`,
  };
  return (
    <Stack gap="sm">
      {lines.map(({ kind, amount }) => (
        <ValueRow key={kind} label={sums?.[kind] ?? t(`fareLine.${kind}`)} value={exact(amount)} />
      ))}
      <Divider />
      <ValueRow strong label={t('fareLine.total')} value={exact(total)} />
    </Stack>
  );
}

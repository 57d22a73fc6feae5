import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../utils/format';
import { Badge, ErrorNotice, Notice, Stack } from '../common';
import { TripLine } from '../incidents/TripLine';

const MOST_LISTED = 20;

/** The booked trips that an order would hit, from the query that asks for them. */
export function RoadOrderPreview({ query }) {
  const { t } = useTranslation();
  const { data: trips, error, isLoading } = query;
  if (isLoading) return <Notice tone="neutral">{t('roads.preview.checking')}</Notice>;
  if (!trips) return <ErrorNotice error={error} onRetry={!error?.refused && query.refetch} />;
  if (trips.length === 0) return <Notice tone="success">{t('roads.preview.none')}</Notice>;
  const extraOf = ({ detour, durationMin }) =>
    formatMinutes(Math.max(0, detour.durationMin - durationMin));
  return (
    <Stack gap="sm">
      <Notice tone="warning" title={t('roads.preview.hit', { count: trips.length })}>
        {t('roads.preview.told')}
      </Notice>
      {trips.slice(0, MOST_LISTED).map((trip) => (
        <TripLine key={trip.id} trip={trip}>
          {trip.detour ? (
            <Badge tone="warning" label={`+${extraOf(trip)}`} />
          ) : (
            <Badge tone="danger" label={t('roads.preview.cutOff')} />
          )}
        </TripLine>
      ))}
      {trips.length > MOST_LISTED && (
        <Badge label={t('roads.preview.more', { number: trips.length - MOST_LISTED })} />
      )}
    </Stack>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { alertTitle } from '#rules/alerts.js';
import { useWide } from '../../hooks/common/useWide';
import { useBoard } from '../../hooks/operator/useOperations';
import { dotted, driverText, travellerName } from '../../utils/desk';
import { partyText } from '../../utils/tripDetails';
import { Badge, EmptyState, Row, Text } from '../common';
import { TripCard } from '../trip/TripCard';
import { PagedList } from '../ui/PagedList';
import { BoardFilters } from './BoardFilters';
import { TripTable } from './TripTable';

function BoardCard({ trip, onPress }) {
  const { language } = useTranslation().i18n;
  return (
    <TripCard
      trip={trip}
      caption={`${travellerName(trip)} · ${driverText(trip)}`}
      onPress={onPress}
    >
      <Text variant="small" color="textMuted">
        {dotted(trip.flightNumber, partyText(trip))}
      </Text>
      {trip.flags.length > 0 && (
        <Row wrap gap="xs">
          {trip.flags.map((kind) => (
            <Badge key={kind} tone="danger" icon={BellRing} label={alertTitle(kind, language)} />
          ))}
        </Row>
      )}
    </TripCard>
  );
}

/** The board's trips: a table on a desktop, and cards on a phone. */
export function TripList({ filters, today, tripId, onChange, onOpen }) {
  const { t } = useTranslation();
  const wide = useWide();
  const { group = filters.q || filters.date ? 'all' : 'live', status = group, ...others } = filters;
  const query = useBoard({ status, ...others });
  const list = {
    query,
    items: query.data?.trips,
    empty: (
      <EmptyState
        icon={Route}
        title={t('board.none')}
        body={filters.q ? t('board.searchHelp') : t('board.noneBody')}
      />
    ),
  };
  // A status belongs to its group, which must then stay when a day is chosen.
  const change = (changes) => onChange({ ...(changes.status && { group }), ...changes });
  return (
    <>
      <BoardFilters
        filters={{ ...filters, group }}
        counts={query.data?.counts}
        today={today}
        onChange={change}
      />
      {wide ? (
        <TripTable list={list} oneDay={Boolean(filters.date)} tripId={tripId} onOpen={onOpen} />
      ) : (
        <PagedList
          {...list}
          renderItem={(trip) => <BoardCard trip={trip} onPress={() => onOpen(trip.id)} />}
        />
      )}
    </>
  );
}

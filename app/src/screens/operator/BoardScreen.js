import Flag from 'lucide-react-native/icons/flag';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Badge, EmptyState, Notice, Row, Screen } from '../../components/common';
import { BoardFilters } from '../../components/operator/BoardFilters';
import { SplitView, useSelection } from '../../components/operator/SplitView';
import { TripCard } from '../../components/trip/TripCard';
import { PagedList } from '../../components/ui/PagedList';
import { UnreadNews } from '../../components/ui/UnreadNews';
import { useBoard } from '../../hooks/operator/useOperations';
import { TripFile } from './BoardTripScreen';

const TYPING_PAUSE_MS = 250;

function BoardCard({ trip, ...card }) {
  const { t } = useTranslation();
  const people = [trip.rider?.name || t('role.rider'), trip.driver?.name ?? t('board.noDriver')];
  return (
    <TripCard trip={trip} caption={people.join(' · ')} {...card}>
      {trip.flags.length > 0 && (
        <Row wrap gap="xs">
          {trip.flags.map((flag) => (
            <Badge key={flag} tone="danger" icon={Flag} label={t(`flag.${flag}.title`)} />
          ))}
        </Row>
      )}
    </TripCard>
  );
}

/** An ended trip that needs an operator would otherwise wait unseen behind the other tab. */
function EndedFlags({ onShow }) {
  const { t } = useTranslation();
  const flagged = useBoard({ status: 'ended', flagged: true }).data?.trips;
  if (!flagged?.length) return null;
  return (
    <Notice
      tone="warning"
      icon={Flag}
      title={t('board.endedFlagged', { count: flagged.length })}
      action={{ label: t('board.show'), onPress: onShow }}
    />
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ group: 'live', q: '' });
  const [tripId, select] = useSelection((id) => ['BoardTrip', { tripId: id }]);
  const { group, status = group, vehicleClass, flagged } = filters;
  const [q] = useDebounce(filters.q.trim(), TYPING_PAUSE_MS);
  const board = useBoard({ status, vehicleClass, flagged, q: q || undefined });

  return (
    <SplitView
      detail={
        tripId ? (
          <TripFile key={tripId} tripId={tripId} leading={null} />
        ) : (
          <EmptyState
            icon={MousePointerClick}
            tone="neutral"
            title={t('board.choose')}
            body={t('board.chooseBody')}
          />
        )
      }
    >
      <Screen quiet scroll={false} leading="menu" title={t('menu.Board')}>
        <PagedList
          query={board}
          items={board.data?.trips}
          header={
            <>
              <UnreadNews />
              <BoardFilters
                filters={filters}
                counts={board.data?.counts}
                onChange={(change) => setFilters({ ...filters, ...change })}
              />
              {group === 'live' && (
                <EndedFlags onShow={() => setFilters({ group: 'ended', flagged: true, q: '' })} />
              )}
            </>
          }
          renderItem={(trip) => (
            <BoardCard trip={trip} selected={trip.id === tripId} onPress={() => select(trip.id)} />
          )}
          empty={<EmptyState icon={Route} title={t('board.none')} body={t('board.noneBody')} />}
        />
      </Screen>
    </SplitView>
  );
}

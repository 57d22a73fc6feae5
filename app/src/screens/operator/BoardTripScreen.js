import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
  SkeletonCards,
  Stack,
  Text,
  ValueRow,
} from '../../components/common';
import { DriverLine } from '../../components/operator/DriverLine';
import { TripActions } from '../../components/operator/TripActions';
import { TripLog } from '../../components/operator/TripLog';
import { TripMap } from '../../components/operator/TripMap';
import { GivenRating } from '../../components/trip/RatingCard';
import { StatusBadge } from '../../components/trip/StatusBadge';
import { TripCharges } from '../../components/trip/TripCharges';
import { TripRouteCard } from '../../components/trip/TripRouteCard';
import { Section } from '../../components/ui/Section';
import { useAcknowledgeFlag, useTripFile } from '../../hooks/operator/useOperations';
import { formatDateTime } from '../../utils/format';
import { spacedPhone } from '../../utils/phone';
import { partyText } from '../../utils/tripDetails';

function Flags({ trip }) {
  const { t } = useTranslation();
  const acknowledge = useAcknowledgeFlag(trip.id);
  // The other flags go by themselves once their cause has.
  const clear = { label: t('tripFile.acknowledge'), onPress: acknowledge.mutate };
  return (
    <>
      {trip.flags.map((flag) => (
        <Notice
          key={flag}
          tone="danger"
          icon={Flag}
          title={t(`flag.${flag}.title`)}
          action={flag === 'tap_after_cancel' && clear}
        >
          {t(`flag.${flag}.body`)}
        </Notice>
      ))}
      <ErrorNotice error={acknowledge.error} />
    </>
  );
}

function Booking({ trip }) {
  const { t } = useTranslation();
  const rows = [
    [t('role.rider'), trip.rider?.name],
    [t('profile.phoneLabel'), spacedPhone(trip.rider?.phone)],
    [t('tripFile.party'), partyText(trip)],
    [t('tripFile.purpose'), t(`purpose.${trip.purpose}`)],
    [t('trip.flight'), trip.flightNumber],
    [t('trip.note'), trip.note],
    [t('tripFile.cancelReason'), trip.cancelReason],
  ];
  return (
    <Stack gap="sm">
      {rows.map(([label, value]) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
    </Stack>
  );
}

/** Everything about one trip, as a screen or beside the board. */
export function TripFile({ tripId, leading }) {
  const { t } = useTranslation();
  const query = useTripFile(tripId);
  const trip = query.data;
  return (
    <Screen
      quiet
      leading={leading}
      title={trip ? formatDateTime(trip.pickupAt) : t('tripFile.title')}
      right={trip && <StatusBadge status={trip.status} />}
      footer={trip && <TripActions trip={trip} />}
    >
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {() => (
          <>
            <Flags trip={trip} />
            <TripMap trip={trip} />
            <Section title={t('role.driver')}>
              {trip.driver ? (
                <DriverLine driver={trip.driver} />
              ) : (
                <Text color="textMuted">{t('board.noDriver')}</Text>
              )}
              {trip.leaveAt && (
                <ValueRow label={t('tripFile.leaveAt')} value={formatDateTime(trip.leaveAt)} />
              )}
            </Section>
            <TripRouteCard trip={trip}>
              <Divider />
              <Booking trip={trip} />
            </TripRouteCard>
            <Section title={t('receipt.payment')}>
              <TripCharges trip={trip} />
            </Section>
            {trip.rating && <GivenRating title={t('rating.label')} rating={trip.rating} />}
            <TripLog trip={trip} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export const BoardTripScreen = ({ route: { params } }) => (
  <TripFile key={params.tripId} tripId={params.tripId} />
);

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTripFile } from '../../hooks/operator/useOperations';
import { driverName, driverText } from '../../utils/desk';
import { formatDateTime } from '../../utils/format';
import { childSeatsText, partyText } from '../../utils/tripDetails';
import { AlertCard } from '../alerts/AlertCard';
import { useRemedies } from '../alerts/useRemedies';
import {
  Divider,
  ListRow,
  QueryState,
  Screen,
  SkeletonCards,
  Stack,
  Text,
  ValueRow,
} from '../common';
import { ClosureNotice } from '../incidents/ClosureNotice';
import { NoShowButton } from '../incidents/NoShowButton';
import { WaitingClock } from '../incidents/WaitingClock';
import { ChatButton } from '../live/ChatButton';
import { GivenRating } from '../trip/RatingCard';
import { TripCharges } from '../trip/TripCharges';
import { TripRouteCard } from '../trip/TripRouteCard';
import { Section } from '../ui/Section';
import { Contact } from './Contact';
import { vehicleFacts } from './DriverLine';
import { TripActions } from './TripActions';
import { TripLog } from './TripLog';
import { TripMap } from './TripMap';

const when = (instant) => instant && formatDateTime(instant);

function People({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driver, driverId } = trip;
  // A deleted account has no address, and cannot be written to.
  const rider = { ...trip.rider, email: trip.riderEmail, id: trip.riderEmail && trip.riderId };
  return (
    <Section title={t('tripFile.people')}>
      <Contact person={rider} role={t('role.rider')} tripId={trip.id} />
      {trip.passenger && <Contact person={trip.passenger} role={t('tripFile.passenger')} />}
      <Divider />
      {driver ? (
        <Stack gap="none">
          <Contact
            person={{ id: driverId, name: driverName(driver), phone: trip.driverPhone }}
            role={t('role.driver')}
            tripId={trip.id}
          />
          <ListRow
            chevron
            title={driver.vehicle.plate}
            subtitle={vehicleFacts(driver.vehicle)}
            onPress={() => navigation.navigate('DriverFile', { driverId })}
          />
        </Stack>
      ) : (
        <Text color="textMuted">{driverText(trip)}</Text>
      )}
    </Section>
  );
}

function Booking({ trip }) {
  const { t } = useTranslation();
  const rows = [
    [t('tripFile.party'), partyText(trip)],
    [t('tripFile.childSeats'), childSeatsText(trip.childSeats)],
    [t('trip.flight'), trip.flightNumber],
    [t('tripFile.landsAt'), when(trip.landsAt)],
    [t('tripFile.leaveAt'), when(trip.leaveAt)],
    [t('tripFile.expectedAt'), !trip.arrivedAt && !trip.endedAt && when(trip.expectedAt)],
    [t('tripFile.purpose'), t(`purpose.${trip.purpose}`)],
    [t('trip.note'), trip.note],
    [t('tripFile.cancelReason'), trip.cancelReason],
    [t('tripFile.reference'), trip.id.split('-')[0]],
  ];
  return (
    <Stack gap="sm">
      {rows.map(([label, value]) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
    </Stack>
  );
}

/** Everything about one trip, as a screen, or with `onClose` as a panel. */
export function TripFile({ tripId, onClose }) {
  const { t } = useTranslation();
  const query = useTripFile(tripId);
  const { actionsOf, dialog } = useRemedies();
  const trip = query.data;
  return (
    <Screen
      quiet
      leading={onClose ? 'close' : 'back'}
      onBack={onClose}
      title={trip ? formatDateTime(trip.pickupAt) : t('tripFile.title')}
      subtitle={trip && t(`status.${trip.status}`)}
      right={trip && <ChatButton trip={trip} />}
      footer={trip && <TripActions trip={trip} />}
    >
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {() => (
          <>
            {trip.alerts.map(
              (alert) =>
                !alert.closedAt && <AlertCard key={alert.id} alert={alert} {...actionsOf(alert)} />,
            )}
            <ClosureNotice trip={trip} />
            <WaitingClock trip={trip} />
            <NoShowButton trip={trip} />
            <TripRouteCard trip={trip}>
              <Divider />
              <Booking trip={trip} />
            </TripRouteCard>
            <People trip={trip} />
            <TripMap trip={trip} />
            <Section title={t('receipt.payment')}>
              <TripCharges trip={trip} />
            </Section>
            {trip.rating && <GivenRating title={t('rating.label')} rating={trip.rating} />}
            <TripLog trip={trip} />
          </>
        )}
      </QueryState>
      {dialog}
    </Screen>
  );
}

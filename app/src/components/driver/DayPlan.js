import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { hasEnded } from '#rules/tripStates.js';
import { sameDay } from '../../utils/driving';
import { formatClock } from '../../utils/format';
import { ListRow, QueryState, SkeletonCards, Stack, Text } from '../common';
import { TripCard } from '../trip/TripCard';
import { Section } from '../ui/Section';
import { ShowMore } from '../ui/ShowMore';
import { EarnedRow } from './EarnedRow';
import { LeaveBadge } from './LeaveBadge';

function Trips({ title, trips, children }) {
  const navigation = useNavigation();
  return (
    <Stack>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {trips.map((trip) => (
        <TripCard
          key={trip.id}
          trip={trip}
          selected={trip.status !== 'scheduled'}
          onPress={() => navigation.navigate('DriverTrip', { tripId: trip.id })}
        >
          <LeaveBadge trip={trip} />
        </TripCard>
      ))}
      {children}
    </Stack>
  );
}

/** Today's trips, to come and `done`, then those assigned for later days. */
export function DayPlan({ query, done, now }) {
  const { t } = useTranslation();
  const isLater = (trip) =>
    trip.status === 'scheduled' && new Date(trip.pickupAt) > now && !sameDay(trip.pickupAt, now);

  function draw(trips) {
    const today = trips.filter((trip) => !isLater(trip) && !hasEnded(trip.status));
    const later = trips.filter(isLater);
    return (
      <>
        <Trips title={t('driverHome.today')} trips={today}>
          {today.length + done.length === 0 && (
            <ListRow
              icon={CalendarCheck}
              tone="neutral"
              title={t('driverHome.none.title')}
              subtitle={t('driverHome.none.body')}
            />
          )}
          {done.length > 0 && (
            <Section title={t('driverHome.done')}>
              {done.map((trip) => (
                <EarnedRow key={trip.id} trip={trip} when={formatClock(trip.completedAt)} />
              ))}
            </Section>
          )}
        </Trips>
        {later.length > 0 && <Trips title={t('driverHome.later')} trips={later} />}
        <ShowMore query={query} />
      </>
    );
  }
  return (
    <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
      {draw}
    </QueryState>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { hasEnded, WITH_DRIVER } from '#rules/tripStates.js';
import { formatClock } from '../../utils/format';
import { dateOf } from '../../utils/shifts';
import { ListRow, QueryState, SkeletonCards, Stack, Text } from '../common';
import { TripCard } from '../trip/TripCard';
import { Section } from '../ui/Section';
import { DayCards } from './DayCard';
import { EarnedRow } from './EarnedRow';

export function DriverTripCard({ trip }) {
  const navigation = useNavigation();
  return (
    <TripCard
      trip={trip}
      selected={trip.status !== 'scheduled'}
      onPress={() => navigation.navigate('DriverTrip', { tripId: trip.id })}
    />
  );
}

function Period({ title, days, trips, children }) {
  return (
    <Stack>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <DayCards days={days} />
      {trips.map((trip) => (
        <DriverTripCard key={trip.id} trip={trip} />
      ))}
      {children}
    </Stack>
  );
}

/** Today's trips, to come and `done`, then the later `days`. */
export function DayPlan({ query, days, done, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function draw(assigned) {
    // The two are read apart, and the signal may have gone between them.
    const isInNoDay = ({ id, status }) =>
      !WITH_DRIVER.includes(status) &&
      !hasEnded(status) &&
      !days.some(({ legs }) => legs.some(({ tripId }) => tripId === id));
    const period = (holds) => ({
      days: days.filter(({ date }) => holds(date)),
      trips: assigned.filter((trip) => isInNoDay(trip) && holds(dateOf(trip.pickupAt))),
    });
    const today = period((date) => date <= dateOf(now));
    return (
      <>
        <Period title={t('driverHome.today')} {...today}>
          {today.days.length + today.trips.length + done.length === 0 && (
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
        </Period>
        <Period title={t('driverHome.later')} {...period((date) => date > dateOf(now))}>
          <ListRow
            chevron
            icon={CalendarClock}
            title={t('driverHome.shifts.title')}
            subtitle={t('driverHome.shifts.body')}
            onPress={() => navigation.navigate('Shifts')}
          />
        </Period>
      </>
    );
  }
  return (
    <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
      {draw}
    </QueryState>
  );
}

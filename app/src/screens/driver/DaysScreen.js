import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, SkeletonCards } from '../../components/common';
import { DayCards } from '../../components/driver/DayCard';
import { OldTimesNotice } from '../../components/driver/DepartureTimes';
import { useAgenda } from '../../hooks/driver/useAgenda';

export function DaysScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, days } = useAgenda();
  return (
    <Screen quiet leading="close" title={t('days.title')}>
      <QueryState query={query} skeleton={<SkeletonCards count={2} />}>
        {() =>
          days.length > 0 ? (
            <>
              <OldTimesNotice />
              <DayCards days={days} />
            </>
          ) : (
            <EmptyState
              icon={CalendarCheck}
              title={t('days.none.title')}
              body={t('days.none.body')}
              action={{
                label: t('driverHome.shifts.title'),
                onPress: () => navigation.navigate('Shifts'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

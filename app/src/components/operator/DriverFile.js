import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDays } from '../../hooks/driver/useDays';
import { useRota } from '../../hooks/driver/useShifts';
import { useDriverFile } from '../../hooks/operator/useFleet';
import { dotted, personName, routeText, shortPlace } from '../../utils/desk';
import { formatDateTime, formatNumber } from '../../utils/format';
import { dateText, hoursOf, hoursText } from '../../utils/shifts';
import {
  Badge,
  Button,
  Card,
  Divider,
  ListRow,
  QueryState,
  Row,
  Screen,
  SkeletonCards,
  Stack,
  Stat,
  Text,
  ValueRow,
} from '../common';
import { Section } from '../ui/Section';
import { Contact } from './Contact';
import { CarDialog, PapersDialog, SuspensionDialog } from './DriverDialogs';
import { vehicleFacts } from './DriverLine';
import { PaperRows } from './DriverPapers';

const FIRST_TRIPS = 5;
const NEXT_SHIFTS = 5;

function Record({ driver: { rating, ratingCount, punctuality } }) {
  const { t } = useTranslation();
  const { onTime, pickups, days } = punctuality;
  return (
    <Row spread wrap>
      <Stat
        label={t('drivers.rating')}
        value={
          rating
            ? t('drivers.stars', { rating: formatNumber(rating), count: ratingCount })
            : t('drivers.noneYet')
        }
      />
      <Stat
        label={t('drivers.punctuality', { days })}
        value={
          pickups
            ? t('drivers.onTime', {
                percent: Math.round((100 * onTime) / pickups),
                onTime,
                pickups,
              })
            : t('drivers.noneYet')
        }
      />
    </Row>
  );
}

function ComingTrips({ legs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [count, setCount] = useState(FIRST_TRIPS);
  if (legs.length === 0) return <Text color="textMuted">{t('trips.none.upcoming')}</Text>;
  return (
    <Stack gap="none">
      {legs.slice(0, count).map(({ tripId, trip, status }) => (
        <ListRow
          key={tripId}
          chevron
          title={routeText(trip)}
          subtitle={dotted(formatDateTime(trip.pickupAt), t(`timeline.leg.${status}`))}
          onPress={() => navigation.navigate('BoardTrip', { tripId })}
        />
      ))}
      {count < legs.length && (
        <Button
          small
          variant="ghost"
          label={t('controls.showMore')}
          onPress={() => setCount(4 * count)}
        />
      )}
    </Stack>
  );
}

function Shifts({ driver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = () =>
    navigation.navigate('Shifts', { driverId: driver.id, name: personName(driver) });
  return (
    <Section title={t('drivers.shifts')}>
      <QueryState query={useRota(driver.id)}>
        {({ shifts }) =>
          shifts.length === 0 ? (
            <Text color="textMuted">{t('drivers.noShifts')}</Text>
          ) : (
            shifts
              .slice(0, NEXT_SHIFTS)
              .map((shift) => (
                <ValueRow
                  key={shift.id}
                  label={dateText(shift.date)}
                  value={dotted(hoursText(hoursOf(shift)), shortPlace(shift.base.address))}
                />
              ))
          )
        }
      </QueryState>
      <Button small variant="outline" label={t('drivers.editShifts')} onPress={edit} />
    </Section>
  );
}

/** Everything about one driver, as a screen or beside the list. */
export function DriverFile({ driverId, leading }) {
  const { t } = useTranslation();
  const query = useDriverFile(driverId);
  const days = useDays(driverId);
  const [{ Dialog }, setOpen] = useState({});
  const driver = query.data;
  const status = driver?.driverStatus;
  const opens = (dialog) => ({
    small: true,
    variant: 'outline',
    onPress: () => setOpen({ Dialog: dialog }),
  });
  return (
    <Screen
      quiet
      leading={leading}
      title={driver ? personName(driver) : t('role.driver')}
      right={
        driver && (
          <Badge
            tone={status === 'approved' ? 'success' : 'warning'}
            label={t(`drivers.status.${status}`)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {() => (
          <>
            <Card>
              <Contact person={driver} />
              <Divider />
              <Record driver={driver} />
            </Card>
            <Section title={t('drivers.comingTrips')}>
              <QueryState query={days}>
                {(all) => <ComingTrips legs={all.days.flatMap(({ legs }) => legs)} />}
              </QueryState>
            </Section>
            <Shifts driver={driver} />
            <Section title={t('application.vehicle')}>
              <ListRow
                title={dotted(t(`vehicleClass.${driver.vehicle.class}`), driver.vehicle.plate)}
                subtitle={vehicleFacts(driver.vehicle)}
              />
              <Button label={t('drivers.changeCar')} {...opens(CarDialog)} />
            </Section>
            <Section title={t('papers.title')}>
              <ValueRow label={t('application.licence')} value={driver.licenceNumber} />
              <PaperRows papers={driver.papers} />
              <Button label={t('papers.record')} {...opens(PapersDialog)} />
            </Section>
            {status === 'approved' && (
              <Button
                label={t('drivers.suspend.confirm')}
                {...opens(SuspensionDialog)}
                variant="dangerOutline"
              />
            )}
            {status === 'suspended' && (
              <Button label={t('drivers.reinstate.confirm')} {...opens(SuspensionDialog)} />
            )}
            {Dialog && <Dialog driver={driver} onClose={() => setOpen({})} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

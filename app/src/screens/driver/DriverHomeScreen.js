import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '#rules/time.js';
import { MenuButton, Notice } from '../../components/common';
import { ApplicationStatus } from '../../components/driver/ApplicationStatus';
import { ToConfirm } from '../../components/driver/ConfirmDay';
import { DayPlan, DriverTripCard } from '../../components/driver/DayPlan';
import { AlarmNotice } from '../../components/driver/DepartureTimes';
import { DriverMap } from '../../components/driver/DriverMap';
import {
  BrowserNotice,
  ManualPositionNotice,
  SilenceNotice,
  UnsentNotice,
} from '../../components/driver/DutyNotices';
import { DutySwitch } from '../../components/driver/DutySwitch';
import { EarningsStrip } from '../../components/driver/EarningsStrip';
import { NextDeparture } from '../../components/driver/NextDeparture';
import { PapersNotice } from '../../components/driver/PapersNotice';
import { VehicleCard } from '../../components/driver/VehicleCard';
import { UnreadNews } from '../../components/ui/UnreadNews';
import { useAgenda } from '../../hooks/driver/useAgenda';
import { useAssignedTrips, useEarnings } from '../../hooks/driver/useDriving';
import { useNow } from '../../hooks/common/useNow';
import { useDuty } from '../../store/duty';
import { useUser } from '../../store/session';
import { earningsAt, isFarFromRegion } from '../../utils/driving';

/** The heading of today's trips, and the top of the first. */
const PLAN_PEEK = 110;

function Working({ user }) {
  const { t } = useTranslation();
  const online = useDuty((duty) => duty.online);
  const car = useDuty((duty) => duty.car);
  const now = useNow(MINUTE);
  const trips = useAssignedTrips();
  const { days, next } = useAgenda();
  const weeks = useEarnings().data;
  const earned = weeks && earningsAt(weeks, now);
  const far = Boolean(car) && isFarFromRegion(car);
  const waiting = trips.underWay ? 'busy' : 'on';
  return (
    <DriverMap
      map={{ car: car && !far ? { ...car, stale: !online } : null }}
      peek={PLAN_PEEK}
      leading={<MenuButton />}
      status={{ icon: online ? Radio : Moon, label: t(`duty.pill.${online ? waiting : 'off'}`) }}
      action={
        <DutySwitch driverStatus={user.driverStatus} onTrip={Boolean(trips.underWay)} next={next} />
      }
      summary={
        <>
          {trips.underWay && <DriverTripCard trip={trips.underWay} />}
          {next && <NextDeparture leg={next} />}
          <UnsentNotice />
          <SilenceNotice />
          <ToConfirm days={days} />
          <UnreadNews except={['reservation_proposed']} />
          {next && <AlarmNotice />}
          <PapersNotice papers={user.papers} now={now} />
          {far && online && <Notice tone="warning">{t('duty.far')}</Notice>}
          <EarningsStrip earned={earned} />
          <ManualPositionNotice />
        </>
      }
    >
      <DayPlan query={trips} days={days} done={earned?.tripsToday ?? []} now={now} />
      <VehicleCard vehicle={user.vehicle} />
      <BrowserNotice />
    </DriverMap>
  );
}

export function DriverHomeScreen() {
  const user = useUser();
  if (!user?.driverStatus) return null;
  return user.driverStatus === 'approved' ? (
    <Working user={user} />
  ) : (
    <ApplicationStatus user={user} />
  );
}

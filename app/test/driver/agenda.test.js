import { act, renderHook, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { useAlarmHindrance, useDepartureAlarms } from '../../src/hooks/driver/useAlarms';
import { queryClient } from '../../src/lib/queryClient';
import { noteServerTime } from '../../src/lib/serverClock';
import { rereadAfter } from '../../src/lib/staleness';
import { NO_DUTY, useDuty } from '../../src/store/duty';
import { useSession } from '../../src/store/session';
import { dayBeforePickup, daysAsDriven, departuresIn, needsOnline } from '../../src/utils/agenda';
import { formatClock } from '../../src/utils/format';
import { legsLeftOut, runsOf } from '../../src/utils/shifts';
import { fakeServer, wrapper } from '../support/fakeServer';
import { phone } from '../support/notificationCentre';
import { DRIVER } from './phone';

jest.mock('../../src/services/socket', () => ({ usePollInterval: () => false }));
jest.mock('../../src/lib/duty/exactAlarms', () =>
  require('../../src/lib/duty/exactAlarms.android'),
);
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

const friday = (clock) => new Date(`2027-02-12T${clock}+01:00`).toISOString();
const saturday = (clock) => new Date(`2027-02-13T${clock}+01:00`).toISOString();

function legAt(tripId, pickupAt, facts) {
  const trip = { id: tripId, status: 'scheduled', pickupAt, pickupAddress: 'Geneva Airport' };
  return { tripId, status: 'confirmed', emptyMin: 60, pickupAt, freeAt: pickupAt, trip, ...facts };
}

let night;
let days;
beforeEach(() => {
  night = legAt('night', saturday('00:30'), {
    onlineBy: friday('22:00'),
    leaveAt: friday('23:38'),
  });
  const dawn = legAt('dawn', saturday('05:00'), {
    status: 'proposed',
    onlineBy: saturday('03:20'),
    leaveAt: saturday('03:50'),
  });
  days = [{ date: '2027-02-12', shift: {}, homeMin: 30, legs: [night, dawn] }];
  noteServerTime(Date.parse(friday('18:00:30')));
  fakeServer(({ url }) =>
    url === '/me/days' ? structuredClone({ days }) : { trips: [night.trip] },
  );
  useSession.setState({ user: DRIVER });
  useDuty.setState(NO_DUTY);
  canScheduleExactAlarms.mockResolvedValue(true);
  phone.reset();
});
afterEach(() => queryClient.clear());

/** Each as its time on the server's clock and its title. */
const alarms = () =>
  [...phone.scheduled.values()].map(({ trigger, content }) => {
    const at = Date.parse(friday('18:00:45')) + trigger.date - Date.now();
    return `${formatClock(at)} ${content.title}`;
  });

async function setAlarms() {
  const hooks = renderHook(() => [useDepartureAlarms(), useAlarmHindrance()][1], { wrapper });
  await waitFor(() => expect(alarms()).toHaveLength(3));
  return hooks.result;
}

test('the phone rings, through a Focus, for the times of a confirmed trip only', async () => {
  await setAlarms();
  expect(alarms()).toEqual([
    '21:50 Be online by 22:00',
    '22:00 Go online now',
    '23:38 Time to leave',
  ]);
  for (const { content } of phone.scheduled.values())
    expect(content.interruptionLevel).toBe('timeSensitive');
});

test('alarms follow the server’s times, the switch and an unsent "On my way"', async () => {
  await setAlarms();
  night.leaveAt = friday('22:36');
  act(() => {
    useDuty.setState({ online: true });
    rereadAfter('plan');
  });
  await waitFor(() =>
    expect(alarms()).toEqual(['21:50 Be online by 22:00', '22:36 Time to leave']),
  );
  act(() => useDuty.setState({ taps: [{ tripId: 'night', status: 'driver_en_route' }] }));
  await waitFor(() => expect(alarms()).toEqual([]));
});

test('a suspended driver is not woken', async () => {
  await setAlarms();
  act(() => useSession.setState({ user: { ...DRIVER, driverStatus: 'suspended' } }));
  await waitFor(() => expect(alarms()).toEqual([]));
});

test('Android’s inexact alarms lead to their setting, and are set again once it is on', async () => {
  canScheduleExactAlarms.mockResolvedValue(false);
  const hindrance = await setAlarms();
  await waitFor(() => expect(hindrance.current?.kind).toBe('inexact'));
  hindrance.current.mend();
  expect(openSettings).toHaveBeenCalledWith('alarms');

  canScheduleExactAlarms.mockResolvedValue(true);
  scheduleNotificationAsync.mockClear();
  await act(() => queryClient.refetchQueries({ queryKey: ['alarmHindrance'] }));
  await waitFor(() => expect(hindrance.current).toBeNull());
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(3));
});

test('a time on the evening before says so', () => {
  expect(dayBeforePickup(night.leaveAt, night.pickupAt)).toBe('Today, the evening before');
  expect(dayBeforePickup(saturday('00:05'), night.pickupAt)).toBe('Tomorrow');
});

test('a trip that is released before its time to leave keeps that time', () => {
  const released = { id: 'night', status: 'accepted', leaveAt: saturday('00:22') };
  expect(daysAsDriven(days, [released]).flatMap(departuresIn)).toMatchObject([
    { tripId: 'night', leaveAt: released.leaveAt },
  ]);
});

test('being offline matters from half an hour before the time to be online', () => {
  expect(['21:29', '21:30', '23:00'].map((clock) => needsOnline(night, friday(clock)))).toEqual([
    false,
    true,
    true,
  ]);
});

test.each([
  [undefined, []],
  [{ from: '22:00', to: '06:00' }, []],
  [{ from: '22:00', to: '05:15' }, ['dawn']],
  [{ from: '23:45', to: '06:00' }, ['night']],
  [null, ['night', 'dawn']],
])('the hours %j leave out %j', (hours, ids) => {
  expect(legsLeftOut(days, () => hours).map(({ tripId }) => tripId)).toEqual(ids);
});

test('a week is summed up in runs of like days', () => {
  const day = (weekday, from = '07:00') => ({ weekday, from, to: '17:00' });
  const runs = runsOf([day(6, '04:00'), day(1), day(2), day(4), day(5)]);
  expect(runs.map(({ first, last }) => `${first}-${last}`)).toEqual(['1-2', '4-5', '6-6']);
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { DutySwitch } from '../../src/components/driver/DutySwitch';
import { LocationDialog } from '../../src/components/driver/LocationDialog';
import { StepButton } from '../../src/components/driver/StepButton';
import { useDuty } from '../../src/store/duty';
import { endSession, useSession } from '../../src/store/session';
import { DRIVER } from './phone';

jest.mock('expo-location');
jest.mock('../../src/lib/duty/sender', () => ({
  createSender: () => () => Promise.reject(new Error('no signal')),
}));
jest.mock('../../src/hooks/account/useAccount', () => ({
  useService: () => ({ data: { local: false } }),
}));

/** The system's two questions, with what the driver will answer to the second. */
function answerAlways(granted) {
  const [inUse, always] = [{ granted: false }, { granted: false }];
  Location.getForegroundPermissionsAsync.mockResolvedValue(inUse);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(always);
  Location.requestForegroundPermissionsAsync.mockImplementation(async () =>
    Object.assign(inUse, { granted: true }),
  );
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () =>
    Object.assign(always, { granted }),
  );
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
}

function show(controls) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      {controls}
      <LocationDialog />
    </QueryClientProvider>,
  );
}

async function askToGoOnline() {
  show(<DutySwitch driverStatus="approved" />);
  fireEvent.press(screen.getByRole('switch'));
  await screen.findByText(/even when the app is closed or the phone is locked/);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Continue'));
}

beforeEach(() => {
  jest.clearAllMocks();
  useSession.setState({ user: DRIVER });
});
afterEach(() => act(endSession));

test('"always" location is explained before the system asks, and then the driver is online', async () => {
  answerAlways(true);
  await askToGoOnline();
  await screen.findByText('You are online');
  await waitFor(() => expect(screen.queryByText('Continue')).toBeNull());
});

test('"while in use" is not enough, and the driver is led to the settings', async () => {
  answerAlways(false);
  await askToGoOnline();
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { includeHiddenElements: true })).not.toBeChecked();
  expect(screen.queryByText(/Place my car/)).toBeNull();
});

test('a double tap on the large button makes one step', async () => {
  show(<StepButton trip={{ id: 'trip-1', status: 'driver_en_route' }} />);
  fireEvent.press(screen.getByText('Arrived'));
  fireEvent.press(screen.getByText('Arrived'));
  await waitFor(() => expect(useDuty.getState().taps).toMatchObject([{ status: 'arrived' }]));
});

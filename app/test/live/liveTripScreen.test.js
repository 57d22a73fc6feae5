import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../../src/i18n';
import { queryClient } from '../../src/lib/queryClient';
import { LiveTripScreen } from '../../src/screens/live/LiveTripScreen';
import { fetchTrip } from '../../src/services/trips';
import { fetchDriverPosition } from '../../src/services/tracking';
import { useSession } from '../../src/store/session';
import { shownMap } from '../support/mapStub';

jest.mock('../../src/services/trips');
jest.mock('../../src/services/tracking');

const Stack = createStackNavigator();
const TRIP = {
  id: 'trip',
  pickupAddress: 'Megève',
  pickupLat: 45.85,
  pickupLng: 6.61,
  dropAddress: 'Chamonix',
  dropLat: 45.92,
  dropLng: 6.87,
  passengers: 2,
  quotedFare: 10_000,
  driver: {
    name: 'Marc Favre',
    rating: 4.8,
    vehicle: { make: 'Mercedes', model: 'E 220', plate: 'AB-123-CD' },
  },
};
const COMING = { lat: 45.89, lng: 6.64, leg: 'pickup', etaMin: 6, routePolyline: 'line' };

async function show(status, position) {
  fetchTrip.mockResolvedValue({ ...TRIP, status });
  fetchDriverPosition.mockResolvedValue({ ...position, updatedAt: new Date().toISOString() });
  render(
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="LiveTrip"
              component={LiveTripScreen}
              initialParams={{ tripId: 'trip' }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </QueryClientProvider>,
  );
  await screen.findByTestId('map');
  const layout = { width: 390, height: 780, y: 0 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient.clear();
  useSession.setState({ user: { id: 'rider', role: 'rider' } });
  await i18n.changeLanguage('en');
});

test('the map is given the car, its line and the pickup, and the sheet the driver', async () => {
  await show('driver_en_route', COMING);
  await screen.findByText(/Pickup in 6/);
  expect(shownMap()).toMatchObject({ car: COMING, route: 'line', pickup: { lat: 45.85 } });
  expect(shownMap().drop).toBeUndefined();
  expect(screen.getByLabelText('Rated 4.8 out of 5')).toBeTruthy();
  expect(screen.queryByText('Winter-ready')).toBeNull();
});

test('once the trip starts, the line and the ETA of the way to the pickup are not shown', async () => {
  await show('in_progress', COMING);
  await waitFor(() => expect(shownMap().car).toEqual({ lat: 45.89, lng: 6.64 }));
  expect(shownMap()).toMatchObject({ route: undefined, drop: { lat: 45.92 } });
  expect(screen.getByText('Working out the arrival time…')).toBeTruthy();
});

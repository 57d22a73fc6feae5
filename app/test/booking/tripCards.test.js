import { render, screen } from '@testing-library/react-native';
import { NextTrip } from '../../src/components/booking/HomeCards';
import { TripCard } from '../../src/components/trip/TripCard';
import { i18n } from '../../src/i18n';

const TRIP = {
  pickupAt: '2027-01-13T10:00:00Z',
  pickupAddress: 'Albertville',
  pickupLat: 45.67,
  dropAddress: 'Val Thorens',
  dropLat: 45.29,
  vehicleClass: 'sedan',
  quotedFare: 18_000,
  payment: { held: 18_000, charged: 0, refunded: 0, owed: 0 },
};

beforeAll(() => i18n.changeLanguage('en'));

test.each([NextTrip, TripCard])('%p does not say that a distant car has arrived', (Card) => {
  render(<Card trip={{ ...TRIP, status: 'arrived', awayAtArrival: true }} />);
  expect(screen.getByText('Driver on the way')).toBeTruthy();
});

test('Home says that the next trip is cut off', () => {
  render(<NextTrip trip={{ ...TRIP, status: 'scheduled', cutOff: true }} />);
  expect(screen.getByText('Booked, but the road is closed')).toBeTruthy();
});

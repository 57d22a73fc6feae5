import { encode } from '@mapbox/polyline';
import { openURL } from 'expo-linking';
import { openNavigationApp } from '../../src/lib/navigationApp';
import { fetchNavigation } from '../../src/services/driving';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../src/services/driving');

const goal = { lat: 46, lng: 7 };
const route = encode(Array.from({ length: 101 }, (_, i) => [45 + i / 100, 7]));
const leg = { trip: { id: 'trip-1' }, goal, route, car: { lat: 45.6, lng: 7.001 } };

async function linkFor(options) {
  await openNavigationApp({ ...leg, ...options });
  return new URL(openURL.mock.lastCall[0]);
}

test('the server’s waypoints round a closed pass go in the link, in order', async () => {
  const waypoints = [
    { lat: 45.61, lng: 6.77 },
    { lat: 45.27, lng: 6.35 },
  ];
  fetchNavigation.mockResolvedValue({ destination: goal, waypoints });
  const { searchParams } = await linkFor();
  expect(searchParams.get('destination')).toBe('46,7');
  expect(searchParams.get('waypoints')).toBe('45.61,6.77|45.27,6.35');
});

test('with nothing to avoid, the phone’s own maps open', async () => {
  fetchNavigation.mockResolvedValue({ destination: goal, waypoints: [] });
  expect((await linkFor()).href).toBe('https://maps.apple.com/?daddr=46,7&dirflg=d');
});

test('without signal, the line ahead of the car gives the other app its waypoints', async () => {
  fetchNavigation.mockRejectedValue(new Error('unreachable'));
  expect((await linkFor()).searchParams.get('waypoints')).toBe('45.7,7|45.8,7|45.9,7');
});

test('a leg that the server has not heard of does not lead back to the pickup', async () => {
  fetchNavigation.mockResolvedValue({ destination: { lat: 45, lng: 7 }, waypoints: [] });
  const link = await linkFor({ trip: { id: 'trip-1', unsent: true } });
  expect(link.searchParams.get('destination')).toBe('46,7');
});

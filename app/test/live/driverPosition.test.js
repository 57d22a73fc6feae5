import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useDriverPosition } from '../../src/hooks/live/useDriverPosition';
import { useSteadyArrival } from '../../src/hooks/live/useSteadyArrival';
import { queryClient } from '../../src/lib/queryClient';
import { socket, useSocketConnected } from '../../src/services/socket';
import { fetchDriverPosition } from '../../src/services/tracking';

jest.mock('../../src/services/tracking');

const START = Date.parse('2027-02-10T09:00:00Z');
const fix = (second, changes) => ({
  tripId: 'trip',
  routeId: 'first',
  alongM: second * 10,
  stale: false,
  updatedAt: new Date(START + second * 1000).toISOString(),
  ...changes,
});
const tick = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function push(position) {
  socket.listeners('position').forEach((listener) => listener(position));
  await tick(1);
}

async function watch({ connected }) {
  useSocketConnected.setState(connected, true);
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useDriverPosition('trip'), { wrapper });
  await tick(1);
  fetchDriverPosition.mockClear();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  queryClient.clear();
  fetchDriverPosition.mockResolvedValue(fix(0, { routePolyline: 'line' }));
});

test('while the socket pushes, the car moves on its line with no call', async () => {
  const shown = await watch({ connected: true });
  for (let second = 5; second <= 60; second += 5) {
    await tick(5000);
    await push(fix(second));
  }
  await push(fix(65, { tripId: 'another' }));
  expect(shown.current.data).toMatchObject({ alongM: 600, routePolyline: 'line' });
  expect(fetchDriverPosition).not.toHaveBeenCalled();
});

test('with the socket down, the position is read every 5 seconds, without its line', async () => {
  const shown = await watch({ connected: false });
  fetchDriverPosition.mockResolvedValue(fix(5));
  await tick(20_100);
  expect(fetchDriverPosition).toHaveBeenCalledTimes(4);
  expect(fetchDriverPosition).toHaveBeenLastCalledWith('trip', 'first');
  expect(shown.current.data).toMatchObject({ alongM: 50, routePolyline: 'line' });
});

test('neither a late push nor a slow answer takes the car back in time', async () => {
  const shown = await watch({ connected: true });
  await push(fix(10));
  await push(fix(5));
  await tick(16_000);
  expect(fetchDriverPosition).toHaveBeenCalled();
  expect(shown.current.data.alongM).toBe(100);
});

test('a position on another route comes with that route’s line', async () => {
  const shown = await watch({ connected: true });
  const rerouted = fix(5, { routeId: 'second' });
  fetchDriverPosition.mockResolvedValue({ ...rerouted, routePolyline: 'detour' });
  await push(rerouted);
  expect(shown.current.data).toMatchObject({ routeId: 'second', routePolyline: 'detour' });
});

test('after 60 silent seconds it is stale, even with the server out of reach', async () => {
  const shown = await watch({ connected: false });
  fetchDriverPosition.mockRejectedValue(new Error('unreachable'));
  await tick(59_000);
  expect(shown.current.data.stale).toBe(false);
  await tick(2500);
  expect(shown.current.data.stale).toBe(true);
  await push(fix(62));
  expect(shown.current.data.stale).toBe(false);
});

test('the arrival time ignores the rounding of the ETA, and follows a real delay', () => {
  const { result, rerender } = renderHook(useSteadyArrival, {
    initialProps: fix(0, { etaMin: 10 }),
  });
  for (const position of [fix(55, { etaMin: 10 }), fix(60, { etaMin: 9 })]) {
    rerender(position);
    expect(result.current).toBe(START + 600_000);
  }
  rerender(fix(120, { etaMin: 11 }));
  expect(result.current).toBe(START + 780_000);
});

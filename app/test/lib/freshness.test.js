import { QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { PagedList } from '../../src/components/ui/PagedList';
import { useFreshUser, useUpdateProfile } from '../../src/hooks/account/useAccount';
import { tripKey, tripListsKey, useTrip, useTrips } from '../../src/hooks/trip/useTrips';
import { api } from '../../src/lib/api';
import { queryClient, refetch } from '../../src/lib/queryClient';
import { useSocketConnected } from '../../src/services/socket';
import { startSession, useSession } from '../../src/store/session';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

let calls;
/** The next call to the server, which the test then answers or fails. */
async function nextCall() {
  await waitFor(() => expect(calls).not.toHaveLength(0));
  return calls.shift();
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  useSocketConnected.setState(true, true);
  calls = [];
  api.defaults.adapter = (config) =>
    new Promise((resolve, reject) =>
      calls.push({
        config,
        answer: (data) => act(async () => resolve({ status: 200, data, headers: {}, config })),
        timeOut: () => act(async () => reject({ isAxiosError: true, code: 'ETIMEDOUT', config })),
      }),
    );
});

test('a change announced during a first read is not lost', async () => {
  const trip = new QueryObserver(queryClient, { queryKey: ['t'], queryFn: () => api.get('/t') });
  const stop = trip.subscribe(() => {});
  const first = await nextCall();
  const refetched = refetch(['t']);
  await first.answer('searching');
  await (await nextCall()).answer('accepted');
  await refetched;
  expect(trip.getCurrentResult().data).toBe('accepted');
  stop();
});

test('a change whose read failed is read again, though the socket is up', async () => {
  const { result } = renderHook(() => useTrip('t').data?.status, { wrapper });
  await (await nextCall()).answer({ status: 'searching' });
  refetch(tripKey('t'));
  await (await nextCall()).timeOut();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await (await nextCall()).answer({ status: 'cancelled' });
  await waitFor(() => expect(result.current).toBe('cancelled'));
});

test('a slow read of the account does not undo a change made since', async () => {
  const user = { id: 'u1', language: 'en', name: 'Before' };
  await startSession({ token: 'secret', user });
  function useProfile() {
    useFreshUser();
    return useUpdateProfile();
  }
  const { result } = renderHook(useProfile, { wrapper });
  const slowRead = await nextCall();
  act(() => result.current.mutate({ name: 'After' }));
  await (await nextCall()).answer({ ...user, name: 'After' });
  await slowRead.answer(user);
  expect(useSession.getState().user.name).toBe('After');
});

test('the end of a list reached during a refetch still loads the next page', async () => {
  const List = () => (
    <PagedList query={useTrips('past')} renderItem={({ id }) => <Text>{id}</Text>} />
  );
  const firstPage = { trips: [{ id: 'newer' }], next: 'page-2' };
  render(<List />, { wrapper });
  await (await nextCall()).answer(firstPage);
  await screen.findByText('newer');
  refetch(tripListsKey);
  const reread = await nextCall();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await reread.answer(firstPage);

  const second = await nextCall();
  expect(second.config.params.cursor).toBe('page-2');
  await second.answer({ trips: [{ id: 'older' }], next: null });
  await screen.findByText('older');
});

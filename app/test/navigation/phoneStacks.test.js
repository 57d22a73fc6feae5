import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { api } from '../../src/lib/api';
import { queryClient } from '../../src/lib/queryClient';
import { OperatorStack } from '../../src/navigation/OperatorStack';
import { RiderStack } from '../../src/navigation/RiderStack';
import { startSession } from '../../src/store/session';

jest.mock('../../src/services/socket', () => ({
  ...jest.requireActual('../../src/services/socket'),
  keepSocketOpen: () => {},
  usePollInterval: () => false,
}));

const EMPTY = {
  trips: [],
  threads: [],
  alerts: [],
  drivers: [],
  places: [],
  cards: [],
  notifications: [],
  stretches: [],
  airports: [],
  resorts: [],
  recents: [],
  counts: {},
  next: null,
};

async function openAs(role, Stack) {
  const user = { id: role, role, language: 'en', name: '', phone: '', email: 'a@example.com' };
  api.defaults.adapter = async ({ url }) => ({
    status: 200,
    headers: {},
    data: url === '/me' ? user : EMPTY,
  });
  await startSession({ token: 'secret', user });
  render(
    <QueryClientProvider client={queryClient}>
      <Stack />
    </QueryClientProvider>,
  );
}

async function choose(name) {
  await userEvent.press((await screen.findAllByRole('button', { name: 'Menu' })).pop());
  // The drawer reveals itself to screen readers from the animation thread, which tests lack.
  await userEvent.press(screen.getAllByText(name, { includeHiddenElements: true }).pop());
}

afterEach(() => queryClient.clear());

// The browser tests never run the phone's own drawer, stack and lists.
test.each([
  ['rider', 'Trips', 'No trips yet', RiderStack],
  ['rider', 'Saved places', 'No saved places yet', RiderStack],
  ['rider', 'Support', 'How can we help?', RiderStack],
  ['rider', 'Profile', 'Delete my account', RiderStack],
  ['operator', 'Alerts', 'Nothing needs you', OperatorStack],
  ['operator', 'Drivers', 'No approved drivers', OperatorStack],
  ['operator', 'Support inbox', 'No conversations', OperatorStack],
  ['operator', 'Driver approvals', 'No applications waiting', OperatorStack],
  ['operator', 'Road closures', 'No road matches', OperatorStack],
])("on a phone, the %s's drawer opens %s", async (role, item, text, Stack) => {
  await openAs(role, Stack);
  await choose(item);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

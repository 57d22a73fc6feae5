import BottomSheet from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { cardsKey } from '../../src/hooks/payment/useCards';
import { tripListsKey } from '../../src/hooks/trip/useTrips';
import { i18n } from '../../src/i18n';
import { queryClient } from '../../src/lib/queryClient';
import { TripOptionsScreen } from '../../src/screens/booking/TripOptionsScreen';

jest.mock('../../src/services/booking');

test('the keyboard lifts Continue with it, and the sheet takes the room that is left', async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage('en');
  queryClient.setQueryData(cardsKey, []);
  queryClient.setQueryData([...tripListsKey, 'suggestions', 'en'], {});
  render(
    <QueryClientProvider client={queryClient}>
      <TripOptionsScreen navigation={{}} />
    </QueryClientProvider>,
  );
  const layout = { width: 390, height: 780, y: 0 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });
  }
  const snapPoints = () => screen.UNSAFE_getByType(BottomSheet).props.snapPoints;
  expect(snapPoints()).toEqual(['60%']);

  await act(async () => {
    for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 480, height: 300 } });
    }
  });
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView);
  expect(frame.findByType('View')).toHaveStyle({ paddingBottom: 300 });
  expect(within(frame).getByText('Continue')).toBeTruthy();
  expect(snapPoints()).toEqual(['100%']);
});

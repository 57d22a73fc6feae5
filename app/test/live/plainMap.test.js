import '@rnmapbox/maps/setup-jest';
import { MapView as NativeMap } from '@rnmapbox/maps';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MapView } from '../../src/components/map/MapView';
import * as redraw from '../../src/components/map/redraw';
import '../../src/i18n';

const PICKUP = { lat: 38.5, lng: -120.2, label: 'Chalet' };
const DROP = { lat: 38.6, lng: -120.2 };
const ROUTE = '_p~iF~ps|U_pR?';

function show(props) {
  // No tile ever comes.
  const client = new QueryClient({ defaultOptions: { queries: { enabled: false } } });
  render(
    <QueryClientProvider client={client}>
      <MapView {...props} />
    </QueryClientProvider>,
  );
  const layout = { width: 400, height: 800 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
}

test('a phone with no Mapbox token draws the pins on the line’s ends, without Mapbox', () => {
  const reshaped = jest.spyOn(redraw, 'reshapeLine');
  const moved = jest.spyOn(View.prototype, 'setNativeProps');
  show({ pickup: PICKUP, drop: DROP, route: ROUTE });

  expect(screen.UNSAFE_queryByType(NativeMap)).toBeNull();
  expect(screen.getByText('Chalet', { includeHiddenElements: true })).toBeTruthy();
  const [drop, pickup] = moved.mock.calls
    .filter(([{ style }]) => style)
    .slice(-2)
    .map(
      ([{ style }]) =>
        `${style.transform[0].translateX.toFixed(1)} ${style.transform[1].translateY.toFixed(1)}`,
    );
  expect(reshaped.mock.lastCall[1]).toBe(`M${pickup}L${drop}L${drop}`);
});

test('a tap on plain ground gives its point', () => {
  const onPress = jest.fn();
  show({ focus: [PICKUP], centrePin: true, onPress });
  fireGestureHandler(getByGestureTestId('map-tap'), [{ x: 200, y: 400 }]);
  expect(onPress.mock.lastCall[0].lat).toBeCloseTo(PICKUP.lat, 6);
  expect(onPress.mock.lastCall[0].lng).toBeCloseTo(PICKUP.lng, 6);
});

import '@rnmapbox/maps/setup-jest';
import { encode } from '@mapbox/polyline';
import { Camera, MapView as NativeMap, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';
import { NativeModules } from 'react-native';
import { metresBetween } from '#rules/geo.js';
import { measurePath, pointAt } from '#rules/path.js';
import { MapView } from '../../src/components/map/MapView';
import { projector } from '../../src/components/map/projection';
import { useGlide } from '../../src/components/map/useGlide';
import { usePin } from '../../src/hooks/booking/usePin';
import { i18n } from '../../src/i18n';

jest.mock('../../src/config/mapbox', () => ({ MAPBOX_TOKEN: 'pk.test' }));
jest.mock('../../src/hooks/booking/useAddressSearch', () => ({
  useAddressAt: (point) => ({ data: point && { ...point, address: 'Under the pin' } }),
}));
jest.mock('../../src/hooks/map/useBaseStyle', () => ({
  useBaseStyle: () => ({ name: 'Our base map' }),
}));

// Both native modules have these two events, which the library's mock leaves out.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

const SIZE = { width: 390, height: 780 };
const CORNERS = [
  { lat: 45.85, lng: 6.61 },
  { lat: 45.85, lng: 6.612 },
  { lat: 45.86, lng: 6.612 },
];
const PATH = measurePath(CORNERS);
const ROUTE = encode(CORNERS.map(({ lat, lng }) => [lat, lng]));
const PICKUP = CORNERS[2];
const carAt = (alongM, second) => ({
  ...pointAt(PATH, alongM),
  alongM,
  updatedAt: new Date(second * 1000).toISOString(),
});

const nativeMap = () => screen.UNSAFE_getByType(NativeMap).props;
const camera = () => screen.UNSAFE_getByType(Camera).props;
const tick = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const renders = jest.fn();
let sent;

async function show(props, Shown = MapView) {
  const map = (now) => (
    <Profiler id="map" onRender={renders}>
      <Shown {...now} />
    </Profiler>
  );
  render(map(props));
  const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: SIZE } });
  layOut(screen.getByTestId('map'));
  layOut(screen.UNSAFE_getByType(NativeMap).children[0]);
  await tick(10);
  return (changes) => screen.rerender(map({ ...props, ...changes }));
}

const moveCamera = ({ lat, lng }, isGestureActive) =>
  act(() =>
    nativeMap().onCameraChanged({
      gestures: { isGestureActive },
      properties: { center: [lng, lat], zoom: 14 },
    }),
  );

/**
 * A drag on a weak signal, as Android tells it: the fling that ends it is no gesture any more, and
 * `onMapIdle` never comes, since it waits for tiles.
 */
async function drag(to) {
  moveCamera({ lat: to.lat - 0.01, lng: to.lng }, true);
  await tick(16);
  moveCamera(to, false);
  await tick(300);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage('en');
  sent = { ahead: [], moving: [] };
  jest.spyOn(ShapeSource.prototype, 'setNativeProps').mockImplementation(function ({ shape }) {
    sent[this.props.id].push(shape.features);
  });
});

test('the pins stand on their points, and the camera fits them above the sheet', async () => {
  await show({ pickup: PICKUP, drop: CORNERS[0], route: ROUTE, insets: { top: 60, bottom: 400 } });
  expect(screen.UNSAFE_getAllByType(MarkerView).map(({ props }) => props.coordinate)).toEqual([
    [6.61, 45.85],
    [6.612, 45.86],
  ]);
  expect(sent.ahead.at(-1)[0].geometry.coordinates).toContainEqual([6.612, 45.85]);

  const {
    centerCoordinate: [lng, lat],
    zoomLevel: zoom,
  } = camera();
  const [top, bottom] = [PICKUP, CORNERS[0]].map(projector({ lat, lng, zoom }, SIZE));
  expect(top.y).toBeGreaterThan(60);
  expect(bottom.y).toBeLessThan(380);
  expect(bottom.y - top.y).toBeGreaterThan(200);
  expect(nativeMap().attributionPosition.bottom).toBeGreaterThan(400);
  expect(nativeMap().logoPosition.bottom).toBeGreaterThan(400);
});

test('the car glides round a corner and turns, with no render and one long line a fix', async () => {
  const change = await show({ route: ROUTE, car: carAt(120, 0) });
  change({ car: carAt(200, 5) });
  await tick(20);
  [sent.ahead.length, sent.moving.length] = [0, 0];
  renders.mockClear();
  await tick(6000);

  const poses = sent.moving.map((features) => features.at(-1).properties);
  expect(poses.length).toBeGreaterThan(100);
  for (const pose of poses) expect(metresBetween(pose, pointAt(PATH, pose.alongM))).toBe(0);
  expect(poses[0].heading).toBeCloseTo(90);
  expect(poses.at(-1).heading).toBeCloseTo(0);
  expect(poses.at(-1).alongM).toBeGreaterThanOrEqual(200);
  expect(sent.ahead).toEqual([]);
  expect(renders).not.toHaveBeenCalled();
});

test('a stale car fades, and a car that is gone leaves the map', async () => {
  const change = await show({ route: ROUTE, car: { ...carAt(120, 0), stale: true } });
  expect(screen.UNSAFE_getByType(SymbolLayer).props.style.iconOpacity).toBeLessThan(1);
  change({ car: { lat: null, lng: null } });
  expect(sent.moving.at(-1)).toEqual([]);
});

test('the camera yields to a drag until the rider recentres', async () => {
  const change = await show({ route: ROUTE, pickup: PICKUP, car: carAt(0, 0) });
  moveCamera(PICKUP, false);
  expect(screen.queryByRole('button')).toBeNull();

  await drag({ lat: 46, lng: 7 });
  change({ car: carAt(600, 60) });
  expect(camera().centerCoordinate).toBeUndefined();
  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
  expect(camera().centerCoordinate[0]).toBeCloseTo(6.612);
});

test('a tap and a drag under the centre pin each give their point', async () => {
  const [onPress, onCentreChange] = [jest.fn(), jest.fn()];
  const insets = { bottom: 300 };
  await show({ focus: [PICKUP], centrePin: true, insets, onPress, onCentreChange });
  nativeMap().onPress({ geometry: { coordinates: [6.5, 45.5] } });
  expect(onPress).toHaveBeenCalledWith({ lat: 45.5, lng: 6.5 });

  const middle = { lat: 46, lng: 7 };
  await drag(middle);
  const pixel = projector({ ...middle, zoom: 14 }, SIZE)(onCentreChange.mock.calls[0][0]);
  expect(pixel.x).toBeCloseTo(195);
  expect(pixel.y).toBeCloseTo(240);
});

test('from the first move of the pin, the point from before can no longer be confirmed', async () => {
  const offered = jest.fn();
  function Pinning() {
    const pin = usePin(PICKUP);
    offered(pin.place);
    return <MapView centrePin="pickup" focus={[PICKUP]} {...pin.map} />;
  }
  await show({}, Pinning);
  expect(offered.mock.lastCall[0]).toMatchObject(PICKUP);
  moveCamera(CORNERS[1], true);
  expect(offered).toHaveBeenLastCalledWith(null);
  await drag(CORNERS[0]);
  expect(metresBetween(offered.mock.lastCall[0], CORNERS[0])).toBeLessThan(1);
});

test('a frame that reaches the glide after its map has gone draws nothing', async () => {
  const draw = jest.fn();
  // Views go with layout effects, and frames still come until the other effects are cleaned up.
  function runFrames() {
    draw.mockClear();
    jest.advanceTimersByTime(100);
  }
  const { unmount } = renderHook(() => {
    useGlide(carAt(120, 0), PATH, draw);
    useLayoutEffect(() => runFrames, []);
  });
  await tick(100);
  expect(draw).toHaveBeenCalled();
  unmount();
  await tick(1000);
  expect(draw).not.toHaveBeenCalled();
});

test('when Mapbox’s style fails, ours takes its place, with its credit', async () => {
  await show({ pickup: PICKUP });
  act(() => nativeMap().onMapLoadingError());
  expect(nativeMap().styleURL).toBeUndefined();
  expect(JSON.parse(nativeMap().styleJSON).name).toBe('Our base map');
  expect(screen.getByText(/OpenStreetMap/)).toBeTruthy();
});

test('a tile that fails leaves Mapbox’s style in place', async () => {
  await show({ pickup: PICKUP });
  act(() => nativeMap().onDidFinishLoadingStyle());
  act(() => nativeMap().onMapLoadingError());
  expect(nativeMap().styleURL).toMatch(/^mapbox:/);
});

/** The Mapbox adapter, on the library's real components over its mocks of the native modules. */
import '@rnmapbox/maps/setup-jest';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createMapView } from '../../src/services/native/mapView';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
// Both native modules have these events; the library's mock leaves them out.
Object.assign(RNMBXModule.EventTypes, { MapLoadingError: 'error', CameraChanged: 'camera' });

const LAYOUT = { nativeEvent: { layout: { width: 390, height: 520 } } };
const PINS = [
  { id: 'attu', lat: 53, lng: 173, color: '#C4B2F0' },
  { id: 'adak', lat: 52, lng: -177, color: '#A3CF9A' },
];

const mapView = () => screen.UNSAFE_queryByType(Mapbox.MapView);
const source = id => screen.UNSAFE_getAllByType(Mapbox.ShapeSource).find(it => it.props.id === id);
const idsIn = id => source(id).props.shape.features.map(feature => feature.properties.id);
const tap = features =>
  act(async () =>
    source('pins').props.onPress({ features, coordinates: { latitude: 52, longitude: -177 } }),
  );
const cameraMoves = () =>
  RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => ({
    center: JSON.parse(stop.centerCoordinate).geometry.coordinates,
    zoom: stop.zoom,
  }));

async function showMap(overrides = {}) {
  const MapView = createMapView('pk.token');
  const props = {
    accessibilityLabel: 'Map of 2 places',
    pins: PINS,
    onSelectPin: jest.fn(),
    onTilesFailed: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />, { createNodeMock: () => 1 });
  await act(async () => fireEvent(screen.getByLabelText('Map of 2 places'), 'layout', LAYOUT));
  if (mapView()) await act(async () => fireEvent(mapView().children[0], 'layout', LAYOUT));
  const change = next => screen.rerenderAsync(<MapView {...props} {...next} />);
  return { ...props, change };
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, '', ' '])(
  'with the token %j there is no map, and no call to Mapbox',
  token => {
    expect(createMapView(token)).toBeNull();
    expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  },
);

test('neither the map nor the telemetry switch is touched until the token is set', async () => {
  let tokenIsSet;
  RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(resolve => (tokenIsSet = resolve)));
  await showMap();
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(mapView()).toBeNull();

  await act(async () => tokenIsSet());
  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(mapView().props.styleURL).toContain('outdoors');
});

test('when the token cannot be set, no map is made and the failure is reported', async () => {
  RNMBXModule.setAccessToken.mockRejectedValueOnce(new Error('No native map'));
  const { onTilesFailed } = await showMap();
  expect(mapView()).toBeNull();
  expect(onTilesFailed).toHaveBeenCalledTimes(1);
});

test('a load error is reported, and the map stays', async () => {
  const { onTilesFailed } = await showMap();
  fireEvent(mapView(), 'mapLoadingError');
  expect(onTilesFailed).toHaveBeenCalledTimes(1);
  expect(idsIn('pins')).toEqual(['attu', 'adak']);
});

test('pins share one clustered source, which the selected pin stays out of', async () => {
  await showMap({ selectedId: 'adak' });
  expect([idsIn('pins'), idsIn('selected')]).toEqual([['attu'], ['adak']]);
  expect(source('pins').props.cluster).toBe(true);
});

test('a tap selects the nearest pin, and a tap on the bare map selects none', async () => {
  const { onSelectPin } = await showMap();
  await tap(source('pins').props.shape.features);
  mapView().props.onPress();
  expect(onSelectPin.mock.calls).toEqual([['adak'], [null]]);
});

test('a tap on a cluster zooms in until it comes apart', async () => {
  jest.spyOn(Mapbox.ShapeSource.prototype, 'getClusterExpansionZoom').mockResolvedValueOnce(8);
  const { onSelectPin } = await showMap();
  const geometry = { type: 'Point', coordinates: [-177, 52] };
  await tap([{ type: 'Feature', geometry, properties: { cluster_id: 7, point_count: 2 } }]);
  expect(cameraMoves()).toEqual([{ center: [-177, 52], zoom: 8.5 }]);
  expect(onSelectPin).not.toHaveBeenCalled();
});

test('the camera opens on the pins, and fits them again only for a new fitKey', async () => {
  const { change } = await showMap({ fitKey: 'first' });
  const [camera] = mapView().findAll(node => node.props.defaultSettings);
  expect(camera.props.defaultSettings.centerCoordinate[0]).toBe(178);

  await change({ pins: PINS.slice(1) });
  expect(cameraMoves()).toEqual([]);
  await change({ pins: PINS.slice(1), fitKey: 'second' });
  expect(cameraMoves()).toEqual([{ center: [-177, expect.closeTo(52, 1)], zoom: 11 }]);
});

test('the selected pin, the logo and the attribution move clear of the preview card', async () => {
  const { change } = await showMap();
  await change({ selectedId: 'adak', bottomInset: 260 });
  expect(cameraMoves()).toHaveLength(1);
  expect(mapView().props.logoPosition.bottom).toBeGreaterThan(260);
  expect(mapView().props.attributionPosition.bottom).toBeGreaterThan(260);
});

test('a still map leaves touches to the page, and does not cluster', async () => {
  await showMap({ still: true });
  expect(screen.getByLabelText('Map of 2 places')).toHaveStyle({ pointerEvents: 'none' });
  expect(mapView().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  expect(source('pins').props.cluster).toBe(false);
});

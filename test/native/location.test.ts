/** The location adapter: what each system's answers mean, and how a fix is asked for. */
import { nativeGeolocation } from './support/libraryMocks';
import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createDeviceLocation } from '../../src/services/native/location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ASKED = Platform.select({
  ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
  android: [FINE, COARSE],
});
const MOAB = { lat: 38.57, lng: -109.55 };

const all = status => Object.fromEntries(ASKED.map(permission => [permission, status]));
const finds = found => found({ coords: { latitude: MOAB.lat, longitude: MOAB.lng } });
const fails = (_found, failed) => failed({ code: 2, message: 'No location provider available.' });
const staysSilent = () => {};

function positionWhen({ coarse, fine }) {
  nativeGeolocation.getCurrentPosition.mockImplementation((options, found, failed) =>
    (options.enableHighAccuracy ? fine : coarse)(found, failed),
  );
  return createDeviceLocation().getPosition();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])("the system's %s is %s", async (status, permission) => {
  checkMultiple.mockResolvedValue(all(status));
  requestMultiple.mockResolvedValue(all(status));
  const location = createDeviceLocation();

  expect(await location.checkPermission()).toBe(permission);
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(await location.requestPermission()).toBe(permission);
  expect(requestMultiple.mock.calls).toEqual([[ASKED]]);
});

test('a fix is recent, gives up at 10 s, and raises no prompt of its own', async () => {
  expect(await positionWhen({ coarse: finds, fine: staysSilent })).toEqual(MOAB);
  for (const [options] of nativeGeolocation.getCurrentPosition.mock.calls) {
    expect(options).toMatchObject({ maximumAge: 120_000, timeout: 10_000 });
  }
  expect(nativeGeolocation.setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('it rejects when no source has a fix', async () => {
  await expect(positionWhen({ coarse: fails, fine: fails })).rejects.toThrow();
});

test('only Android needs a blocked answer remembered, until settings grant it', async () => {
  const location = createDeviceLocation();
  const checkWhen = status => {
    checkMultiple.mockResolvedValue(all(status));
    return location.checkPermission();
  };
  requestMultiple.mockResolvedValue(all('blocked'));
  await location.requestPermission();

  expect(await checkWhen('denied')).toBe(Platform.select({ android: 'blocked', ios: 'askable' }));
  expect(await checkWhen('granted')).toBe('granted');
  expect(await checkWhen('denied')).toBe('askable');
});

if (Platform.OS === 'android') {
  test('approximate permission counts as granted, and finds a position', async () => {
    requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'granted' });
    expect(await createDeviceLocation().requestPermission()).toBe('granted');
    expect(await positionWhen({ coarse: finds, fine: fails })).toEqual(MOAB);
  });

  test.each([fails, staysSilent])('GPS finds a position when the network %p', async coarse => {
    expect(await positionWhen({ coarse, fine: finds })).toEqual(MOAB);
  });
}

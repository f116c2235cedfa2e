/** The whole app from index.js, with the real adapters on their libraries' mocks. */
import { answerWith, nativeGeolocation, network } from './support/libraryMocks';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { makePlace } from '../support/places';

const API_URL = 'https://api.nearlands.test';
const PLACE = makePlace({ lat: 44.46, lng: -110.83 });

jest.useFakeTimers();
Object.assign(process.env, { API_URL, MAPBOX_TOKEN: 'pk.token' });
const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getRoot] = registration.mock.lastCall;
const Root = getRoot();

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const answering = status => async permissions =>
  Object.fromEntries(permissions.map(permission => [permission, status]));

beforeEach(async () => {
  jest.clearAllMocks();
  await Promise.all(['user', 'cache'].map(name => createAsyncStorage(name).clear()));
  checkMultiple.mockImplementation(answering('denied'));
  requestMultiple.mockImplementation(answering('granted'));
  nativeGeolocation.getCurrentPosition.mockImplementation((_options, found) =>
    found({ coords: { latitude: 44.43, longitude: -110.59 } }),
  );
  network.mockImplementation(async ({ url }) =>
    answerWith(url === '/places' ? { places: [PLACE], total: 1, nextOffset: null } : PLACE),
  );
});

test('it registers as Nearlands', () => {
  expect(appName).toBe('Nearlands');
});

test('"Allow" finds places near the phone, and one opens with its map and directions', async () => {
  await renderAsync(<Root />);
  await press('Allow');
  fireEvent.press(await screen.findByText(PLACE.name));
  await press('Directions');

  expect(network.mock.calls[0][0]).toMatchObject({
    baseURL: API_URL,
    url: '/places',
    params: { lat: 44.43, lng: -110.59 },
  });
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(Linking.openURL.mock.lastCall[0]).toMatch(
    Platform.select({ ios: /^https:\/\/maps\.apple\.com\/.*44\.46/, android: /^geo:44\.46/ }),
  );
});

test('"Not now" opens the tabs with no prompt or request, and so does the next launch', async () => {
  await renderAsync(<Root />);
  await press('Not now');
  for (const tab of ['Find', 'Favorites', 'Saved', 'More']) {
    expect(await screen.findByLabelText(tab)).toBeOnTheScreen();
  }

  await screen.unmountAsync();
  await renderAsync(<Root />);
  expect(await screen.findByLabelText('Favorites')).toBeOnTheScreen();
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(nativeGeolocation.getCurrentPosition).not.toHaveBeenCalled();
  expect(network).not.toHaveBeenCalled();
});

/** How the build settings and the system's own calls become the app's services. */
import { answerWith, network } from './support/libraryMocks';
import { Linking, Platform, Share } from 'react-native';
import { createPhoneServices } from '../../src/services/native/phoneServices';

const DEV_SERVER = Platform.select({
  ios: 'http://localhost:8000',
  android: 'http://10.0.2.2:8000',
});

test.each([
  ['https://api.nearlands.test', 'https://api.nearlands.test'],
  ['', DEV_SERVER],
  [undefined, DEV_SERVER],
])('with API_URL %p, requests are addressed to %s', async (apiUrl, baseURL) => {
  network.mockResolvedValue(answerWith([]));
  await createPhoneServices({ apiUrl }).backend.suggestLocations('Moab');
  expect(network.mock.lastCall[0]).toMatchObject({ baseURL, url: '/geocode/suggest' });
});

test('there is a map only with a token', () => {
  expect(createPhoneServices({ mapboxToken: '' }).MapView).toBeNull();
  expect(createPhoneServices({ mapboxToken: 'pk.token' }).MapView).not.toBeNull();
});

test('clearing the cache leaves user data', async () => {
  const { userStorage, cacheStorage } = createPhoneServices({});
  await userStorage.setMany({ key: 'mine' });
  await cacheStorage.setMany({ key: 'cached' });
  await cacheStorage.clear();

  expect(await userStorage.getMany(['key'])).toEqual({ key: 'mine' });
  expect(await cacheStorage.getMany(['key'])).toEqual({ key: null });
});

test('a URL is opened whatever canOpenURL says, and a refusal reaches the caller', async () => {
  const { openUrl } = createPhoneServices({});
  Linking.canOpenURL.mockResolvedValue(false);
  await openUrl('tel:+14355550100');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+14355550100');

  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(openUrl('geo:38.57,-109.55')).rejects.toThrow('No Activity found');
});

test('sharing and settings go to the system', async () => {
  const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const { share, openSystemSettings } = createPhoneServices({});
  await share('Try Nearlands.');
  await openSystemSettings();

  expect(shareSheet).toHaveBeenCalledWith({ message: 'Try Nearlands.' });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

/** The app's services on a phone. */
import { Linking, Platform, Share } from 'react-native';
import type { Services } from '../../types/services';
import { createBackendClient } from '../backendClient';
import { createConnectivity } from './connectivity';
import { createDeviceLocation } from './location';
import { createMapView } from './mapView';
import { openStorage } from './storage';
import { HttpsWebView } from './webView';

interface BuildSettings {
  /** Only a debug build can lack it: a release does not bundle without one. */
  apiUrl?: string;
  mapboxToken?: string;
}

/** `npm run dev`, as the Android emulator or the iOS simulator reaches it. */
const DEV_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

export function createPhoneServices({ apiUrl, mapboxToken }: BuildSettings): Services {
  return {
    backend: createBackendClient(apiUrl || DEV_API_URL),
    // These name the database files on users' phones, so they never change.
    userStorage: openStorage('user'),
    cacheStorage: openStorage('cache'),
    connectivity: createConnectivity(),
    location: createDeviceLocation(),
    async share(message) {
      await Share.share({ message });
    },
    // No canOpenURL first: from Android 11 it says no to URLs that do open.
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    MapView: createMapView(mapboxToken),
    WebView: HttpsWebView,
  };
}

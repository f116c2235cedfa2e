/** The when-in-use location permission, and the phone's position. */
import type { Point } from '@nearlands/contract';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import { POSITION_TIMEOUT_MS } from '../../config';
import type { DeviceLocation, LocationPermission } from '../../types/services';

const MAX_FIX_AGE_MS = 2 * 60_000;
const isAndroid = Platform.OS === 'android';

/** Android asks for both in one prompt, where the visitor picks precise or approximate. */
const LOCATION_PERMISSIONS = isAndroid
  ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
  : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

export function createDeviceLocation(): DeviceLocation {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play services provider ignores the timeout, and would leave GPS on.
    locationProvider: 'android',
  });

  // Android says "blocked" only in answer to a request; a later check would read as askable.
  let wasBlocked = false;

  return {
    async checkPermission() {
      const permission = permissionOf(await checkMultiple(LOCATION_PERMISSIONS));
      if (permission !== 'askable') wasBlocked = false;
      return wasBlocked ? 'blocked' : permission;
    },

    async requestPermission() {
      const permission = permissionOf(await requestMultiple(LOCATION_PERMISSIONS));
      wasBlocked = isAndroid && permission === 'blocked';
      return permission;
    },

    // On Android, coarse is the network alone, which fails in the backcountry, and fine is GPS
    // alone, which fails indoors or with approximate permission. iOS picks its own source.
    getPosition: () =>
      isAndroid ? Promise.any([requestFix('coarse'), requestFix('fine')]) : requestFix('coarse'),
  };
}

function permissionOf(answers: Record<string, PermissionStatus>): LocationPermission {
  const statuses = Object.values(answers);
  if (statuses.includes('granted')) return 'granted';
  if (statuses.includes('denied')) return 'askable';
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

function requestFix(accuracy: 'coarse' | 'fine'): Promise<Point> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ message }) => reject(new Error(message)),
      {
        enableHighAccuracy: accuracy === 'fine',
        maximumAge: MAX_FIX_AGE_MS,
        timeout: POSITION_TIMEOUT_MS,
      },
    );
  });
}

/** The phone's position and permission: the browser's own, unless the frame or Settings sets them. */
import type { Point } from '@nearlands/contract';
import type { DeviceLocation, LocationPermission } from '../../src/types/services';
import { changeDevice, POSITIONS, readDevice } from './state';

const AS_ON_A_PHONE: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'blocked',
};

const browserPermission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'geolocation' });

async function checkPermission(): Promise<LocationPermission> {
  const { permission, position } = readDevice();
  return permission ?? (position ? 'granted' : AS_ON_A_PHONE[(await browserPermission()).state]);
}

async function requestPermission(): Promise<LocationPermission> {
  if (readDevice().permission === 'askable') changeDevice({ permission: undefined });
  const known = await checkPermission();
  if (known !== 'askable') return known;

  // Only asking for a fix shows the browser's prompt, and the answer can come long before the fix.
  const status = await browserPermission();
  return new Promise(resolve => {
    const reportStatus = (): void => resolve(AS_ON_A_PHONE[status.state]);
    status.onchange = reportStatus;
    navigator.geolocation.getCurrentPosition(() => resolve('granted'), reportStatus);
  });
}

async function getPosition(): Promise<Point> {
  const { permission = 'granted', position } = readDevice();
  if (permission !== 'granted') throw new Error('Location access is off.');
  if (position) return POSITIONS[position];
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocation: DeviceLocation = { checkPermission, requestPermission, getPosition };

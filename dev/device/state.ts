/** The phone's own switches. They live in localStorage, which the frame and the app in it share. */
import { useMemo, useSyncExternalStore } from 'react';
import type { LocationPermission } from '../../src/types/services';

export const DEVICE_KEY = 'nearlands-device';

export const POSITIONS = {
  yellowstone: { lat: 44.43, lng: -110.59 },
  moab: { lat: 38.573, lng: -109.55 },
  denver: { lat: 39.739, lng: -104.99 },
};

/** Whatever is unset follows the browser. */
export interface DeviceState {
  position?: keyof typeof POSITIONS;
  permission?: LocationPermission;
  offline?: boolean;
}

const storedText = (): string => localStorage.getItem(DEVICE_KEY) ?? '{}';

export function readDevice(text: string = storedText()): DeviceState {
  return JSON.parse(text) as DeviceState;
}

export function changeDevice(change: DeviceState): void {
  localStorage.setItem(DEVICE_KEY, JSON.stringify({ ...readDevice(), ...change }));
  // The browser tells every window but the one that wrote.
  dispatchEvent(new StorageEvent('storage'));
}

export function watchDevice(listener: () => void): () => void {
  const watch = new AbortController();
  for (const event of ['storage', 'online', 'offline']) {
    addEventListener(event, listener, { signal: watch.signal });
  }
  return () => watch.abort();
}

export function useDevice(): DeviceState {
  const text = useSyncExternalStore(watchDevice, storedText);
  return useMemo(() => readDevice(text), [text]);
}

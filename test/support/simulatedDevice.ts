/** A phone's disk, radio and GPS in memory, with a switch for each way that they fail. */
import type { Point } from '@nearlands/contract';
import type { LocationPermission } from '../../src/types/services';

export const MOAB = { lat: 38.573, lng: -109.55 };

const never = () => new Promise<never>(() => {});
const sleep = (ms: number) => new Promise(done => setTimeout(done, ms));
const sizeOf = (records: Map<string, string>) =>
  [...records].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);

export function createDevice() {
  const listeners = new Set<(connected: boolean) => void>();

  const device = {
    user: new Map<string, string>(),
    cache: new Map<string, string>(),
    /** Both stores share it. */
    capacityBytes: Infinity,
    readsFail: false,
    /** A write lands after this long, and is confirmed after as long again. */
    writeMs: 0,
    connected: true,
    permission: 'granted' as LocationPermission,
    answerToPrompt: 'granted' as LocationPermission,
    /** Null: no fix ever comes. */
    position: MOAB as Point | null,
    fixMs: 0,

    cacheBytes: () => sizeOf(device.cache),
    usedBytes: () => sizeOf(device.user) + sizeOf(device.cache),

    setConnected(connected: boolean) {
      device.connected = connected;
      listeners.forEach(listener => listener(connected));
    },

    /** The services of one run of the app. Once it is not alive, its writes no longer land. */
    services(isAlive = () => true) {
      const storeOn = (records: Map<string, string>) => {
        const read = async <Value>(look: () => Value) => {
          if (device.readsFail) throw new Error('The disk cannot be read');
          return look();
        };
        const write = async (change: () => void) => {
          if (device.writeMs) await sleep(device.writeMs);
          if (!isAlive()) return never();
          change();
          if (device.writeMs) await sleep(device.writeMs);
          if (!isAlive()) return never();
        };
        return {
          getAllKeys: () => read(() => [...records.keys()]),
          getMany: keys =>
            read(() => Object.fromEntries(keys.map(key => [key, records.get(key) ?? null]))),
          setMany: entries =>
            write(() => {
              const added = new Map<string, string>(Object.entries(entries));
              const isLimited = device.capacityBytes < Infinity;
              if (isLimited && device.usedBytes() + sizeOf(added) > device.capacityBytes) {
                throw new Error('The disk is full');
              }
              added.forEach((text, key) => records.set(key, text));
            }),
          removeMany: keys => write(() => keys.forEach(key => records.delete(key))),
          clear: () => write(() => records.clear()),
        };
      };

      return {
        userStorage: storeOn(device.user),
        cacheStorage: storeOn(device.cache),
        connectivity: {
          isConnected: async () => device.connected,
          subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
          },
        },
        location: {
          checkPermission: async () => device.permission,
          async requestPermission() {
            if (device.permission === 'askable') device.permission = device.answerToPrompt;
            return device.permission;
          },
          async getPosition() {
            if (device.fixMs) await sleep(device.fixMs);
            return device.position ?? never();
          },
        },
      };
    },
  };
  return device;
}

export const storedText = value => JSON.stringify({ version: 1, value });

/** Import first: the native libraries' own mocks, and small ones for those that ship none. */
import '@rnmapbox/maps/setup-jest';
import axios from 'axios';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

export const nativeGeolocation = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeGeolocation;
NativeModules.RNCWebViewModule = {};

/** Takes axios's requests in place of the network. */
export const network = jest.fn();
axios.defaults.adapter = network;

export const answerWith = data => ({ status: 200, headers: {}, data });

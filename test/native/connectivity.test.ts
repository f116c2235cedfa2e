/** The connectivity adapter: only a definite "not connected" is offline. */
import './support/libraryMocks';
import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/services/native/connectivity';

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('%j reads as %s, asked afresh or reported', async (state, connected) => {
  const connectivity = createConnectivity();
  NetInfo.refresh.mockResolvedValueOnce(state);
  expect(await connectivity.isConnected()).toBe(connected);

  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener.mock.calls).toEqual([[connected]]);
});

test('the probe is off before anything subscribes, and is not configured again', () => {
  const connectivity = createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  const stop = connectivity.subscribe(() => {});
  stop();
  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

/** Whether the phone has a network. Whether that reaches our server is left to real requests. */
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../../types/services';

export function createConnectivity(): Connectivity {
  // The probe would call a Google host. Configuring drops listeners, so it comes before any.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: () => NetInfo.refresh().then(mayBeOnline),
    subscribe: listener => NetInfo.addEventListener(state => listener(mayBeOnline(state))),
  };
}

function mayBeOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

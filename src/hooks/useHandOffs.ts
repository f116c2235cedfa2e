/** Hands a job to another app, and says so when none takes it. */
import { Platform } from 'react-native';
import { type Destination, directionsUrl } from '../rules/handOffs';
import { noticeShown } from '../store/notices';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

interface HandOffs {
  dial: (dialUrl: string) => void;
  openDirections: (destination: Destination) => void;
  openSystemSettings: () => void;
  share: (message: string) => void;
}

export function useHandOffs(): HandOffs {
  const { openUrl, openSystemSettings, share } = useServices();
  const dispatch = useAppDispatch();

  function orSay(handOff: Promise<void>, message: string): void {
    handOff.catch(() => dispatch(noticeShown({ message, isProblem: true })));
  }

  return {
    dial: dialUrl => orSay(openUrl(dialUrl), "This device can't make calls."),
    openDirections: destination =>
      orSay(openUrl(directionsUrl(destination, Platform.OS)), "Couldn't open a maps app."),
    openSystemSettings: () => orSay(openSystemSettings(), "Couldn't open system settings."),
    share: message => orSay(share(message), "Couldn't open the share sheet."),
  };
}

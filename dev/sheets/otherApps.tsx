/** The services that leave the app on a phone. Here each opens a sheet. */
import type { Services } from '../../src/types/services';
import { deviceLocation } from '../device/location';
import { DialerSheet } from './DialerSheet';
import { destinationOf, MapsSheet } from './MapsSheet';
import { SettingsSheet } from './SettingsSheet';
import { ShareSheet } from './ShareSheet';
import { present } from './Sheet';

export const otherApps: Pick<Services, 'share' | 'openUrl' | 'openSystemSettings'> = {
  share: message => present(onClose => <ShareSheet message={message} onClose={onClose} />),

  openUrl(url) {
    const destination = destinationOf(url);
    if (destination) {
      void present(onClose => <MapsSheet url={url} destination={destination} onClose={onClose} />);
    } else if (url.startsWith('tel:')) {
      void present(onClose => <DialerSheet url={url} onClose={onClose} />);
    } else {
      return Promise.reject(new Error(`No app opens ${url}`));
    }
    return Promise.resolve();
  },

  async openSystemSettings() {
    const permission = await deviceLocation.checkPermission();
    void present(onClose => <SettingsSheet permissionAtOpen={permission} onClose={onClose} />);
  },
};

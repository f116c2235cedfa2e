/** System settings: the app's location permission, and airplane mode. */
import type { ReactElement } from 'react';
import type { LocationPermission } from '../../src/types/services';
import { type Choice, ChoiceList, OfflineSwitch } from '../controls';
import { changeDevice, useDevice } from '../device/state';
import { type Closable, Sheet } from './Sheet';

const PERMISSIONS: Choice<LocationPermission>[] = [
  { value: 'granted', label: 'While using the app', icon: 'crosshairs-gps' },
  { value: 'askable', label: 'Ask next time', icon: 'crosshairs-question' },
  { value: 'blocked', label: 'Never', icon: 'crosshairs-off' },
];

interface SettingsSheetProps extends Closable {
  permissionAtOpen: LocationPermission;
}

export function SettingsSheet({ permissionAtOpen, onClose }: SettingsSheetProps): ReactElement {
  const device = useDevice();
  return (
    <Sheet title="System settings" onClose={onClose}>
      <ChoiceList
        legend="Allow location access"
        choices={PERMISSIONS}
        chosen={device.permission ?? permissionAtOpen}
        onChoose={permission => changeDevice({ permission })}
      />
      <OfflineSwitch />
    </Sheet>
  );
}

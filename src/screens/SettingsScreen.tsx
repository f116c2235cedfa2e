/** The unit, the location permission, sharing the app, and clearing history. */
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { RowsSection } from '../components/common/RowsSection';
import { Screen } from '../components/common/Screen';
import { type Segment, SegmentedControl } from '../components/common/SegmentedControl';
import { APP_NAME } from '../config';
import { useHandOffs } from '../hooks/useHandOffs';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { APP_SHARE_TEXT } from '../rules/handOffs';
import { clearHistory } from '../store/history';
import { askPermission, selectPermission } from '../store/location';
import { changeSettings, selectUnit } from '../store/settings';
import { colors, surfaces } from '../theme';
import type { ScreenProps } from '../types/navigation';
import type { LocationPermission } from '../types/services';
import type { DistanceUnit } from '../types/settings';

const UNITS: Segment<DistanceUnit>[] = [
  { value: 'mi', label: 'mi' },
  { value: 'km', label: 'km' },
];

const PERMISSION_WORDS: Record<LocationPermission, string> = {
  granted: 'Allowed while using the app',
  askable: 'Not allowed yet',
  blocked: 'Not allowed',
  unavailable: 'Location is off on this phone',
};

const WHAT_STAYS = 'Favorites, saved searches and unsent feedback stay.';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { openSystemSettings, share } = useHandOffs();
  const unit = useAppSelector(selectUnit);
  const permission = useAppSelector(selectPermission);
  const [isClearing, setClearing] = useState(false);
  const isGranted = permission === 'granted';

  return (
    <Screen title="Settings" onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={surfaces.page}>
        <RowsSection title="Distance">
          <ListRow
            icon="ruler"
            title="Unit"
            trailing={
              <SegmentedControl
                size="slim"
                label="Distance unit"
                segments={UNITS}
                value={unit}
                onChange={chosen => void dispatch(changeSettings({ unit: chosen }))}
              />
            }
          />
        </RowsSection>
        <RowsSection title="Location">
          <ListRow
            icon={isGranted ? 'crosshairs-gps' : 'crosshairs-off'}
            iconColor={isGranted ? colors.leaf : colors.waiting}
            title={PERMISSION_WORDS[permission]}
            detail="Change in system settings"
            trailing={<Icon name="open-in-new" size={20} color={colors.softInk} />}
            onPress={openSystemSettings}
          />
          {permission === 'askable' && (
            <ListRow
              icon="crosshairs-gps"
              title="Allow location"
              onPress={() => void dispatch(askPermission())}
            />
          )}
        </RowsSection>
        <RowsSection title={APP_NAME}>
          <ListRow
            icon="share-variant-outline"
            title="Tell a friend"
            onPress={() => share(APP_SHARE_TEXT)}
          />
          <ListRow
            icon="information-outline"
            title="Privacy and data credits"
            onPress={() => navigation.navigate('About')}
          />
        </RowsSection>
        <RowsSection title="On this phone">
          <ListRow
            icon="broom"
            iconColor={colors.failed}
            title="Clear history"
            detail={`Offline copies and sent feedback. ${WHAT_STAYS}`}
            trailing={false}
            onPress={() => setClearing(true)}
          />
        </RowsSection>
      </ScrollView>
      {isClearing && (
        <ConfirmSheet
          title="Clear history?"
          body={`This removes offline copies of places and searches, and the list of feedback you sent. ${WHAT_STAYS}`}
          confirmLabel="Clear"
          onConfirm={() => void dispatch(clearHistory())}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}

/** The grid of all 30 activities. Each tap applies at once. */
import { ACTIVITY_CODES, type ActivityCode } from '@nearlands/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button, ButtonRow } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { LiveRegion } from '../components/common/LiveRegion';
import { Screen } from '../components/common/Screen';
import { TileGrid } from '../components/common/Tile';
import { ActivityGuideSheet } from '../components/find/ActivityGuideSheet';
import { ActivityTile } from '../components/find/ActivityTile';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { changeFilters } from '../store/search/thunks';
import { colors, radius, space, surfaces } from '../theme';
import type { RootScreenProps } from '../types/navigation';

export function ActivityPickerScreen({ navigation }: RootScreenProps<'Activities'>): ReactElement {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const [explained, setExplained] = useState<readonly ActivityCode[]>();

  return (
    <Screen title="Activities" trailing={<SelectionCount />}>
      <ScrollView contentContainerStyle={surfaces.list}>
        <View style={styles.hint}>
          <AppText variant="small" color={colors.softInk} style={surfaces.fill}>
            Tap to choose. Hold to read what it covers.
          </AppText>
          <IconButton
            icon="information-outline"
            label="What each activity covers"
            color={colors.softInk}
            onPress={() => setExplained(ACTIVITY_CODES)}
          />
        </View>
        <TileGrid role="group" label="Activities">
          {ACTIVITY_CODES.map(code => (
            <ActivityTile key={code} code={code} onExplain={setExplained} />
          ))}
        </TileGrid>
      </ScrollView>
      <ButtonRow style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        <Button
          grow={1}
          kind="outlined"
          label="Clear"
          onPress={() => void dispatch(changeFilters({ activities: [] }))}
        />
        <Button grow={2} label="Done" onPress={() => navigation.goBack()} />
      </ButtonRow>
      {explained && (
        <ActivityGuideSheet codes={explained} onClose={() => setExplained(undefined)} />
      )}
    </Screen>
  );
}

function SelectionCount(): ReactElement {
  const count = useAppSelector(state => state.filters.activities.length);
  const countLabel = `${count} selected`;
  return (
    <LiveRegion announcement={countLabel} style={[styles.count, count > 0 && styles.some]}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={1.2}>
        {countLabel}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center' },
  count: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  some: { backgroundColor: colors.chosen },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});

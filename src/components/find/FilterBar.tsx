/** The two rows of filters: activities, then Any or All, radius and land types. */
import type { ActivityCode, MatchMode } from '@nearlands/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ACTIVITY_INFO } from '../../data/activities';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatDistanceWithUnit } from '../../rules/distance';
import { describeLandTypes } from '../../rules/search';
import { changeFilters, toggleActivity } from '../../store/search/thunks';
import { selectUnit } from '../../store/settings';
import { space } from '../../theme';
import type { FindSheet } from '../../types/search';
import { Chip } from '../common/Chip';
import { type Segment, SegmentedControl } from '../common/SegmentedControl';

/** One tap away, without opening the picker. */
const SUGGESTED_ACTIVITIES: ActivityCode[] = [
  'hiking',
  'camping',
  'fishing',
  'bicycling',
  'playgrounds',
];

const MODES: Segment<MatchMode>[] = [
  { value: 'any', label: 'Any' },
  { value: 'all', label: 'All' },
];

interface Props {
  onOpenSheet: (sheet: FindSheet) => void;
}

/** Each row selects its own state, so a change in one does not re-render the other. */
export const FilterBar = memo(function FilterBar({ onOpenSheet }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <ActivityRow />
      <OptionRow onOpenSheet={onOpenSheet} />
    </View>
  );
});

function ActivityRow(): ReactElement {
  const { openActivities } = useDestinations();
  const activities = useAppSelector(state => state.filters.activities);
  return (
    <ChipRow>
      <Chip kind="action" icon="tune-variant" label="Activities" onPress={openActivities} />
      {activities.map(code => (
        <ActivityChip key={code} code={code} isChosen />
      ))}
      {SUGGESTED_ACTIVITIES.filter(code => !activities.includes(code)).map(code => (
        <ActivityChip key={code} code={code} isChosen={false} />
      ))}
    </ChipRow>
  );
}

function OptionRow({ onOpenSheet }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.filters.mode);
  const radiusMi = useAppSelector(state => state.filters.radiusMi);
  const landTypes = useAppSelector(state => state.filters.landTypes);
  const radiusLabel = formatDistanceWithUnit(radiusMi, useAppSelector(selectUnit));
  return (
    <ChipRow>
      <SegmentedControl
        size="slim"
        label="Match any or all of the activities"
        segments={MODES}
        value={mode}
        onChange={chosen => void dispatch(changeFilters({ mode: chosen }))}
      />
      <Chip
        label={radiusLabel}
        spokenLabel={`Radius, ${radiusLabel}`}
        trailingIcon="chevron-down"
        onPress={() => onOpenSheet('radius')}
      />
      <Chip
        kind={landTypes.length > 0 ? 'chosen' : 'plain'}
        label={describeLandTypes(landTypes)}
        trailingIcon="chevron-down"
        onPress={() => onOpenSheet('landTypes')}
      />
    </ChipRow>
  );
}

const ActivityChip = memo(function ActivityChip({
  code,
  isChosen,
}: {
  code: ActivityCode;
  isChosen: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { icon, label } = ACTIVITY_INFO[code];
  return (
    <Chip
      kind={isChosen ? 'chosen' : 'plain'}
      icon={icon}
      label={label}
      spokenLabel={`${isChosen ? 'Remove' : 'Add'} ${label}`}
      trailingIcon={isChosen ? 'close' : undefined}
      onPress={() => void dispatch(toggleActivity(code))}
    />
  );
});

function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, marginHorizontal: -space.lg, marginBottom: space.xs },
  row: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});

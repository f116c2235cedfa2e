/** Where the search starts, and the switch between list and map. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { NEAR_ME } from '../../rules/search';
import { selectFix } from '../../store/location';
import { storeFilters } from '../../store/search/filters';
import type { RootState } from '../../store/types';
import { colors, space, surfaces } from '../../theme';
import type { FilterState } from '../../types/search';
import { AppText } from '../common/AppText';
import { type Segment, SegmentedControl } from '../common/SegmentedControl';

const LONGEST_FULL_SIZE_LABEL = 16;

const VIEWS: Segment<FilterState['view']>[] = [
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

function selectHeading(state: RootState): { lead: string; label: string } {
  const { origin } = state.filters;
  if (selectFix(state) === 'wanted') return { lead: 'Finding your position…', label: NEAR_ME };
  if (origin?.kind === 'entered') return { lead: 'Searching near', label: origin.label };
  return {
    lead: 'Parks and public lands',
    label: selectFix(state) === 'none' ? 'Where to?' : NEAR_ME,
  };
}

export function OriginHeading(): ReactElement {
  const dispatch = useAppDispatch();
  const { lead, label } = useAppSelector(selectHeading, shallowEqual);
  const view = useAppSelector(state => state.filters.view);
  return (
    <View style={styles.heading}>
      <View style={surfaces.fill}>
        <AppText
          variant="small"
          color={colors.softInk}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {lead}
        </AppText>
        <AppText
          level={1}
          variant={label.length > LONGEST_FULL_SIZE_LABEL ? 'heading' : 'title'}
          numberOfLines={2}
        >
          {label}
        </AppText>
      </View>
      <SegmentedControl
        label="View"
        segments={VIEWS}
        value={view}
        onChange={chosen => void dispatch(storeFilters({ view: chosen }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

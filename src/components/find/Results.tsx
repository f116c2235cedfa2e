/** Everything under Find's location box: the filters, the banners, and the list or the map. */
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { storeFilters } from '../../store/search/filters';
import { selectResults } from '../../store/search/slice';
import { space, surfaces } from '../../theme';
import type { FindSheet } from '../../types/search';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ResultsMap } from '../map/ResultsMap';
import { FilterBar } from './FilterBar';
import { NoRows } from './NoRows';
import { ResultsHeading } from './ResultsHeading';
import { ResultsList } from './ResultsList';
import { SearchBanners } from './SearchBanners';

interface Props {
  onEnterLocation: () => void;
  onOpenSheet: (sheet: FindSheet) => void;
}

export const Results = memo(function Results({
  onEnterLocation,
  onOpenSheet,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { MapView } = useServices();
  const mapped = useAppSelector(state =>
    state.filters.view === 'map' ? selectResults(state) : null,
  );

  const header = (
    <>
      <FilterBar onOpenSheet={onOpenSheet} />
      <SearchBanners onEnterLocation={onEnterLocation} />
    </>
  );

  if (!mapped?.places.length) {
    return (
      <ResultsList
        header={
          <>
            {header}
            <ResultsHeading onOpenSheet={onOpenSheet} />
          </>
        }
        whenEmpty={<NoRows onEnterLocation={onEnterLocation} />}
      />
    );
  }

  if (!MapView) {
    return (
      <ScrollView contentContainerStyle={surfaces.list}>
        {header}
        <EmptyState
          isUnderContent
          icon="map-outline"
          title="The map isn't available"
          body="The list has the same places, each with directions."
        >
          <Button
            label="Show the list"
            onPress={() => void dispatch(storeFilters({ view: 'list' }))}
          />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <>
      <View style={styles.overMap}>{header}</View>
      <ResultsMap
        MapView={MapView}
        results={mapped}
        onSaveSearch={() => onOpenSheet('saveSearch')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  overMap: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

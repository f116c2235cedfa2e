/** The results as pins, under floating controls and the preview card. */
import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeTotal, totalFigure } from '../../rules/search';
import { loadNextPage } from '../../store/search/thunks';
import { space } from '../../theme';
import type { MapViewProps } from '../../types/map';
import type { ShownResults } from '../../types/search';
import { IconButton } from '../common/IconButton';
import { MapLabel } from './MapLabel';
import { PreviewCard } from './PreviewCard';

interface Props {
  MapView: ComponentType<MapViewProps>;
  results: ShownResults;
  onSaveSearch: () => void;
}

export function ResultsMap({ MapView, results, onSaveSearch }: Props): ReactElement {
  const { search, places } = results;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [refits, setRefits] = useState(0);
  const [tilesFailed, setTilesFailed] = useState(false);

  const pins = useMemo(
    () =>
      places.map(({ id, name, lat, lng, landType }) => ({
        id,
        name,
        lat,
        lng,
        color: LAND_TYPE_INFO[landType].color,
      })),
    [places],
  );
  const origin = useMemo(() => ({ ...search.origin, radiusMi: search.radiusMi }), [search]);
  const selected = places.find(place => place.id === selectedId);

  return (
    <View style={styles.map}>
      <MapView
        accessibilityLabel="Map of the results"
        pins={pins}
        origin={origin}
        selectedId={selected?.id}
        fitKey={JSON.stringify([search, places.length, refits])}
        bottomInset={selected ? cardHeight : 0}
        onSelectPin={setSelectedId}
        onTilesFailed={() => setTilesFailed(true)}
      />
      <View style={styles.controls}>
        <View style={styles.labels}>
          <PinCount results={results} />
          {tilesFailed && <MapLabel text="Some of the map didn't load. The list still works." />}
        </View>
        <IconButton
          floating
          icon="bookmark-plus-outline"
          label="Save search"
          onPress={onSaveSearch}
        />
        <IconButton
          floating
          icon="fit-to-screen-outline"
          label="Fit map to results"
          onPress={() => setRefits(refits + 1)}
        />
      </View>
      {selected && <PreviewCard place={selected} search={search} onCover={setCardHeight} />}
    </View>
  );
}

function PinCount({
  results: { places, total, nextOffset },
}: Pick<Props, 'results'>): ReactElement {
  const dispatch = useAppDispatch();
  const { status, nextPage } = useAppSelector(state => state.search);
  if (status === 'loading') return <MapLabel text="Searching…" />;
  const share = `${places.length} of ${totalFigure(total)}`;
  if (nextOffset === null)
    return <MapLabel text={places.length < total ? `${share} places` : describeTotal(total)} />;
  if (nextPage === 'loading') return <MapLabel text={`${share}, loading…`} />;
  const offer = nextPage === 'failed' ? "couldn't load more. Retry" : 'show more';
  return <MapLabel text={`${share}, ${offer}`} onPress={() => dispatch(loadNextPage())} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  labels: { flex: 1, alignItems: 'flex-start', gap: space.sm, pointerEvents: 'box-none' },
});

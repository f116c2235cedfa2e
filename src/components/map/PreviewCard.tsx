/** The card that rises over the map for a tapped pin. */
import type { Place } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDestinations } from '../../hooks/useDestinations';
import { useEntrance } from '../../hooks/useEntrance';
import { useHandOffs } from '../../hooks/useHandOffs';
import { colors, space, surfaces } from '../../theme';
import type { Search } from '../../types/search';
import { Button, ButtonRow } from '../common/Button';
import { LiveRegion } from '../common/LiveRegion';
import { ResultRow } from '../find/ResultRow';

interface Props {
  place: Place;
  search: Search;
  /** How much of the map's foot the card covers. */
  onCover: (height: number) => void;
}

export function PreviewCard({ place, search, onCover }: Props): ReactElement {
  const { openDirections } = useHandOffs();
  const { openPlace } = useDestinations();
  const entrance = useEntrance();
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * space.xl }],
  }));
  return (
    <Animated.View
      onLayout={event => onCover(event.nativeEvent.layout.height + space.md)}
      style={[styles.card, rising]}
    >
      <LiveRegion announcement={place.name}>
        <ResultRow place={place} search={search} />
      </LiveRegion>
      <ButtonRow style={styles.buttons}>
        <Button grow={1} kind="outlined" label="Directions" onPress={() => openDirections(place)} />
        <Button
          grow={1}
          label="View place"
          onPress={() => openPlace({ placeId: place.id, name: place.name })}
        />
      </ButtonRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    backgroundColor: colors.raised,
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
  },
  buttons: { paddingHorizontal: space.md, paddingBottom: space.md },
});

/** A scrolling list of cards, which keeps only a few screens of them mounted. */
import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../theme';

/** In screen heights. Off-screen rows slow every update, so fewer are mounted until the user scrolls. */
const WINDOW_SIZE_AT_TOP = 3;
const WINDOW_SIZE_SCROLLED = 5;

export function CardList<Item>(
  props: Omit<FlatListProps<Item>, 'onScroll'> & { ref?: Ref<FlatList<Item>> },
): ReactElement {
  const [isScrolled, setScrolled] = useState(false);
  return (
    <FlatList
      contentContainerStyle={surfaces.list}
      ItemSeparatorComponent={Gap}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={isScrolled ? WINDOW_SIZE_SCROLLED : WINDOW_SIZE_AT_TOP}
      onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
});

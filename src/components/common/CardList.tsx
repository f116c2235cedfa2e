/** A scrolling list of cards, which keeps only a few screens of them mounted. */
import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../theme';

export function CardList<Item>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactElement {
  return (
    <FlatList
      contentContainerStyle={surfaces.list}
      ItemSeparatorComponent={Gap}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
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

/** The results as rows, which page in as they scroll and stay, dimmed, while a new search loads. */
import type { Place } from '@nearlands/contract';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConnected } from '../../store/lifecycle';
import { loadNextPage, refreshSearch } from '../../store/search/thunks';
import { colors, surfaces } from '../../theme';
import { CardList } from '../common/CardList';
import { ResultRow } from './ResultRow';
import { ResultsFooter } from './ResultsFooter';

interface Props {
  /** Scrolls away with the rows, which leaves a small screen room for them. */
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function ResultsList({ header, whenEmpty }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { status, results, nextPage } = useAppSelector(state => state.search);
  const connected = useAppSelector(selectConnected);
  const [wasPulled, setPulled] = useState(false);
  const list = useRef<FlatList<Place>>(null);
  const isLoading = status === 'loading';
  const searchKey = JSON.stringify(results?.search);
  useScrollToTop(list);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  if (wasPulled && !isLoading) setPulled(false);

  function refresh(): void {
    dispatch(refreshSearch());
    setPulled(true);
  }

  return (
    <CardList
      ref={list}
      testID="results"
      aria-busy={isLoading}
      data={results?.places}
      renderItem={({ item }) =>
        results && (
          <View style={[styles.card, isLoading && connected && styles.dimmed]}>
            <ResultRow place={item} search={results.search} />
          </View>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      ListFooterComponent={results && <ResultsFooter results={results} />}
      onEndReachedThreshold={1}
      onEndReached={() => nextPage === 'idle' && dispatch(loadNextPage())}
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={wasPulled}
          onRefresh={refresh}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: surfaces.card,
  dimmed: { opacity: 0.5 },
});

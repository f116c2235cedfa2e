/** The results as rows, which page in as they scroll and stay, dimmed, while a new search loads. */
import type { Place } from '@nearlands/contract';
import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConnected } from '../../store/lifecycle';
import { selectResults, selectSearchStatus } from '../../store/search/slice';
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

interface ResultRowsProps extends Props {
  isDimmed: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ResultsList(props: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(state => selectSearchStatus(state) === 'loading');
  const connected = useAppSelector(selectConnected);
  // Deferred, so that a tapped filter is painted before every row re-renders.
  const isDimmed = useDeferredValue(isLoading && connected) && isLoading;
  const [isRefreshing, setRefreshing] = useState(false);
  if (isRefreshing && !isLoading) setRefreshing(false);

  const refreshResults = useCallback(() => {
    dispatch(refreshSearch());
    setRefreshing(true);
  }, [dispatch]);

  return (
    <View aria-busy={isLoading} style={surfaces.fill}>
      <ResultRows
        {...props}
        isDimmed={isDimmed}
        isRefreshing={isRefreshing}
        onRefresh={refreshResults}
      />
    </View>
  );
}

const ResultRows = memo(function ResultRows({
  header,
  whenEmpty,
  isDimmed,
  isRefreshing,
  onRefresh,
}: ResultRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const results = useAppSelector(selectResults);
  const nextPage = useAppSelector(state => state.search.nextPage);
  const list = useRef<FlatList<Place>>(null);
  const searchKey = JSON.stringify(results?.search);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <CardList
      ref={list}
      testID="results"
      data={results?.places}
      renderItem={({ item }) =>
        results && (
          <View style={[styles.card, isDimmed && styles.dimmed]}>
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
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  card: surfaces.card,
  dimmed: { opacity: 0.5 },
});

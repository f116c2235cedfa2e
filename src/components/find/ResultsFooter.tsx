/** The end of the rows: the next page, or an honest word about what the list leaves out. */
import { MAX_RESULTS } from '@nearlands/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeFilters, loadNextPage } from '../../store/search/thunks';
import { colors, space } from '../../theme';
import type { ShownResults } from '../../types/search';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Skeleton } from '../common/Skeleton';

export function ResultsFooter({
  results: { search, places, total, nextOffset },
}: {
  results: ShownResults;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { status, nextPage } = useAppSelector(state => state.search);

  if (status === 'loading' || places.length === 0) return null;
  if (nextPage === 'failed') {
    return (
      <Footnote text="Couldn't load more places.">
        <Button
          kind="outlined"
          icon="refresh"
          label="Retry"
          onPress={() => dispatch(loadNextPage())}
        />
      </Footnote>
    );
  }
  if (nextOffset !== null) {
    return (
      <View style={styles.nextPage}>
        {nextPage === 'loading' && <Skeleton label="Loading more places" rows={1} />}
      </View>
    );
  }
  return (
    <>
      {status !== 'answered' && places.length < total && (
        <Footnote text={`Only these ${places.length} are saved on your phone.`} />
      )}
      {places.length >= MAX_RESULTS && (
        <Footnote text={`These are the nearest ${MAX_RESULTS}. Add a filter to reach others.`} />
      )}
      {search.activities.length > 0 && (
        <Footnote text="Some places don't list their activities yet, so they aren't shown here.">
          <Button
            kind="outlined"
            label="Show all places nearby"
            onPress={() => void dispatch(changeFilters({ activities: [], landTypes: [] }))}
          />
        </Footnote>
      )}
    </>
  );
}

function Footnote({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.footnote}>
      <AppText variant="small" color={colors.softInk} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  nextPage: { minHeight: 82, paddingTop: space.sm },
  footnote: { gap: space.md, paddingTop: space.lg, paddingHorizontal: space.lg },
  text: { textAlign: 'center' },
});

/** The line over the rows: how many places there are, and Save search. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeTotal } from '../../rules/search';
import { saveSearch } from '../../store/savedSearches/thunks';
import { selectSearch } from '../../store/search/filters';
import { colors, space } from '../../theme';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';
import { SearchNameSheet } from '../saved/SearchNameSheet';

const MIN_WIDTH_FOR_ORDER = 375;

export function ResultsHeading({ total }: { total: number }): ReactElement {
  const dispatch = useAppDispatch();
  const search = useAppSelector(selectSearch);
  const [isNaming, setNaming] = useState(false);
  const namesOrder = useWindowDimensions().width >= MIN_WIDTH_FOR_ORDER && total > 1;
  return (
    <View style={styles.heading}>
      <AppText testID="result-count" aria-live="polite" variant="eyebrow" color={colors.softInk}>
        {describeTotal(total) + (namesOrder ? ', nearest first' : '')}
      </AppText>
      <LinkButton
        icon="bookmark-plus-outline"
        label="Save search"
        onPress={() => setNaming(true)}
      />
      {isNaming && search && (
        <SearchNameSheet
          title="Save this search"
          search={search}
          onSave={name => dispatch(saveSearch(search, name))}
          onClose={() => setNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.xs,
  },
});

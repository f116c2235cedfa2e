/** The line over the rows: how many places there are, and Save search. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeTotal } from '../../rules/search';
import { colors, space } from '../../theme';
import { AppText } from '../common/AppText';
import { SaveSearchButton } from '../saved/SaveSearchButton';

const MIN_WIDTH_FOR_ORDER = 375;

export const ResultsHeading = memo(function ResultsHeading({
  total,
}: {
  total: number;
}): ReactElement {
  const namesOrder = useWindowDimensions().width >= MIN_WIDTH_FOR_ORDER && total > 1;
  return (
    <View style={styles.heading}>
      <AppText testID="result-count" aria-live="polite" variant="eyebrow" color={colors.softInk}>
        {describeTotal(total) + (namesOrder ? ', nearest first' : '')}
      </AppText>
      <SaveSearchButton />
    </View>
  );
});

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

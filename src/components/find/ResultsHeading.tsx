/** The line over the rows: the result count, and Save search. A search without results can be saved too. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { describeTotal } from '../../rules/search';
import { selectResults, selectSearchStatus } from '../../store/search/slice';
import { colors, space } from '../../theme';
import type { FindSheet } from '../../types/search';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';
import { LiveRegion } from '../common/LiveRegion';

const MIN_WIDTH_FOR_ORDER = 375;

interface Props {
  onOpenSheet: (sheet: FindSheet) => void;
}

export const ResultsHeading = memo(function ResultsHeading({
  onOpenSheet,
}: Props): ReactElement | null {
  const total = useAppSelector(state => selectResults(state)?.total);
  const hasFailed = useAppSelector(state => selectSearchStatus(state) === 'failed');
  if (total === undefined && !hasFailed) return null;
  return (
    <View style={styles.heading}>
      {total !== undefined && <ResultCount total={total} />}
      <LinkButton
        icon="bookmark-plus-outline"
        label="Save search"
        onPress={() => onOpenSheet('saveSearch')}
      />
    </View>
  );
});

function ResultCount({ total }: { total: number }): ReactElement {
  const showsSortOrder = useWindowDimensions().width >= MIN_WIDTH_FOR_ORDER && total > 1;
  return (
    <LiveRegion announcement={describeTotal(total)} style={styles.count}>
      <AppText testID="result-count" variant="eyebrow" color={colors.softInk}>
        {describeTotal(total) + (showsSortOrder ? ', nearest first' : '')}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    marginTop: -space.xs,
  },
  count: { flexGrow: 1 },
});

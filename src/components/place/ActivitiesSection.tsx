/** A place's activities: a row for each that it describes, then the rest side by side. */
import type { Place } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACTIVITY_INFO } from '../../data/activities';
import { space, surfaces } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowsSection } from '../common/RowsSection';
import { FoldingText } from './FoldingText';

const MIN_COLUMN_WIDTH = 120;

export function ActivitiesSection({ activities }: Pick<Place, 'activities'>): ReactElement {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const described = activities.filter(activity => activity.description);
  const named = activities.filter(activity => !activity.description);
  return (
    <RowsSection title="Activities">
      {described.map(({ code, description }) => (
        <ListRow key={code} icon={ACTIVITY_INFO[code].icon} title={ACTIVITY_INFO[code].label}>
          <FoldingText isDetail text={description} />
        </ListRow>
      ))}
      {named.length > 0 && (
        <View style={styles.columns}>
          {named.map(({ code }) => (
            <View key={code} style={[styles.activity, { minWidth }]}>
              <Icon name={ACTIVITY_INFO[code].icon} />
              <AppText variant="strong" style={surfaces.fill}>
                {ACTIVITY_INFO[code].label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </RowsSection>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
    padding: space.md,
  },
  activity: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});

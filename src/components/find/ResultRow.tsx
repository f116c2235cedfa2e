/** A place in the results: name, land type, three activity icons and distance. */
import { distanceMi, type Place } from '@nearlands/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_INFO } from '../../data/activities';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppSelector } from '../../hooks/useStore';
import { distanceFigure } from '../../rules/distance';
import { activitiesChosenFirst } from '../../rules/search';
import { selectUnit } from '../../store/settings';
import { colors, surfaces } from '../../theme';
import type { Search } from '../../types/search';
import { AppText } from '../common/AppText';
import { EmblemRow } from '../common/EmblemRow';
import { Icon } from '../common/Icon';
import { LandTypeBadge } from '../place/LandTypeBadge';

const MAX_ICONS = 3;

export const ResultRow = memo(function ResultRow({
  place,
  search,
}: {
  place: Place;
  search: Search;
}): ReactElement {
  const { openPlace } = useDestinations();
  const unit = useAppSelector(selectUnit);
  const land = LAND_TYPE_INFO[place.landType];
  const figure = distanceFigure(distanceMi(search.origin, place), unit);
  const offered = activitiesChosenFirst(place, search.activities);
  const shown = offered.slice(0, MAX_ICONS);
  const others = offered.length > MAX_ICONS && `+${offered.length - MAX_ICONS}`;

  const distance = (
    <View style={styles.distance}>
      <AppText variant="heading">{figure}</AppText>
      <AppText variant="small" color={colors.softInk}>
        {unit}
      </AppText>
    </View>
  );

  return (
    <EmblemRow
      testID="result"

      emblem={land}
      name={place.name}
      trailing={distance}
      onPress={() => openPlace({ placeId: place.id, name: place.name })}
    >
      <View style={surfaces.facts}>
        <LandTypeBadge landType={place.landType} />
        <View style={surfaces.facts}>
          {shown.map(code => {
            const isWanted = search.activities.length === 0 || search.activities.includes(code);
            return (
              <Icon
                key={code}
                name={ACTIVITY_INFO[code].icon}
                label={ACTIVITY_INFO[code].label}
                size={18}
                color={isWanted ? colors.leaf : colors.softInk}
              />
            );
          })}
          {others && (
            <AppText variant="small" color={colors.softInk}>
              {others}
            </AppText>
          )}
        </View>
      </View>
    </EmblemRow>
  );
});

const styles = StyleSheet.create({
  distance: { alignItems: 'flex-end' },
});

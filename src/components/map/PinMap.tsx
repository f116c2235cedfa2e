/** A still map of one point, with directions to it. Without a map, the directions remain. */
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHandOffs } from '../../hooks/useHandOffs';
import { useServices } from '../../hooks/useServices';
import type { Destination } from '../../rules/handOffs';
import { colors, radius, space } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { MapLabel } from './MapLabel';

export function PinMap({
  destination,
  color,
}: {
  destination: Destination;
  color: string;
}): ReactElement {
  const { MapView } = useServices();
  const { openDirections } = useHandOffs();
  const [tilesFailed, setTilesFailed] = useState(false);
  const { name, lat, lng } = destination;
  const pins = useMemo(() => [{ id: name, lat, lng, color }], [name, lat, lng, color]);

  return (
    <Card>
      {MapView ? (
        <View style={styles.map}>
          <MapView
            still
            accessibilityLabel={`Map of ${name}`}
            pins={pins}
            selectedId={name}
            onTilesFailed={() => setTilesFailed(true)}
          />
          {tilesFailed && (
            <View style={styles.notice}>
              <MapLabel text="Some of the map didn't load" />
            </View>
          )}
        </View>
      ) : (
        <ListRow
          icon="map-outline"
          iconColor={colors.softInk}
          title="The map isn't available"
          detail="Directions still work."
        />
      )}
      <ListRow
        icon="directions"
        iconColor={colors.action}
        title="Get directions"
        detail={`${lat.toFixed(4)}, ${lng.toFixed(4)}`}
        trailing={<Icon name="open-in-new" size={20} color={colors.softInk} />}
        onPress={() => openDirections(destination)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 180,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  notice: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'flex-start',
  },
});

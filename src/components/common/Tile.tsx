/** A choice with an icon over its label, and the grid that holds such choices. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space, surfaces } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  role: 'checkbox' | 'radio';
  icon: IconName;
  label: string;
  isChosen: boolean;
}

export function Tile({ icon, label, isChosen, ...rest }: Props): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > 1.25;
  return (
    <Tappable
      aria-label={label}
      aria-checked={isChosen}
      style={[styles.tile, isChosen && styles.chosen, hasLargeText && styles.twoAcross]}
      {...rest}
    >
      <Icon name={icon} size={28} color={isChosen ? colors.ink : colors.leaf} />
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      {isChosen && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={16} />
        </View>
      )}
    </Tappable>
  );
}

export function TileGrid({
  role,
  label,
  children,
}: {
  role: 'group' | 'radiogroup';
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  twoAcross: { flexBasis: '45%' },
  tile: {
    ...surfaces.card,
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.leaf },
  label: { textAlign: 'center' },
  tick: { position: 'absolute', top: 6, right: 6 },
});

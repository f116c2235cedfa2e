/** The tappable face of a list card: a tinted emblem, a name, and facts under it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, wash } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

/** In points at normal text size. On less, the name needs the emblem's room. */
const MIN_WIDTH_FOR_EMBLEM = 250;

interface Props extends Omit<TappableProps, 'style'> {
  emblem: { icon: IconName; color: string };
  name: string;
  trailing?: ReactNode;
}

export function EmblemRow({ emblem, name, trailing, children, ...press }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Tappable style={styles.row} {...press}>
      {width / fontScale >= MIN_WIDTH_FOR_EMBLEM && (
        <View style={[styles.emblem, { backgroundColor: wash(emblem.color) }]}>
          <Icon name={emblem.icon} size={26} color={emblem.color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="name">{name}</AppText>
        {children}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  emblem: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: space.xs },
});

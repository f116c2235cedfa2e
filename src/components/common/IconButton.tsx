/** A button that shows only an icon. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  /** On a dark disc, for use over art or a map. */
  floating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.ink,
  floating,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, floating && styles.floating]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: { backgroundColor: colors.veil },
});

/** A pill-shaped filter control, which grows into place when it appears. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from '../../hooks/useEntrance';
import { colors, radius, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** What a screen reader says, when that is more than the label. */
  spokenLabel?: string;
  kind?: 'plain' | 'action' | 'chosen';
  icon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  spokenLabel,
  kind = 'plain',
  icon,
  trailingIcon,
  onPress,
}: Props): ReactElement {
  const entrance = useEntrance();
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: 0.8 + 0.2 * entrance.get() }] }));
  const ink = kind === 'action' ? colors.action : colors.ink;
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.target}>
      <Animated.View style={[styles.chip, styles[kind], kind === 'chosen' && growing]}>
        {icon && <Icon name={icon} size={17} color={ink} />}
        <AppText variant="smallStrong" color={ink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { borderColor: colors.line },
  action: { borderColor: colors.action },
  chosen: { borderColor: colors.chosen, backgroundColor: colors.chosen },
});

/** A labeled button, and a row of them that wraps when the text is large. */
import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radius, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const INK = {
  primary: colors.onAction,
  danger: colors.onAction,
  outlined: colors.ink,
  quiet: colors.action,
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INK;
  icon?: IconName;
  disabled?: boolean;
  /** Its share of a ButtonRow's width. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  grow,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const share = grow === undefined ? null : { flexGrow: grow, flexBasis: 90 * grow * fontScale };
  return (
    <Tappable onPress={onPress} disabled={disabled} style={[styles.button, styles[kind], share]}>
      {icon && <Icon name={icon} size={20} color={INK[kind]} />}
      <AppText variant="strong" color={INK[kind]} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ButtonRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.failed },
  outlined: { borderWidth: 1, borderColor: colors.strongLine },
  quiet: { backgroundColor: 'transparent' },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

/** A row of a card: an icon, a title, a line of detail, and a chevron if it leads somewhere. */
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon: IconName;
  iconColor?: string;
  title: string;
  detail?: string;
  /** Shown under the title. */
  children?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  iconColor,
  title,
  detail,
  children,
  trailing,
  onPress,
  ...access
}: Props): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="small" color={colors.softInk}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color={colors.softInk} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row} {...access}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  text: { flex: 1, gap: 2, paddingVertical: space.md },
});

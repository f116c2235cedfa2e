/** A small tinted label, such as a land type or a status. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, wash } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  color: string;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: wash(color) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

/** Fills a screen that has nothing to list: why, and what to do next. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SHORT_SCREEN = 700;

interface Props {
  icon: IconName;
  iconColor?: string;
  title: string;
  body: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconColor, title, body, children }: Props): ReactElement {
  const size = useWindowDimensions().height < SHORT_SCREEN ? 52 : 88;
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon name={icon} size={size / 2} color={iconColor} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.softInk} style={styles.text}>
        {body}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: space.sm, marginTop: space.sm },
});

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
  /** Under other content, a short screen has no room for the icon. */
  isUnderContent?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  iconColor,
  title,
  body,
  isUnderContent,
  children,
}: Props): ReactElement {
  const isCramped = useWindowDimensions().height < SHORT_SCREEN && isUnderContent;
  return (
    <View style={styles.state}>
      {!isCramped && (
        <View style={styles.disc}>
          <Icon name={icon} size={44} color={iconColor} />
        </View>
      )}
      <AppText level={2} variant="heading" style={styles.text}>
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
    paddingVertical: space.lg,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: space.sm, marginTop: space.sm },
});

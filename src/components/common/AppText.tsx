/** Text in one of the theme's styles. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type TextVariant, typography } from '../../theme';

/** Titles start large, so they grow less than body text, as the systems' own do. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  title: 1.4,
  heading: 1.6,
  name: 1.8,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Makes it a heading: 1 for a screen's, 2 for a part's. */
  level?: 1 | 2;
}

export function AppText({
  variant = 'body',
  color = colors.ink,
  level,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[styles[variant], { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create(typography);

/** A line of text on a dark pill, legible over any map. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

export function MapLabel({ text, onPress }: { text: string; onPress?: () => void }): ReactElement {
  const label = (
    <AppText variant="smallStrong" color={onPress ? colors.action : colors.ink}>
      {text}
    </AppText>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.pill}>
      {label}
    </Tappable>
  ) : (
    <View style={styles.pill}>{label}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.veil,
  },
});

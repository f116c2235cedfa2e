/** Gently pulsing rows that hold the place of ones still loading. */
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, space, surfaces } from '../../theme';

const NAME_WIDTHS = ['80%', '60%', '90%', '70%', '55%'] as const;

export function Skeleton({
  label,
  rows = NAME_WIDTHS.length,
}: {
  label: string;
  rows?: number;
}): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.rows, pulsing]}>
      {NAME_WIDTHS.slice(0, rows).map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.emblem} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  emblem: { width: 48, height: 48, borderRadius: radius.control, backgroundColor: colors.raised },
  lines: { flex: 1, gap: space.sm },
  line: { width: '35%', height: 14, borderRadius: radius.badge, backgroundColor: colors.raised },
});

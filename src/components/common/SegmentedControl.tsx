/** A choice of one among a few, side by side in a pill. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `slim` matches a chip's height; `wide` shares out the whole width. */
  size?: 'slim' | 'wide';
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  size,
}: Props<Value>): ReactElement {
  const isSlim = size === 'slim';
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, isSlim && styles.slim]} />
      {segments.map(segment => {
        const isChosen = segment.value === value;
        const ink = isChosen ? colors.ink : colors.softInk;
        return (
          <Tappable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isChosen}
            onPress={() => onChange(segment.value)}
            style={[styles.target, size === 'wide' && styles.wide]}
          >
            <View style={[styles.segment, isSlim && styles.slim, isChosen && styles.chosen]}>
              {segment.icon ? (
                <Icon name={segment.icon} size={20} color={ink} />
              ) : (
                <AppText variant="smallStrong" color={ink}>
                  {segment.label}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: space.xs },
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  target: { paddingVertical: space.xs },
  wide: { flex: 1 },
  slim: { marginVertical: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.chosen },
});

/** A text field with a counter and its error. It sets no maxLength, which would cut pasted text. */
import { textLength } from '@nearlands/contract';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radius, space, surfaces, typography } from '../../theme';
import { AppText } from './AppText';
import { inputLook } from './inputLook';
import { ProblemText } from './ProblemText';

interface Props extends Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing' | 'placeholder'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  limit: number;
  /** Makes it a field of several lines. */
  height?: number;
  problem?: string;
  /** Until then only text over the limit counts as a problem, since the rest may be unfinished. */
  wasSubmitted: boolean;
  /** Shown beside the counter while there is no problem. */
  hint?: string;
  onFocus?: () => void;
}

export function TextField({
  label,
  value,
  limit,
  height,
  problem,
  wasSubmitted,
  hint,
  onFocus,
  ...rest
}: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const length = textLength(value);
  const showsProblem = problem !== undefined && (wasSubmitted || length > limit);
  return (
    <View style={styles.field}>
      <TextInput
        {...inputLook}
        aria-label={label}
        value={value}
        multiline={height !== undefined}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          height !== undefined && [styles.lines, { height }],
          isFocused && styles.focused,
          showsProblem && styles.wrong,
        ]}
        {...rest}
      />
      <View style={styles.foot}>
        <View style={surfaces.fill}>
          {showsProblem ? (
            <ProblemText message={problem} />
          ) : (
            <AppText variant="small" color={colors.softInk}>
              {hint}
            </AppText>
          )}
        </View>
        <AppText
          variant="small"
          color={length > limit ? colors.failed : colors.softInk}
        >{`${length} / ${limit}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { ...surfaces.card, ...inputLook.style, borderRadius: radius.control, padding: space.md },
  lines: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.failed },
  foot: { flexDirection: 'row', gap: space.md },
});

/** A one-line search box. */
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radius, space, surfaces } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputLook } from './inputLook';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'placeholder'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown while the box is empty, where the clear button otherwise is. */
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="magnify" color={colors.softInk} />
      <TextInput
        {...inputLook}
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value ? (
        <IconButton
          icon="close"
          label="Clear text"
          color={colors.softInk}
          onPress={() => input.onChangeText('')}
        />
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...surfaces.card,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  focused: { borderColor: colors.action },
  input: { ...inputLook.style, flex: 1, minWidth: 0, paddingHorizontal: space.sm },
});

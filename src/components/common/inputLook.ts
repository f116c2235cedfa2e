/** What every text input shares. Its border shows the focus, so it draws no outline. */
import type { TextInputProps } from 'react-native';
import { colors, fonts, typography } from '../../theme';

export const inputLook = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  placeholderTextColor: colors.softInk,
  cursorColor: colors.action,
  style: {
    minHeight: 46,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
} as const satisfies TextInputProps;

/** The bundled typefaces, and the text styles built on them. */
import type { TextStyle } from 'react-native';

/** Each is both the file's name (Android) and its PostScript name (iOS). */
export const fonts = {
  display: 'NationalPark-Bold',
  regular: 'PublicSans-Regular',
  semiBold: 'PublicSans-SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.display, fontSize: 21, lineHeight: 26 },
  name: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

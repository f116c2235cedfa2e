/** Styles that many components share. */
import type { ViewStyle } from 'react-native';
import { colors } from './colors';
import { radius, space } from './metrics';

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  /** The content of a scrolling screen of sections. */
  page: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    gap: space.xl,
  },
  /** The content of a scrolling list of cards. */
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  /** Badges and other short facts, side by side. */
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
  },
  fill: { flex: 1 },
} as const satisfies Record<string, ViewStyle>;

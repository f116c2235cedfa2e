/** Spacing on a 4-point grid, corner radii and the touch target. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, card: 14, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 60;

export const MOTION_MS = 180;

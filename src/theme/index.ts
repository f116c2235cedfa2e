/** Every color, size and text style that the screens use. */
export * from './colors';
export * from './metrics';
export * from './surfaces';
export * from './typography';

/** The app's fixed facts and time limits. */
export const APP_NAME = 'Nearlands';
export const APP_VERSION = '1.0.0';

export const BACKEND_TIMEOUT_MS = 10_000;
export const POSITION_TIMEOUT_MS = 10_000;
export const SUGGEST_DEBOUNCE_MS = 300;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

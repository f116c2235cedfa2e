/** What the app and the server agree on. */
export * from './codes';
export * from './distance';
export * from './errors';
export * from './feedback';
export * from './geocode';
export * from './place';
export * from './search';
export * from './states';
export * from './text';

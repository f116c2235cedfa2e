/** The browser harness. Nothing here imports vitest, so scripts and benchmarks use it too. */
export * from './axe';
export * from './build';
export * from './map';
export * from './phone';
export * from './stack';

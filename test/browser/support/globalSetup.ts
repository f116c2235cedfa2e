/** Builds the browser app once for the whole run. Tests find it with `inject('appDir')`. */
import type { TestProject } from 'vitest/node';
import { buildApp } from './build';

declare module 'vitest' {
  interface ProvidedContext {
    appDir: string;
  }
}

export async function setup(project: TestProject) {
  const { appDir, remove } = await buildApp();
  project.provide('appDir', appDir);
  return remove;
}

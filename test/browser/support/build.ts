/** Builds the browser app into a temporary folder. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface BuiltApp {
  appDir: string;
  remove: () => Promise<void>;
}

/** Unless it is for production, the build keeps React's warnings. */
export async function buildApp({ production = false } = {}): Promise<BuiltApp> {
  const appDir = await mkdtemp(join(tmpdir(), 'nearlands-app-'));
  const mode = production ? 'production' : 'development';
  const command = ['vite', 'build', 'dev', '--mode', mode, '--outDir', appDir, '--emptyOutDir'];
  await promisify(execFile)('npx', command, { env: { ...process.env, NODE_ENV: mode } });
  return { appDir, remove: () => rm(appDir, { recursive: true }) };
}

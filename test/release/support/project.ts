/** The checkout's files, and its React Native command line. */
import { XMLParser } from 'fast-xml-parser';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const run = promisify(execFile);

export const inProject = (...path) => resolve(import.meta.dirname, '../../..', ...path);

export const read = (...path) => readFileSync(inProject(...path), 'utf8');

export const readJson = (...path) => JSON.parse(read(...path));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

export const readXml = (...path) => xml.parse(read(...path), true);

/** Both build settings are always given, so a developer's own .env has no say. */
export function reactNative(args, settings = {}) {
  return run(process.execPath, [inProject('node_modules/react-native/cli.js'), ...args], {
    cwd: inProject(),
    env: { ...process.env, NODE_ENV: undefined, API_URL: '', MAPBOX_TOKEN: '', ...settings },
  });
}

export async function autolinking() {
  return JSON.parse((await reactNative(['config'])).stdout);
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'nearlands-release-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

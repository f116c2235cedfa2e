/** Finds and starts the Chromium that is installed on this computer. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = COMMANDS.flatMap(command => folders.map(folder => join(folder, command)));
  const found = process.env.CHROMIUM_PATH || onPath.find(path => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Playwright itself turns off background networking, updates and sync.
    args: ['--disable-gpu', '--disable-quic', '--deny-permission-prompts'],
  });
}

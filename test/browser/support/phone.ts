/** A freshly installed app on a phone of its own, in Chromium. */
import type { Point } from '@nearlands/contract';
import type { BrowserContext, Page, ViewportSize } from 'playwright-core';
import { DEVICE_KEY } from '../../../dev/device/state';
import { launchChromium } from './chromium';
import type { Stack } from './stack';

/** Chromium says this of its own copying whenever it shows WebGL without a graphics card. */
const NO_GPU_NOTE = 'GPU stall due to ReadPixels';

export interface PhoneOptions {
  /** With one, location access is granted. Without, it is denied when the app asks. */
  position?: Point;
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** Room for a status bar and a home bar. */
  safeArea?: { top: number; bottom: number };
  /** Runs before the first launch, to set routes, a clock or CPU throttling. */
  prepare?: (page: Page) => Promise<unknown>;
}

export interface Phone {
  page: Page;
  context: BrowserContext;
  /** Every console error and warning, and every uncaught error, so far. */
  consoleProblems: string[];
  /** Airplane mode: no connectivity and no backend, but the app still launches. */
  setOffline: (offline: boolean) => Promise<void>;
  /** Moves the phone, and grants location access. */
  setPosition: (position: Point) => Promise<void>;
  relaunch: () => Promise<void>;
  close: () => Promise<void>;
}

export async function openPhone(
  { appUrl }: Pick<Stack, 'appUrl'>,
  options: PhoneOptions = {},
): Promise<Phone> {
  const { position, viewport = { width: 390, height: 844 }, deviceScaleFactor } = options;
  const browser = await launchChromium();
  const context = await browser.newContext({ viewport, deviceScaleFactor, locale: 'en-US' });
  const page = await context.newPage();

  const phone: Phone = {
    page,
    context,
    consoleProblems: [],
    setOffline: offline => page.evaluate(changeDevice, { key: DEVICE_KEY, change: { offline } }),
    async setPosition({ lat, lng }) {
      await context.setGeolocation({ latitude: lat, longitude: lng });
      await context.grantPermissions(['geolocation']);
    },
    async relaunch() {
      await page.goto(appUrl);
    },
    close: () => browser.close(),
  };

  page.on('pageerror', error => phone.consoleProblems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !message.text().includes(NO_GPU_NOTE))
      phone.consoleProblems.push(message.text());
  });
  if (position) await phone.setPosition(position);
  if (options.safeArea) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: options.safeArea });
  }
  await options.prepare?.(page);
  await phone.relaunch();
  return phone;
}

/** Runs in the page, and looks to the app like a change made in the frame's controls. */
function changeDevice({ key, change }) {
  const device = JSON.parse(localStorage.getItem(key) ?? '{}');
  localStorage.setItem(key, JSON.stringify({ ...device, ...change }));
  dispatchEvent(new StorageEvent('storage'));
}

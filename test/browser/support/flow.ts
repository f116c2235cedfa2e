/** One server for a test file, and phones that must end each test with a quiet console. */
import type { Place } from '@nearlands/contract';
import type { Locator } from 'playwright-core';
import { beforeAll, expect, inject, onTestFinished } from 'vitest';
import { openPhone, type PhoneOptions } from './phone';
import { type Stack, startStack } from './stack';

/** Chromium's own line about an HTTP error that a test brought about. */
export const isFromTheApp = (line: string) =>
  !/^Failed to load resource.*status of (404|500)/.test(line);

export function setUpFlows(places?: Place[]) {
  const stack = {} as Stack;
  beforeAll(async () => {
    Object.assign(stack, await startStack({ appDir: inject('appDir'), places }));
    return stack.close;
  });

  async function newPhone(options: PhoneOptions & { expectsHttpErrors?: boolean } = {}) {
    const phone = await openPhone(stack, options);
    onTestFinished(async () => {
      await phone.close();
      expect(
        phone.consoleProblems.filter(line => !options.expectsHttpErrors || isFromTheApp(line)),
      ).toEqual([]);
    });
    return phone;
  }

  return { stack, newPhone };
}

export const expectShown = (locator: Locator) =>
  expect.poll(() => locator.count(), { message: `${locator}` }).toBe(1);
export const expectGone = (locator: Locator) =>
  expect.poll(() => locator.count(), { message: `${locator}` }).toBe(0);

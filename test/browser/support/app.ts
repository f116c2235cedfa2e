/** What a user does in the app, by the names that a screen reader would say. */
import type { Locator, Page } from 'playwright-core';

const SCROLL_TIMEOUT_MS = 30_000;

const shown = (locator: Locator) => locator.filter({ visible: true });

export const control = (page: Page | Locator, role, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });
export const button = (page: Page | Locator, name: string | RegExp) =>
  control(page, 'button', name);
export const heading = (page: Page, name: string | RegExp) => control(page, 'heading', name);
export const field = (page: Page, name: string) => control(page, 'textbox', name);
export const text = (page: Page | Locator, words: string | RegExp) =>
  shown(page.getByText(words, { exact: true }));
export const sheet = (page: Page) => page.getByRole('dialog');
export const rows = (page: Page, testId = 'result') => shown(page.getByTestId(testId));

export const tap = (page: Page | Locator, name: string | RegExp) => button(page, name).click();
export const choose = (page: Page, name: string | RegExp) => control(page, 'radio', name).click();
export const openTab = (page: Page, name: string) =>
  control(page, 'tab', new RegExp(`${name}$`)).click();

/** Finishes onboarding with location allowed, and waits for the first search. */
export async function allowLocation(page: Page) {
  await tap(page, 'Allow');
  await searchDone(page);
}

export async function searchDone(page: Page) {
  await page.locator('[aria-busy="false"]').getByTestId('result-count').waitFor();
}

export async function waitForNoticesToClose(page: Page) {
  await page.locator('[role=status]:empty').waitFor({ state: 'attached' });
}

export async function enterLocation(page: Page, label: string) {
  await field(page, 'Location').fill(label);
  await tap(page, label);
  await heading(page, label).waitFor();
}

export async function chooseActivities(page: Page, ...labels: string[]) {
  await tap(page, 'Activities');
  for (const label of labels) await control(page, 'checkbox', label).click();
  await tap(page, 'Done');
}

export async function chooseRadius(page: Page, radius: string) {
  await tap(page, /^Radius/);
  await choose(page, radius);
  await button(page, `Radius, ${radius}`).waitFor();
}

export async function openPlace(page: Page, name: string, testId = 'result') {
  const mountedRows = rows(page, testId);
  const targetRow = mountedRows.filter({ hasText: name }).first();
  // The list is virtualized, so a row further down mounts only after a scroll.
  const deadline = Date.now() + SCROLL_TIMEOUT_MS;
  while (!(await targetRow.count()) && Date.now() < deadline) {
    await mountedRows.last().evaluate(row => row.scrollIntoView({ block: 'nearest' }));
  }
  await targetRow.click();
  await heading(page, name).waitFor();
}

export async function starPlace(page: Page, name: string) {
  await openPlace(page, name);
  await tap(page, 'Add to favorites');
  await button(page, 'Remove from favorites').waitFor();
  await tap(page, 'Back');
}

export async function saveText(page: Page, label: string, words: string) {
  await control(sheet(page), 'textbox', label).fill(words);
  await tap(sheet(page), 'Save');
}

export async function openFeedback(page: Page) {
  await openTab(page, 'More');
  await tap(page, /^Feedback/);
}

export async function sendFeedback(page: Page, message: string, category = 'Bug') {
  await choose(page, 'Write');
  await choose(page, category);
  await field(page, 'Message').fill(message);
  await tap(page, 'Send');
  const item = rows(page, 'feedback-item').filter({ hasText: message });
  await item.waitFor();
  return item;
}

/** Spends the item's remaining attempts without sitting out the waits between them. */
export async function hurryUntilFailed(item: Locator) {
  while (!(await text(item, 'Failed').isVisible())) {
    await button(item, 'Send now')
      .click({ timeout: 500 })
      .catch(() => {});
  }
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

export const scrollTo = (scroller: Locator, top: number) =>
  shown(scroller).evaluate((element, to) => (element.scrollTop = to), top);

/** Writes straight into one of the phone's stores, which the app must have opened once. */
export function putRecords(page: Page, database: string, records: Record<string, string>) {
  return page.evaluate(
    async ([name, entries]) => {
      const opening = indexedDB.open(name);
      await new Promise(opened => opening.addEventListener('success', opened));
      const writing = opening.result.transaction('records', 'readwrite');
      for (const [key, value] of entries) writing.objectStore('records').put(value, key);
      await new Promise(written => writing.addEventListener('complete', written));
    },
    [database, Object.entries(records)] as const,
  );
}

/** Each mounted result as its name, distance and unit. */
export async function readResults(page: Page) {
  return (await rows(page).allInnerTexts()).map(row => {
    const lines = row.split('\n').filter(line => /\w/.test(line));
    return { name: lines[0], distance: Number(lines.at(-2)), unit: lines.at(-1) };
  });
}

/** Does something that starts a search, and waits for its answer to show. */
export async function searching(page: Page, urlPart: string, act: () => Promise<unknown>) {
  await Promise.all([page.waitForResponse(response => response.url().includes(urlPart)), act()]);
  await searchDone(page);
}

/** Scrolls the results until `expectedText` is mounted. Returns the maximum mounted row count. */
export async function scrollResultsUntil(page: Page, expectedText: string) {
  const list = page.getByTestId('results');
  let maxRowCount = 0;
  while (!(await list.getByText(expectedText).count())) {
    await list.evaluate(element => (element.scrollTop += 1500));
    maxRowCount = Math.max(maxRowCount, await list.getByTestId('result').count());
  }
  return maxRowCount;
}

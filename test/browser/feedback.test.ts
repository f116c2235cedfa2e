/** Feedback from the form to the publisher's inbox, and a correction all the way back. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { POSITIONS } from '../../dev/device/state';
import { runNode } from '../support/serverProcess';
import * as app from './support/app';
import { expectGone, expectShown, setUpFlows } from './support/flow';

const { stack, newPhone } = setUpFlows();
const ARCHES = 'Arches National Park';

async function phoneInMoab(options = {}) {
  const phone = await newPhone({ position: POSITIONS.moab, ...options });
  await app.allowLocation(phone.page);
  return phone;
}

async function command(name: string, ...args: string[]) {
  const exit = await runNode(['--import', 'tsx', `backend/src/commands/${name}.ts`, ...args], {
    DATABASE_URL: stack.databaseUrl,
  });
  expect(exit.code, exit.stderr).toBe(0);
  return exit.stdout;
}

const storedMessages = async () =>
  (await stack.db.selectFrom('feedback').select('message').execute()).map(row => row.message);

test('three failures, then Retry and Retry all, end in one row each', async () => {
  const { page, relaunch } = await phoneInMoab({ expectsHttpErrors: true });
  const messages = ['The first to fail.', 'The second to fail.', 'The third to fail.'];
  let failures = 0;
  await page.route('**/api/feedback', route =>
    route.fulfill({ status: 500, json: { message: `Failure ${++failures}` } }),
  );
  await app.openFeedback(page);
  for (const message of messages) await app.hurryUntilFailed(await app.sendFeedback(page, message));
  expect(failures).toBe(9);

  await page.unrouteAll();
  await relaunch();
  await app.openFeedback(page);
  const newest = app.rows(page, 'feedback-item').first();
  await expectShown(app.text(newest, /The server had a problem after 3 tries$/));
  await app.tap(newest, 'Retry');
  await expectShown(app.text(newest, 'Sent'));
  expect(await storedMessages()).toEqual([messages[2]]);
  await app.tap(page, 'Retry all');
  await expect.poll(() => app.text(page, 'Sent').count()).toBe(3);
  expect((await storedMessages()).sort()).toEqual(messages);
});

test('a draft survives a relaunch and "Report a problem", in either tab', async () => {
  const { page, relaunch } = await phoneInMoab();
  await app.openFeedback(page);
  await app.field(page, 'Message').fill('Half a thought');
  await expectShown(app.text(page, 'Draft saved'));
  await relaunch();
  await app.openFeedback(page);
  await app.openTab(page, 'Find');
  await app.openPlace(page, ARCHES);
  await app.tap(page, /^Report a problem/);

  expect(await app.field(page, 'Message').inputValue()).toBe('Half a thought');
  expect(await app.control(page, 'radio', 'Data correction').isChecked()).toBe(true);
  await expectShown(app.text(page, 'National park · UT'));
  await app.field(page, 'Message').fill('A whole thought');
  await app.openTab(page, 'More');
  await expect.poll(() => app.field(page, 'Message').inputValue()).toBe('A whole thought');
});

test('a long paste is kept whole and refused, and a double tap sends once', async () => {
  const { page } = await phoneInMoab();
  await app.openFeedback(page);
  await app.field(page, 'Message').fill('🌲'.repeat(2005));
  await expectShown(app.text(page, '2005 / 2000'));
  await expectShown(app.text(page, 'Keep it to 2000 characters.'));
  await app.field(page, 'Message').fill('Tapped twice in a hurry.');
  await app.button(page, 'Send').dblclick();
  await expectShown(app.text(page, 'Sent'));
  await expectShown(app.control(page, 'radio', 'History (1)'));
  await app.choose(page, 'Write');
  expect(await app.field(page, 'Message').inputValue()).toBe('');
});

test('the error is visible in the space that a keyboard leaves on a 320x568 screen', async () => {
  const { page } = await phoneInMoab({ viewport: { width: 320, height: 568 } });
  await app.openFeedback(page);
  await app.field(page, 'Message').fill('Too short');
  await app.tap(page, 'Send');
  await app.field(page, 'Message').focus();
  await page.setViewportSize({ width: 320, height: 350 });
  const isErrorUncovered = () =>
    page.getByRole('alert').evaluate(element => {
      const { left, bottom } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + 1, bottom - 1));
    });
  await expect.poll(isErrorUncovered).toBe(true);
});

test('offline, a related place is found among cached places, and Delete asks first', async () => {
  const { page, setOffline } = await phoneInMoab();
  await app.searching(page, 'lat=39', () => app.enterLocation(page, 'Denver, CO'));
  await setOffline(true);
  await app.openFeedback(page);
  await app.tap(page, 'Choose a place');
  await app.field(page, 'Search places').fill('point horse');
  await app.tap(page, /^Dead Horse Point/);
  const item = await app.sendFeedback(page, 'On second thought, never mind.');
  await expectShown(
    app.text(item, /^Dead Horse Point State Park · Just now · Waiting for a connection$/),
  );

  await app.tap(item, 'Delete');
  await expectShown(app.text(page, "It hasn't been sent, and now it won't be."));
  await app.tap(app.sheet(page), 'Delete');
  await expectShown(app.heading(page, 'No feedback yet'));
});

test('a correction is reported, read in the inbox, fixed by export and import, and seen', async () => {
  const { page, relaunch } = await phoneInMoab();
  await app.openPlace(page, 'Portal Trail');
  await expectShown(app.heading(page, 'Activities'));
  await expectGone(app.text(page, 'Bird watching'));
  await app.tap(page, /^Report a problem/);
  await expectShown(
    app.text(await app.sendFeedback(page, 'Bird watching is missing.', 'Data correction'), 'Sent'),
  );

  const inbox = await command('feedback', 'list', '--category', 'data');
  expect(inbox).toContain('Portal Trail');
  expect(inbox).toContain('Bird watching is missing.');
  const place = JSON.parse(await command('places', 'export', /ridb-\d+/.exec(inbox)[0]));
  place.activities.push({ code: 'bird_watching', description: 'Swifts nest in the cliffs.' });
  const folder = await mkdtemp(join(tmpdir(), 'nearlands-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'fix.jsonl'), JSON.stringify(place));
  await command('places', 'import', join(folder, 'fix.jsonl'));

  await relaunch();
  await app.openPlace(page, 'Portal Trail');
  await expectShown(app.text(page, 'Swifts nest in the cliffs.'));
});

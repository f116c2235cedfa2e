/** More, Feedback and Settings. */
import { POSITIONS } from '../../../dev/device/state';
import * as app from '../../browser/support/app';
import { LOGIN_PAGE, type Tour } from './types';

export const feedback: Tour = {
  name: 'feedback',
  phone: { position: POSITIONS.moab },
  async walk({ page, setOffline, relaunch }, stopAt) {
    await app.allowLocation(page);
    await app.openFeedback(page);
    await stopAt('blank');
    await app.field(page, 'Message').fill('Too short');
    await app.tap(page, 'Send');
    await app.text(page, 'Write at least 10 characters.').waitFor();
    await stopAt('too-short');
    await app.choose(page, 'History');
    await stopAt('history-empty');

    await app
      .text(await app.sendFeedback(page, 'Let me sort favorites by distance.', 'Idea'), 'Sent')
      .waitFor();
    await page.route('**/api/feedback', route => route.fulfill(LOGIN_PAGE));
    const failing = await app.sendFeedback(
      page,
      'The map stayed blank after I changed the radius.',
    );
    await app.text(failing, /Next try in/).waitFor();
    await stopAt('history-waiting');
    await app.hurryUntilFailed(failing);

    await setOffline(true);
    await relaunch();
    await app.openFeedback(page);
    await app.choose(page, 'Write');
    await app.choose(page, 'Data correction');
    await app.tap(page, 'Choose a place');
    await app.sheet(page).waitFor();
    await stopAt('related-place');
    await app.tap(app.sheet(page), /^Arches National Park/);
    await app
      .field(page, 'Message')
      .fill('The campground takes RVs, but RVing is missing from the activities.');
    await stopAt('write');
    await app.tap(page, 'Send');
    await app.text(page, 'Queued').waitFor();
    await app.waitForNoticesToClose(page);
    await stopAt('history');
    await app.tap(failing, 'Delete');
    await app.sheet(page).waitFor();
    await stopAt('delete');
    await app.tap(page, 'Cancel');
    await app.tap(page, 'Back');
    await stopAt('more');

    await app.putRecords(page, 'nearlands-user', { 'feedback/damaged': '{"version":1,"val' });
    await relaunch();
    await app.openFeedback(page);
    await app.text(page, 'Unreadable message').waitFor();
    await stopAt('history-damaged');
  },
};

export const settings: Tour = {
  name: 'settings',
  phone: { position: POSITIONS.moab },
  async walk({ page, relaunch }, stopAt) {
    await app.allowLocation(page);
    await app.openTab(page, 'More');
    await app.tap(page, /^Settings/);
    await stopAt('main');
    for (const [row, state] of [
      [/^Allowed while/, 'system'],
      [/^Tell a friend/, 'tell-a-friend'],
      [/^Clear history/, 'clear-history'],
    ] as const) {
      await app.tap(page, row);
      await app.sheet(page).waitFor();
      await stopAt(state);
      await page.keyboard.press('Escape');
    }
    await app.tap(page, 'Privacy and data credits');
    await stopAt('about');

    await page.addInitScript(
      'IDBObjectStore.prototype.getAllKeys = () => { throw new Error("Unreadable disk") }',
    );
    await relaunch();
    await app.heading(page, "Couldn't open your saved data").waitFor();
    await stopAt('recovery');
  },
};

/** Place Detail's sections and links, and what becomes of a favorite or a saved search. */
import { expect, test } from 'vitest';
import { deletePlaces } from '../../backend/src/modules/places/writes';
import { POSITIONS } from '../../dev/device/state';
import { makePlace } from '../support/places';
import * as app from './support/app';
import { expectGone, expectShown, setUpFlows } from './support/flow';

const BARE = makePlace({ id: 'bare', name: 'Bare Flat', lat: 40 });
const CLOSING = makePlace({ id: 'closing', name: 'Closing Park' });
const FULL = makePlace({
  id: 'full',
  name: 'Full Canyon',
  overview: `${'Red rock all around. '.repeat(30)}The very end.`,
  activities: [{ code: 'hiking', description: 'One loop.' }],
  phones: [
    { label: 'Camping', number: '1-877-444-CAMP' },
    { label: 'Office', number: '435.259.2100 x12' },
  ],
  seasonality: 'Open all year.',
  lodging: [
    { name: 'Plain Lodge', kind: 'lodging', detail: 'Ten rooms.', url: 'http://lodge.example' },
  ],
  partners: [{ name: 'Canyon Friends', url: 'javascript:alert(1)' }],
  links: [
    { title: 'Secure site', kind: 'website', url: 'https://canyon.example/visit' },
    { title: 'Plain site', kind: 'website', url: 'http://canyon.example' },
  ],
  articles: [{ title: 'A short history', url: 'https://canyon.example/history' }],
  nearby: [{ name: BARE.name, placeId: BARE.id, lat: BARE.lat, lng: BARE.lng }],
});
const { stack, newPhone } = setUpFlows([FULL, BARE, CLOSING]);

async function phoneOn(name: string, options = {}) {
  const phone = await newPhone({ position: POSITIONS.moab, ...options });
  await app.allowLocation(phone.page);
  await app.openPlace(phone.page, name);
  return phone;
}

const sections = page => () => page.getByRole('heading', { level: 2 }).allTextContents();

test('all ten sections stand in order, and a nearby place opens on top with only its own', async () => {
  const { page } = await phoneOn(FULL.name);
  await expect
    .poll(sections(page))
    .toEqual([
      'Overview',
      'Activities',
      'Map',
      'Phone numbers',
      'Seasonality and weather',
      'Lodging and concessions',
      'Non-profit partners',
      'Events and websites',
      'Related articles',
      'Nearby attractions',
    ]);
  await expectGone(app.text(page, /The very end/));
  await app.tap(page, 'Read more');
  await expectShown(app.text(page, /The very end/));

  await app.tap(page, /^Bare Flat/);
  await expect.poll(sections(page)).toEqual(['Map']);
  await expectShown(app.text(page, 'Utah · 99 mi from you'));
  await app.tap(page, 'Back');
  await expectShown(app.heading(page, FULL.name));
});

test('only https opens, and only a whole US number dials', async () => {
  const { page } = await phoneOn(FULL.name);
  for (const plainText of ['Plain Lodge', 'Canyon Friends', '1-877-444-CAMP']) {
    await expectShown(app.text(page, plainText));
    await expectGone(app.button(page, new RegExp(plainText)));
  }
  await expectGone(app.text(page, 'Plain site'));
  await expectShown(app.button(page, '(435) 259-2100 ext. 12 Office'));

  await app.tap(page, /^Secure site/);
  await expectShown(app.text(page, 'https://canyon.example/visit'));
  await app.tap(page, 'Close');
  await app.tap(page, 'Share');
  await expectShown(app.text(page, /^Full Canyon, Utah\shttps:\/\/canyon.example\/visit/));
});

test('unstarring offers Undo, and a removed place is marked and can still be deleted', async () => {
  const { page } = await phoneOn(CLOSING.name, { expectsHttpErrors: true });
  await app.tap(page, 'Add to favorites');
  await app.openTab(page, 'Favorites');
  await app.tap(page, /^Edit note/);
  await app.saveText(page, 'Note', 'Bring a kite');
  await app.openTab(page, 'Find');
  await app.tap(page, 'Remove from favorites');
  await app.tap(page, 'Undo');
  await expectShown(app.button(page, 'Remove from favorites'));

  await deletePlaces(stack.db, [CLOSING.id]);
  await app.openTab(page, 'Favorites');
  await expectShown(app.button(page, /No longer listed Bring a kite$/));
  await app.tap(page, /^Edit note/);
  await app.tap(page, 'Delete favorite');
  await expectShown(app.heading(page, 'Star a place to keep it here'));
});

test('a saved search is renamed, deleted and brought back', async () => {
  const { page } = await newPhone({ position: POSITIONS.moab });
  await app.allowLocation(page);
  await app.tap(page, 'Save search');
  await app.saveText(page, 'Name', 'Close by');
  await app.openTab(page, 'Saved');
  await app.tap(page, /^Rename/);
  await app.saveText(page, 'Name', 'After work');
  await expectGone(app.sheet(page));
  await app.swipeLeft(page, app.rows(page, 'saved-search'));
  await app.tap(page, 'Delete After work');
  await expectShown(app.heading(page, 'Save a search from Find'));
  await app.tap(page, 'Undo');
  await expectShown(app.button(page, 'After work Any activity Near me · 50 mi'));
});

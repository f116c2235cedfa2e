/** What an editor changes or removes outlasts later imports, while the rest keeps updating. */
import { beforeEach, expect, test } from 'vitest';
import { findPlaces, removePlaces, revertPlaces } from '../../backend/src/modules/imports';
import { npsPark, npsPhone, shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const yellowstone = () => bench.place('nps-yell');
const correctedFields = async () => (await findPlaces(bench.db, 'nps-yell'))[0].correctedFields;
const NEW_PHONES = [{ label: 'Desk', number: '307-344-2999' }];

beforeEach(async () => {
  await bench.nps([npsPark(npsPhone('3073442001'))]);
});

test('an unchanged export imports as no change', async () => {
  const before = await bench.places();
  expect(await bench.editor(before)).toMatchObject({ changed: 0, unchanged: 1 });
  expect(await bench.places()).toEqual(before);
  expect(await correctedFields()).toEqual([]);
});

test('changed and emptied fields survive an import, the others update, and revert undoes it', async () => {
  const exported = await yellowstone();
  await bench.editor({ ...exported, phones: NEW_PHONES, links: [] });
  expect((await yellowstone()).updatedAt > exported.updatedAt).toBe(true);

  await bench.nps([npsPark({ ...npsPhone('3073442002'), description: 'Newer text.' })]);
  expect(await yellowstone()).toMatchObject({
    phones: NEW_PHONES,
    links: [],
    overview: 'Newer text.',
  });

  expect(await revertPlaces(bench.db, ['nps-yell'])).toEqual([
    { id: 'nps-yell', result: 'reverted' },
  ]);
  expect((await yellowstone()).phones).toMatchObject([{ number: '(307) 344-2002' }]);
});

test('an agency change that a correction hides does not move updatedAt', async () => {
  await bench.editor({ id: 'nps-yell', phones: NEW_PHONES });
  const before = await yellowstone();
  expect(await bench.nps([npsPark(npsPhone('3073442002'))])).toMatchObject({
    changed: 0,
    unchanged: 1,
  });
  expect(await yellowstone()).toEqual(before);
});

test('an old export does not pin what an agency has changed since', async () => {
  const exported = await yellowstone();
  await bench.nps([npsPark({ description: 'Second text.' })]);
  await bench.nps([npsPark({ description: 'Third text.' })]);

  const report = await bench.editor({ ...exported, phones: NEW_PHONES });
  expect(await yellowstone()).toMatchObject({ overview: 'Third text.', phones: NEW_PHONES });
  expect(await correctedFields()).toEqual(['phones']);
  expect(report.notes).toEqual([
    expect.stringMatching(/overview changed after this export.*newer value stays/),
    expect.stringMatching(/phones changed after this export.*Your change replaces/),
  ]);
});

test('two editors who correct the same export keep both corrections', async () => {
  const exported = await yellowstone();
  await bench.editor({ ...exported, overview: 'First editor.' });
  await bench.editor({ ...exported, phones: NEW_PHONES });
  expect(await bench.editor({ ...exported, phones: NEW_PHONES })).toMatchObject({ unchanged: 1 });
  expect(await yellowstone()).toMatchObject({ overview: 'First editor.', phones: NEW_PHONES });
});

test('a short record changes only its fields, and text stays as typed', async () => {
  const before = await yellowstone();
  const typed = { name: 'YNP', overview: 'Use the <b> gate &amp; park.' };
  await bench.editor({ id: 'nps-yell', ...typed, activities: ['fishing'] });
  expect(await yellowstone()).toEqual({
    ...before,
    ...typed,
    activities: [{ code: 'fishing', description: '' }],
    updatedAt: expect.any(String),
  });
});

test('half a corrected point keeps the whole point, and a wrong one is skipped', async () => {
  expect((await bench.editor({ id: 'nps-yell', lng: 110.55 })).skipped).toMatchObject([
    { reason: expect.stringContaining('minus sign') },
  ]);
  await bench.editor({ id: 'nps-yell', lat: 44.46 });
  await bench.nps([npsPark({ latitude: '44.9', longitude: '-110.1' })]);
  expect(await yellowstone()).toMatchObject({ lat: 44.46, lng: -110.55 });
});

test('an editor is told of a link that the app will hide', async () => {
  const report = await bench.editor({
    id: 'nps-yell',
    articles: [{ title: 'Old', url: 'http://old.example' }],
  });
  expect(report.notes).toEqual([expect.stringContaining('the app hides http://old.example')]);
});

test('a removal survives imports, and revert first restores the place with its corrections', async () => {
  await bench.editor({ id: 'nps-yell', phones: NEW_PHONES });
  const exported = await yellowstone();
  await removePlaces(bench.db, ['nps-yell']);

  const skipped = [{ reason: expect.stringContaining('revert nps-yell') }];
  expect(await bench.nps([npsPark({ description: 'Newer text.' })])).toMatchObject({
    added: 0,
    unchanged: 0,
    skipped,
  });
  expect(await bench.editor(exported)).toMatchObject({ skipped });
  expect(
    await bench.starter([{ ...exported, id: 'starter-yellowstone', phones: [] }]),
  ).toMatchObject({
    skipped,
  });
  expect(await bench.ids()).toEqual([]);
  expect(await findPlaces(bench.db, 'yellowstone')).toMatchObject([{ removed: true }]);

  await revertPlaces(bench.db, ['nps-yell']);
  await bench.editor(exported);
  expect(await yellowstone()).toMatchObject({ overview: 'Newer text.', phones: NEW_PHONES });
  await revertPlaces(bench.db, ['nps-yell']);
  expect((await yellowstone()).phones).toEqual([]);
});

test('one unknown id stops a removal of several', async () => {
  await expect(removePlaces(bench.db, ['nps-yell', 'nps-nope'])).rejects.toThrow(
    'No place has the id nps-nope',
  );
  expect(await bench.ids()).toEqual(['nps-yell']);
});

test("an editor's own place wins over a later source, until it is reverted", async () => {
  const own = shortPlace('elm', { name: 'Elm Park', overview: '', phones: NEW_PHONES });
  await bench.editor(own);
  expect(await revertPlaces(bench.db, ['elm'])).toMatchObject([{ result: 'not edited' }]);

  await bench.mapped('Id,Name,Lat,Lng,About\n1,Elm Park,38.571,-109.55,Shady.\n', {
    columns: { key: 'Id', name: 'Name', lat: 'Lat', lng: 'Lng', overview: 'About' },
  });
  expect(await bench.editor(own)).toMatchObject({ unchanged: 1 });
  expect(await bench.place('elm')).toMatchObject({
    lat: 38.57,
    overview: 'Shady.',
    phones: NEW_PHONES,
  });

  await revertPlaces(bench.db, ['town-1']);
  expect(await bench.place('elm')).toMatchObject({ id: 'elm', lat: 38.571, phones: [] });
});

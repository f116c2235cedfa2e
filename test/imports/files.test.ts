/** Files as people save them give the same places, and broken ones change nothing. */
import { truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { importPlaces } from '../../backend/src/modules/imports';
import { shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const TABLE = 'Id,Name,Lat,Lng,Note\n1,Cañon Park,38.57,-109.55,x\n2,"Oak Park",38.6,-109.5,\n';
const EXPECTED = [
  { id: 'town-1', name: 'Cañon Park', lat: 38.57, lng: -109.55 },
  { id: 'town-2', name: 'Oak Park', lat: 38.6, lng: -109.5 },
];
const PLACES = EXPECTED.map(place => shortPlace(place.id, place));
const LINES = PLACES.map(place => `${JSON.stringify(place)}\n`).join('');
const BANNER = '\n> nearlands@1.0.0 places\n> tsx backend/src/commands/places.ts export\n\n';

test.each([
  ['commas', TABLE],
  ['semicolons and decimal commas', TABLE.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['spaces after commas', TABLE.replaceAll(',', ', ')],
  ['a BOM and CRLF', `\ufeff${TABLE.replaceAll('\n', '\r\n')}`],
  ['another case in the header', TABLE.replace('Id,Name,Lat', 'ID, name ,LAT')],
  ['title rows', `Town parks, by name\n,,,,\n${TABLE}`],
  ['empty rows', TABLE.replaceAll('\n', '\n\n,,,,\n')],
  ['a repeated header', TABLE.replace('\n2,', '\nId,Name,Lat,Lng,Note\n2,')],
  ['empty last cells left off', TABLE.replace(',\n', '\n')],
  ['no last line break', TABLE.trimEnd()],
  ['keys saved as other numbers', TABLE.replace('\n1,', '\n1.0,').replace('\n2,', '\n002,')],
  ['decomposed accents', TABLE.normalize('NFD')],
])('a table with %s', async (_, text) => {
  expect((await bench.mapped(text)).skipped).toEqual([]);
  expect(await bench.places()).toMatchObject(EXPECTED);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const report = await bench.mapped(
    'Parks\n\nId,Name,Lat,Lng\n1,"Elm\nPark",38.5,-109.5\n\n2,Oak Park,,\n',
  );
  expect(report.skipped).toMatchObject([{ where: expect.stringMatching(/parks\.csv, row 6$/) }]);
});

test.each([
  ['cut off in a row', `${TABLE}3,Ash Park,38.`, /cut off in row 4/],
  ['cut off in quotes', `${TABLE}3,"Ash Pa`, /cut off, or a quote is never closed, in row 4/],
  [
    'an unquoted comma',
    `${TABLE}3,Ash, Jr. Park,38.5,-109.5,x\n`,
    /row 4 has 6 cells under 5 columns/,
  ],
  ['a column twice', TABLE.replace('Note', 'NAME'), /two columns named "Name"/],
  ['another encoding', Buffer.from(TABLE, 'latin1'), /not UTF-8/],
  ['nothing in it', '', /is empty/],
])('a table that is broken is refused: %s', async (_, content, message) => {
  await expect(bench.mapped(content)).rejects.toThrow(message);
  expect(await bench.ids()).toEqual([]);
});

test.each([
  ['an array', JSON.stringify(PLACES)],
  ['an indented array with a BOM', `\ufeff${JSON.stringify(PLACES, null, 2)}`],
  ['lines', LINES],
  ['lines with CRLF and gaps', LINES.replaceAll('\n', '\r\n\r\n')],
  ["lines under npm's banner", BANNER + LINES],
  ['numbers in quotes', LINES.replace('38.57', '"38.57"')],
])('Place JSON as %s', async (_, text) => {
  await bench.editor(text);
  expect(await bench.places()).toMatchObject(EXPECTED);
});

test('Place JSON as one indented object', async () => {
  await bench.editor(BANNER + JSON.stringify(PLACES[0], null, 2));
  expect(await bench.ids()).toEqual(['town-1']);
});

test.each([
  ['cut-off lines', LINES.slice(0, -30), /line 2 is cut off/],
  ['a cut-off array', JSON.stringify(PLACES).slice(0, -1), /is cut off/],
  ['a stray comma', '[\n{"id": "a",},\n{}]', /not valid JSON on line 2/],
  [
    'a misspelled field',
    [...PLACES, shortPlace('c', { overveiw: 'x' })],
    /record 3: Unrecognized key: "overveiw"/,
  ],
  [
    'an unknown activity',
    [shortPlace('c', { activities: ['swimming'] })],
    /activities\.0.*water_sports/,
  ],
  ['an unknown state', [shortPlace('c', { state: 'ZZ' })], /state: must be a US state/],
  ['an id twice', LINES + LINES, /line 3 repeats the id town-1/],
  [
    'a correction to an unknown id',
    { id: 'nps-yel', overview: 'x' },
    /no place has the id nps-yel/,
  ],
  [
    'a huge place',
    [shortPlace('c', { overview: 'x'.repeat(200_000) })],
    /over the limit of 200000 characters/,
  ],
  ['a response page', { total: '0', data: [] }, /--format nps/],
  ['GeoJSON', { type: 'FeatureCollection', features: [] }, /--mapping/],
])('Place JSON that is wrong is refused: %s', async (_, content, message) => {
  await expect(bench.editor(content)).rejects.toThrow(message);
  expect(await bench.ids()).toEqual([]);
});

test('a fault after many good records still changes nothing', async () => {
  const many = Array.from({ length: 600 }, (_, index) => JSON.stringify(shortPlace(`p${index}`)));
  await expect(bench.editor(`${many.join('\n')}\n{"id":`)).rejects.toThrow('line 601 is cut off');
  expect(await bench.db.selectFrom('source_records').select('id').execute()).toEqual([]);
});

test('a file over the size limit is refused unread', async () => {
  const file = bench.save('big.json', '[');
  truncateSync(file, 201e6);
  await expect(importPlaces(bench.db, [file])).rejects.toThrow('over the size limit of 200 MB');
  truncateSync(file, 1001e6);
  await expect(importPlaces(bench.db, [file])).rejects.toThrow('over the size limit of 1000 MB');
});

test('a folder gives its files, and names those that it passes over', async () => {
  bench.save('in/notes.txt', 'x');
  const folder = dirname(bench.save('in/places.JSONL', LINES));
  expect(await importPlaces(bench.db, [folder])).toMatchObject({
    added: 2,
    notes: [expect.stringContaining('notes.txt')],
  });
  await expect(importPlaces(bench.db, [folder], { format: 'ridb' })).rejects.toThrow(
    'holds no .csv',
  );
  await expect(importPlaces(bench.db, [`${folder}/gone`])).rejects.toThrow('no file or folder');
});

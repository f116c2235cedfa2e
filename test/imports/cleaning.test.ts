/** The rules that clean text, names, phones, points and amenity words. */
import { placeIdSchema } from '@nearlands/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overviewDeniesAccess } from '../../backend/src/modules/imports/cleaning/access';
import { vocabularyWith } from '../../backend/src/modules/imports/cleaning/activities';
import { recordId } from '../../backend/src/modules/imports/cleaning/identity';
import { locate } from '../../backend/src/modules/imports/cleaning/location';
import { cleanName, isPlaceholder } from '../../backend/src/modules/imports/cleaning/names';
import { cleanPhones } from '../../backend/src/modules/imports/cleaning/phones';
import { readableText } from '../../backend/src/modules/imports/cleaning/text';
import { readDegrees } from '../../backend/src/modules/imports/readers/coordinates';
import { activitiesOf } from '../support/places';

test.each([
  [
    '<h2>Overview</h2><p>Fish &amp; swim.</p><p>Camp&nbsp;here.</p>',
    'Overview\n\nFish & swim.\n\nCamp here.',
  ],
  ['<ul><li>Bass</li><li>Trout</li></ul>', '• Bass\n• Trout'],
  ['<style>p{}</style><img alt="Map" src="m.png"><script>go()</script>A lake.', 'A lake.'],
  ['One.\rTwo.\r\r\r\rThree.', 'One.\nTwo.\n\nThree.'],
  ['Fish &amp; swim.\n\nCamp.', 'Fish & swim.\n\nCamp.'],
  [
    'A quiet lake.Other trails are near. See Recreation.gov now.',
    'A quiet lake. Other trails are near. See Recreation.gov now.',
  ],
  [
    'Wolves, moose and\r\r280 kinds of\rbirds live here.',
    'Wolves, moose and 280 kinds of birds live here.',
  ],
  ['The <a href="x">dam</a> is tall. <a href="y">Current Levels</a>.', 'The dam is tall.'],
  ['A forest. <a href="x">Click here</a> for a map. It is large.', 'A forest. It is large.'],
  ['<p>A forest.</p><p>More:</p><ul><li><a href="x">Campground List</a></li></ul>', 'A forest.'],
  ['Boats < 20 ft and > 10 hp, R&R', 'Boats < 20 ft and > 10 hp, R&R'],
  ['\u001b[31mRed\u001b[0m\u0000 rock', 'Red rock'],
])('the text %j reads %j', (raw, readable) => {
  expect(readableText(raw)).toBe(readable);
});

test('quotes around a long paragraph go, and a quotation keeps them', () => {
  const long = 'Domes and fins of slickrock. '.repeat(12).trim();
  expect(readableText(`" ${long} "\n\n"Go outside."`)).toBe(`${long}\n\n"Go outside."`);
});

test('deeply nested HTML does not overflow the stack', () => {
  expect(readableText(`A lake.${'<div>'.repeat(5000)}`)).toContain('A lake.');
});

test.each([
  ['  PINE-CEDAR   NATIONAL FOREST ', 'Pine-Cedar National Forest'],
  ['LAKE OF THE WOODS OHV AREA II', 'Lake of the Woods OHV Area II'],
  ["O'BRIEN'S 12TH ST PARK", "O'Brien's 12th St Park"],
  ['CAÑON MCKEE PARK', 'Cañon McKee Park'],
  ["Veteran'S Park On 55Th", "Veteran's Park on 55th"],
  ['Hawaiʻi Volcanoes National Park', 'Hawaiʻi Volcanoes National Park'],
  ['ACE Basin\r Reserve', 'ACE Basin Reserve'],
  ['The Dalles', 'The Dalles'],
])('the name %j reads %j', (raw, name) => {
  expect(cleanName(raw)).toBe(name);
});

test('placeholders are told from plain names', () => {
  const names = ['Unknown Park', 'unknown', 'Unnamed 4th & Elm', 'State Park', 'N/A', '-', '12'];
  const real = ['City Park', 'Tomb of the Unknown Soldier', 'Route 66 State Park'];
  expect([...names, ...real].filter(isPlaceholder)).toEqual(names);
});

test.each([
  ['4352592001', ['Main: (435) 259-2001']],
  ['1 435 259 2001.', ['Main: (435) 259-2001']],
  ['435-259-2001 or 435-259-2002', ['Main: (435) 259-2001', 'Main: (435) 259-2002']],
  ['435-259-2001, 435-259-2002', ['Main: (435) 259-2001', 'Main: (435) 259-2002']],
  ['435-259-2001, ext. 17', ['Main: (435) 259-2001 ext. 17']],
  ['Phone: 435-259-2001 Fax: 435-259-2002', ['Main: (435) 259-2001']],
  ['435-259-2001 (fax) / 435-259-2002 (marina)', ['Marina: (435) 259-2002']],
  ['435-259-2001 Fax: 435-259-2002', ['Main: (435) 259-2001']],
  ['435-259-2001 (fax) 435-259-2002', ['Main: (435) 259-2002']],
  ['Headquarters (435) 259-2001', ['Headquarters: (435) 259-2001']],
  ['435-259-PARK', ['Main: 435-259-PARK']],
  ['not available', []],
  ['000-000-0000', []],
])('the phone cell %j gives %j', (number, phones) => {
  expect(
    cleanPhones({ label: 'Main', number }).map(each => `${each.label}: ${each.number}`),
  ).toEqual(phones);
});

test.each([
  '-109.55',
  '-109,55',
  '−109.55',
  '(109.55)',
  '109.55° W',
  'W 109.55',
  `109°33'00"W`,
  '-1.0955E+02',
])('%s is a longitude', cell => {
  expect(readDegrees(cell)).toBeCloseTo(-109.55, 9);
});

test.each(['', 'n/a', '#REF!', 'about 38', '38.5.1'])('%j is no coordinate', cell => {
  expect(readDegrees(cell)).toBeNaN();
});

test.each([
  ['several states', 44.6, -110.55, ['ID', 'MT', 'WY'], 'WY'],
  ['no state', 38.57, -109.55, [], 'UT'],
  ['a state by name', 38.57, -109.55, ['utah'], 'UT'],
  ['Guam', 13.45, 144.75, ['GU'], 'GU'],
  ['Saipan', 15.21, 145.72, [], 'MP'],
  ['American Samoa', -14.26, -170.68, [], 'AS'],
  ['the Virgin Islands', 18.34, -64.74, [], 'VI'],
  ['the Aleutians beyond 180°', 52.9, 173.1, ['AK'], 'AK'],
  ['a reef off the outline', 24.63, -82.87, ['FL'], 'FL'],
  ['just over the stated border', 36.99, -111.5, ['UT'], 'UT'],
])('a point is placed: %s', (_, lat, lng, states, state) => {
  expect(locate({ lat, lng, states }, 'national_park')).toEqual({ state, lat, lng });
});

test.each([
  [NaN, -109, [], 'no usable point'],
  [0, 0, [], 'no usable point'],
  [43.7, 122.9, ['OR'], 'lost its minus sign'],
  [-80.7, 32.9, ['SC'], 'may be swapped'],
  [-109.5, 38.5, ['UT'], 'may be swapped'],
  [48.85, 2.35, [], 'outside the US'],
  [43.65, -79.38, ['ON'], 'its state, ON, is not in the US'],
  [38.2, -80.9, ['NH'], 'miles from its stated state, NH'],
])('the point %d, %d in %j is refused: %s', (lat, lng, states, reason) => {
  expect(locate({ lat, lng, states }, 'state_park')).toEqual({
    problem: expect.stringContaining(reason),
  });
});

test("the point decides over a nearby office's state", () => {
  const stated = { lat: 40.5, lng: -115.5, states: ['UT'], statesAreOffices: true };
  expect(locate(stated, 'blm_site')).toMatchObject({ state: 'NV' });
});

test('only a whole phrase maps to an activity', () => {
  const vocabulary = vocabularyWith({ boating: ['Pool'] });
  expect(vocabulary('TENNISCOURTS')).toEqual(['tennis']);
  expect(vocabulary('Tennis Court (Outdoor)')).toEqual(['tennis']);
  expect(vocabulary('RV Camping')).toEqual(['camping', 'rving']);
  expect(vocabulary('pools')).toEqual(['boating']);
  const notActivities = [
    'Auto and ATV',
    'Hunting and Gathering',
    'NO Beach Access',
    'No Fishing',
    'Future Playground',
    'Playground (Closed)',
    'Mini-Golfing',
  ];
  expect(notActivities.filter(vocabulary)).toEqual([]);
});

test.each([
  ['A small island. The refuge is closed to the public to protect terns.', true, true],
  ['To protect terns, Gull Island Refuge is closed to all public use.', true, true],
  ['Nearby, Tern Rock Refuge is closed to all public use.', true, false],
  ['Sheep live here. No public access.', true, true],
  ['It has no public access.', false, true],
  ['There is a cave. It is closed to the public.', true, false],
  ['The refuge is closed to the public from March to June.', false, false],
  ['The refuge is closed to all public entry except for hunting.', false, false],
  ['Most of the refuge is closed to the public.', false, false],
])('%j, with activities %s, denies access: %s', (overview, hasActivities, denied) => {
  const activities = hasActivities ? activitiesOf('hiking') : [];
  const name = 'Gull Island National Wildlife Refuge';
  expect(overviewDeniesAccess({ name, overview, activities })).toBe(denied);
});

test('any key gives a valid id, and any text is safe to store', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), text => {
      expect(placeIdSchema.safeParse(recordId('town', text)).error).toBeUndefined();
      expect(readableText(text)).not.toMatch(/[^\P{Cc}\n]|\p{Cs}/u);
    }),
    { seed: 5, numRuns: 300, examples: [['湖']] },
  );
});

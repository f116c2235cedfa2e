/** Suggestions from the gazetteer and the names of our places. */
import { distanceMi, STATE_NAMES } from '@nearlands/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import zipcodes from 'zipcodes';
import { indexTowns } from '../../backend/src/indexes';
import { Directory, labelOf } from '../../backend/src/modules/geocode/directory';
import { readGazetteer } from '../../backend/src/modules/geocode/gazetteer';
import { filePlace } from '../../backend/src/modules/geocode/placeNames';
import { suggest } from '../../backend/src/modules/geocode/suggest';
import { makePlace } from '../support/places';

const places = [
  ['Yellowstone National Park', 'WY', 'national_park'],
  ['Yosemite National Park', 'CA', 'national_park'],
  ['Hot Springs National Park', 'AR', 'national_park'],
  ['Grand Teton National Park', 'WY', 'national_park'],
  ['Wrangell - St Elias National Park & Preserve', 'AK', 'national_park'],
  ['Hawaiʻi Volcanoes National Park', 'HI', 'national_park'],
  ['Martin Luther King, Jr. Memorial', 'DC', 'other_federal'],
  ['Quillback Park', 'CO', 'local_park'],
  ['Quillback Park', 'CO', 'local_park'],
].map(([name, state, landType], n) => makePlace({ id: `test-${n}`, name, state, landType }));

const names = new Directory();
places.forEach(place => filePlace(names, place));
const directories = [indexTowns(), names];
const gazetteer = Array.from(readGazetteer(), listing => listing.location);
const towns = gazetteer.filter(location => !location.zip);

const labels = text => suggest(directories, text).map(labelOf);
const oneOf = items => fc.noBias(fc.nat(items.length - 1)).map(at => items[at]);

test.each([
  ['Moab, UT', 'Moab, UT'],
  ['moab utah', 'Moab, UT'],
  ['  MOAB,UT ', 'Moab, UT'],
  ['Moab, Utah, United States', 'Moab, UT'],
  ['84532', 'Moab, UT 84532'],
  ['84532-0907', 'Moab, UT 84532'],
  ['25 E Center St, Moab, UT 84532', 'Moab, UT 84532'],
  ['02108', 'Boston, MA 02108'],
  ['st louis', 'St. Louis, MO'],
  ['saint louis', 'St. Louis, MO'],
  ['Ft. Collins', 'Fort Collins, CO'],
  ['canon city', 'Cañon City, CO'],
  ['coeur d’alene', "Coeur d'Alene, ID"],
  ['winston salem', 'Winston-Salem, NC'],
  ['new york city', 'New York, NY'],
  ['Washington, D.C.', 'Washington, DC'],
  ['portland', 'Portland, OR'],
  ['portland maine', 'Portland, ME'],
  ['san juan', 'San Juan, PR'],
  ['hagatna guam', 'Hagåtña, GU'],
  ['pago pago', 'Pago Pago, AS'],
  ['cruz bay virgin islands', 'Cruz Bay, VI'],
  ['spring', 'Spring, TX'],
  ['Leon, IA', 'Leon, IA'],
  ['leonia', 'Leonia, NJ'],
  ['yosemite', 'Yosemite National Park, CA'],
  ['Hot Springs, AR', 'Hot Springs, AR'],
  ['hot springs arkansas', 'Hot Springs, AR'],
  ['saipan', 'Saipan, MP'],
  ['Yellowstone', 'Yellowstone National Park, WY'],
  ['teton national', 'Grand Teton National Park, WY'],
  ['hawaii volc', 'Hawaiʻi Volcanoes National Park, HI'],
  ['wrangell saint elias national park and', 'Wrangell - St Elias National Park & Preserve, AK'],
])('%j gives %s first', (text, label) => {
  expect(labels(text)[0]).toBe(label);
});

test('exact matches come first, and then the larger', () => {
  expect(labels('san').slice(0, 3)).toEqual(['San Antonio, TX', 'San Diego, CA', 'San Jose, CA']);
  const elys = labels('ely');
  expect(elys[0]).toBe('Ely, NV');
  expect(elys).toContain('Elyria, OH');
});

test('a town or place appears once, however its sources spell it', () => {
  expect(labels('st louis, mo')).toEqual(['St. Louis, MO']);
  expect(labels('mc lean va')).toEqual(['McLean, VA']);
  expect(labels('quillback')).toEqual(['Quillback Park, CO']);
  expect(suggest(directories, 'yellowstone national')).toMatchObject([{ id: 'test-0' }]);
});

test.each([
  '',
  'm',
  ' m ',
  '..',
  '%_',
  '🌲🌲',
  'Toronto, ON',
  'Paris, France',
  'Tijuana',
  'M5V',
  '09012',
  'Palau',
])('%j gives nothing', text => expect(labels(text)).toEqual([]));

test('every US ZIP code is there, and every location lies in its state', () => {
  const usCodes = Object.values(zipcodes.codes).filter(code => code.state in STATE_NAMES);
  expect(gazetteer.flatMap(({ zip }) => zip ?? [])).toEqual(usCodes.map(code => code.zip));

  const largest = new Map(towns.toReversed().map(town => [town.state, town]));
  expect([...largest.keys()].sort()).toEqual(Object.keys(STATE_NAMES).sort());
  const strays = gazetteer.filter(location => {
    const miles = distanceMi(location, largest.get(location.state));
    return miles > (location.state === 'AK' ? 1300 : 750);
  });
  expect(strays.map(labelOf)).toEqual(['Wake Island, HI', 'Wake Island, HI 96898']);
});

test('typing on never drops the right answer, and ends with it first', () => {
  const spellings = [
    labelOf,
    ({ name, state }) => `${name} ${STATE_NAMES[state]}`.toLowerCase(),
    town =>
      labelOf(town)
        .replace(/\b(Saint|St\.) /, 'St ')
        .replace(/^Fort /, 'Ft. '),
    town => `${labelOf(town)}, USA`,
  ];
  const typings = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(fc.oneof(oneOf(towns), oneOf(towns.slice(0, 1500))), oneOf(spellings)),
    },
    { weight: 1, arbitrary: fc.tuple(oneOf(places), oneOf(spellings)) },
    {
      weight: 1,
      arbitrary: fc.tuple(
        oneOf(gazetteer.filter(({ zip }) => zip)),
        oneOf([labelOf, ({ zip }) => zip]),
      ),
    },
  );
  fc.assert(
    fc.property(typings, ([location, spell]) => {
      const text = spell(location);
      const lists = Array.from(text, (_, at) => labels(text.slice(0, at + 1)));
      const shown = lists.map(list => Number(list.includes(labelOf(location))));
      expect(shown.join(''), text).toMatch(/^0+1+$/);
      expect(lists.at(-1)[0]).toBe(labelOf(location));
      expect(lists.every(list => list.length <= 8 && new Set(list).size === list.length)).toBe(
        true,
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});

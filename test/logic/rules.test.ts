/** How distances, phones, times, searches and hand-offs read. */
import { expect, test } from 'vitest';
import { formatDistanceWithUnit, widerRadiusMi } from '../../src/rules/distance';
import { describeProgress } from '../../src/rules/feedbackProgress';
import { directionsUrl, placeShareText } from '../../src/rules/handOffs';
import { readPhone } from '../../src/rules/phone';
import { openingOf } from '../../src/rules/place';
import { activitiesChosenFirst, describeActivities, describeTotal } from '../../src/rules/search';
import { formatAge } from '../../src/rules/time';
import { folded } from '../../src/rules/words';
import { activitiesOf, makePlace } from '../support/places';

test.each([
  [0.04, '0.0 mi', '0.1 km'],
  [9.94, '9.9 mi', '16.0 km'],
  [10, '10 mi', '16 km'],
  [10.5, '11 mi', '17 km'],
  [250, '250 mi', '402 km'],
])('%d mi reads %s or %s', (miles, inMiles, inKilometers) => {
  expect([formatDistanceWithUnit(miles, 'mi'), formatDistanceWithUnit(miles, 'km')]).toEqual([
    inMiles,
    inKilometers,
  ]);
});

test('the radius widens step by step, up to 250 mi', () => {
  expect([10, 25, 50, 100, 250].map(widerRadiusMi)).toEqual([25, 50, 100, 250, undefined]);
});

test.each([
  ['3073447381', '(307) 344-7381', 'tel:+13073447381'],
  ['+1 307.344.7381', '(307) 344-7381', 'tel:+13073447381'],
  ['307-344-7381 ext. 12', '(307) 344-7381 ext. 12', 'tel:+13073447381'],
  ['787-729-6777', '(787) 729-6777', 'tel:+17877296777'],
  ['671-333-4050', '(671) 333-4050', 'tel:+16713334050'],
])('the phone %s shows as %s and dials %s', (listed, text, dialUrl) => {
  expect(readPhone(listed)).toEqual({ text, dialUrl });
});

test.each([
  '911',
  '344-7381',
  '310-1234',
  '1-877-444-CAMP',
  '510-562-PARK',
  'not available',
  '+44 20 7946 0958',
  '',
])('%j stays raw text with no call', listed => {
  expect(readPhone(listed)).toEqual({ text: listed });
});

test("directions open Apple Maps on iOS and the user's maps app on Android", () => {
  const destination = { name: 'Rock & Roll (East) Park', lat: 38.5, lng: -109.25 };
  expect(directionsUrl(destination, 'ios')).toBe('https://maps.apple.com/?daddr=38.5,-109.25');
  expect(directionsUrl(destination, 'android')).toBe(
    'geo:38.5,-109.25?q=38.5,-109.25(Rock%20%26%20Roll%20East%20Park)',
  );
});

test('a shared place links to its https website, or else to a map', () => {
  const sharing = (url: string) =>
    placeShareText(makePlace({ links: [{ title: 'Site', kind: 'website', url }] }));
  expect(sharing('https://parks.example/juniper')).toBe(
    'Juniper Flats Park, Utah\nhttps://parks.example/juniper\nFound with Nearlands',
  );
  expect(sharing('http://parks.example/juniper')).toContain(
    '\nhttps://www.google.com/maps/search/?api=1&query=38.573%2C-109.55\n',
  );
});

test("a row's icons put the chosen activities first", () => {
  const place = makePlace({ activities: activitiesOf('boating', 'fishing', 'camping', 'hiking') });
  expect(activitiesChosenFirst(place, ['hiking', 'caving', 'camping'])).toEqual([
    'hiking',
    'camping',
    'boating',
    'fishing',
  ]);
});

test('the count shows the cap', () => {
  expect([1, 999, 1000].map(describeTotal)).toEqual(['1 place', '999 places', '1000+ places']);
});

test.each([
  [[], 'any', 'Any activity'],
  [['hiking'], 'all', 'Hiking'],
  [['hiking', 'camping'], 'any', 'Hiking or Camping'],
  [['hiking', 'camping', 'tennis', 'caving', 'rving'], 'all', 'Hiking, Camping, Tennis and 2 more'],
])('%j in mode %s is summed up as %s', (activities, mode, summary) => {
  expect(describeActivities({ activities, mode })).toBe(summary);
});

test('long text folds between words, and text a little over stays whole', () => {
  expect(openingOf('Red rock. '.repeat(60))).toBe(`${'Red rock. '.repeat(31)}Red rock…`);
  expect(openingOf('Red rock. '.repeat(39))).toBeUndefined();
});

test('names are searched without case, accents or punctuation', () => {
  expect(folded('Haleakalā, Hawaiʻi St. John’s')).toBe('haleakala hawaii st johns');
});

test.each([
  [-5000, 'just now'],
  [59, 'just now'],
  [60, '1 minute ago'],
  [7200, '2 hours ago'],
  [3 * 86_400, '3 days ago'],
])('an age of %i s reads "%s"', (seconds, words) => {
  expect(formatAge(0, seconds * 1000)).toBe(words);
});

test.each([
  [{}, {}, 'Waiting its turn'],
  [{}, { sendingId: 'a' }, 'Sending now'],
  [{}, { connected: false }, 'Waiting for a connection'],
  [{}, { pause: { since: 0, ms: 300_000 } }, 'The server was too busy. Next try in 5 minutes'],
  [
    { lastFault: 'serverError', wait: { since: 0, ms: 5000 } },
    {},
    'The server had a problem. Next try in 4 seconds',
  ],
  [
    { status: 'failed', lastFault: 'noAnswer', attempts: 3 },
    {},
    'No answer from the server after 3 tries',
  ],
])('feedback %j in the situation %j says "%s"', (item, situation, words) => {
  const queued = { id: 'a', status: 'queued', createdAt: new Date(0).toISOString(), ...item };
  expect(
    describeProgress(queued, {
      now: 1000,
      connected: true,
      sendingId: null,
      pause: null,
      ...situation,
    }),
  ).toBe(`Just now · ${words}`);
});

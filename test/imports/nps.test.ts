/** Importing the National Park Service's response pages. */
import { expect, test } from 'vitest';
import { npsPage, npsPark } from './support/fixtures';
import { codesOf, createWorkbench } from './support/workbench';

const bench = createWorkbench();

const relatedParks = [{ parkCode: 'yell' }];
const campground = (name: string, parkCode = 'yell') => ({
  parkCode,
  name,
  description: 'Forty sites.',
  campsites: {},
  reservationUrl: 'https://parks.example/book',
});
const hike = {
  relatedParks,
  title: 'Rim Trail',
  shortDescription: '<p>Two miles.</p>',
  url: 'https://parks.example/rim',
  activities: [{ name: 'Hiking' }],
};
const sight = (title: string, rest = {}) => ({
  relatedParks,
  title,
  latitude: '44.46',
  longitude: '-110.83',
  isOpenToPublic: '1',
  ...rest,
});
const lodgingNames = async () => (await bench.place('nps-yell')).lodging.map(each => each.name);

test('a unit takes its details from its own page and from those about it', async () => {
  const park = npsPark({
    weatherInfo: 'Snow in any month.',
    activities: ['Hiking', 'RV Camping'].map(name => ({ name })),
    operatingHours: [
      { name: 'Park', description: 'Open all year.' },
      { name: 'East Gate', description: 'Closed in winter.' },
    ],
    contacts: {
      phoneNumbers: [
        { phoneNumber: '3073442001', extension: '12', type: 'Voice' },
        { phoneNumber: '3073442002', type: 'Fax' },
        { phoneNumber: 'Office: 307-344-2004', type: 'Fax' },
        { phoneNumber: '3073442003', type: 'TTY' },
      ],
    },
  });
  const sights = [
    sight('Old Faithful'),
    sight('A Sign', { isMapPinHidden: '1' }),
    sight('A Depot', { isOpenToPublic: '0' }),
    sight('Nowhere', { latitude: '' }),
  ];
  await bench.nps([campground('Canyon Campground')], [hike], sights, [park]);

  expect(await bench.places()).toEqual([
    {
      id: 'nps-yell',
      name: 'Yellowstone National Park',
      landType: 'national_park',
      state: 'WY',
      lat: 44.6,
      lng: -110.55,
      overview: 'Geysers and bison.',
      activities: [
        { code: 'camping', description: '' },
        { code: 'hiking', description: 'Rim Trail: Two miles.' },
        { code: 'rving', description: '' },
      ],
      phones: [
        { label: 'Information', number: '(307) 344-2001 ext. 12' },
        { label: 'TTY', number: '(307) 344-2003' },
      ],
      seasonality: 'Park\nOpen all year.\n\nEast Gate\nClosed in winter.',
      weatherNote: 'Snow in any month.',
      lodging: [
        {
          name: 'Canyon Campground',
          kind: 'lodging',
          detail: 'Forty sites.',
          url: 'https://parks.example/book',
        },
      ],
      partners: [],
      links: [{ title: 'Official website', url: 'https://parks.example/yell', kind: 'website' }],
      articles: [{ title: 'Rim Trail', url: 'https://parks.example/rim' }],
      nearby: [{ name: 'Old Faithful', lat: 44.46, lng: -110.83 }],
      updatedAt: expect.any(String),
    },
  ]);
});

test('umbrella activities imply nothing, and are reported', async () => {
  const activities = ['Auto and ATV', 'Scenic Driving', 'Hunting and Gathering'].map(name => ({
    name,
  }));
  const report = await bench.nps([npsPark({ activities })]);
  expect(codesOf(await bench.place('nps-yell'))).toEqual(['auto_touring']);
  expect([...report.unmappedWords]).toEqual([
    ['Auto and ATV', 1],
    ['Hunting and Gathering', 1],
  ]);
});

test('what cannot be used is named', async () => {
  const report = await bench.nps(
    [
      npsPark(),
      npsPark({ parkCode: 'none', fullName: 'New School Site', latitude: '' }),
      npsPark(),
    ],
    [{ parkCode: 'yell', name: 'A Visitor Center', isPassportStampLocation: '1' }],
    [campground('Stray Camp', 'gone')],
  );
  expect(await bench.ids()).toEqual(['nps-yell']);
  expect(await lodgingNames()).toEqual([]);
  expect(report.notes).toEqual([expect.stringMatching(/^Passed over .*page-2\.json/)]);
  expect(report.skipped).toMatchObject([
    {
      where: expect.stringMatching(/page-1\.json, record 2$/),
      id: 'nps-none',
      reason: 'no usable point',
    },
    { name: 'Stray Camp', reason: 'its park, nps-gone, has not been imported' },
    { reason: expect.stringMatching(/repeats .*record 1$/) },
  ]);
});

test('pages may come in separate imports, and a repeat changes nothing', async () => {
  await bench.nps([npsPark()]);
  await bench.nps([campground('Canyon')]);
  expect((await bench.nps([hike])).missing).toEqual([]);
  const before = await bench.place('nps-yell');
  expect(before).toMatchObject({
    lodging: [{ name: 'Canyon' }],
    articles: [{ title: 'Rim Trail' }],
  });

  expect(await bench.nps([npsPark()])).toMatchObject({ added: 0, changed: 0, unchanged: 1 });
  expect(await bench.nps([npsPark()], [hike], [campground('Canyon')])).toMatchObject({
    unchanged: 1,
  });
  expect(await bench.place('nps-yell')).toEqual(before);
});

test('one page of a longer list adds to the campgrounds, and the whole list replaces them', async () => {
  await bench.nps([npsPark()], [campground('Canyon')]);
  await bench.nps(npsPage([campground('Norris')], 2));
  expect(await lodgingNames()).toEqual(['Canyon', 'Norris']);
  await bench.nps([campground('Norris')]);
  expect(await lodgingNames()).toEqual(['Norris']);
});

test('a unit lists at most 40 sights', async () => {
  await bench.nps(
    [npsPark()],
    Array.from({ length: 60 }, (_, index) => sight(`Geyser ${index}`)),
  );
  expect((await bench.place('nps-yell')).nearby).toHaveLength(40);
});

test('a unit missing from newer pages is reported and stays', async () => {
  const teton = npsPark({
    parkCode: 'grte',
    fullName: 'Grand Teton National Park',
    latitude: '43.8',
  });
  await bench.nps([npsPark(), teton]);
  const report = await bench.nps([teton], [campground('Canyon')]);
  expect(report.missing).toEqual([{ id: 'nps-yell', name: 'Yellowstone National Park' }]);
  expect(await bench.ids()).toEqual(['nps-grte', 'nps-yell']);
});

test('a file that is no response page is refused', async () => {
  await expect(bench.nps({ error: { code: 'API_KEY_MISSING' } })).rejects.toThrow(
    'is not a page of the National Park Service API',
  );
});

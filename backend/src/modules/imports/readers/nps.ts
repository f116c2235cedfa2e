/** Makes one record for each National Park Service unit, from its own page and those about it. */
import { vocabularyWith } from '../cleaning/activities';
import { locate } from '../cleaning/location';
import { cleanName } from '../cleaning/names';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { checkIdentity, cleanDetails, recordId, type RawDetails } from '../cleaning/record';
import { append, uniqueBy } from '../lists';
import { RANK, type Content, type Details } from '../records';
import type { Report } from '../report';
import { loadSource } from '../store/sourceRecords';
import {
  readNpsPages,
  type Campground,
  type Listing,
  type NpsPages,
  type Park,
  type Sight,
  type ThingToDo,
} from './npsPages';
import type { Reader } from './reader';

const THINGS_PER_ACTIVITY = 3;
const vocabulary = vocabularyWith();

export const npsReader: Reader = {
  extensions: ['.json'],
  listsWholeSource: true,
  async *read(files, { trx, report }) {
    const pages = await readNpsPages(files, report);
    const stored = await loadSource(trx, 'nps');
    const units = pages.parks.items.flatMap(park => {
      const content = parkContent(park, report);
      return content ? { id: recordId('nps', park.parkCode), where: park.where, content } : [];
    });
    const listed = new Set(units.map(unit => unit.id));
    const extras = extrasByUnit(pages, id => listed.has(id) || stored.has(id), report);

    // Campgrounds and the like may come without the page of the unit that they belong to.
    for (const [id, content] of stored) {
      if (listed.has(id) || (pages.parks.items.length > 0 && !extras.has(id))) continue;
      units.push({ id, where: 'an earlier import', content });
    }
    for (const { id, where, content } of units) {
      const added = cleanDetails(extras.get(id) ?? {}, vocabulary, report);
      const whole = withExtras(content, added, stored.get(id), pages);
      yield { source: 'nps', id, rank: RANK.managingAgency, sameAs: null, where, content: whole };
    }
  },
};

function parkContent(park: Park, report: Report): Content | undefined {
  const { where, latitude: lat, longitude: lng } = park;
  const name = cleanName(park.fullName);
  if (!park.parkCode) {
    report.skipped.push({ where, name, reason: 'no parkCode' });
    return undefined;
  }
  const states = park.states.split(',');
  const identity = checkIdentity(
    { name, landType: 'national_park', states, lat, lng },
    where,
    report,
  );
  if (!identity) return undefined;

  const hours = uniqueBy(
    park.operatingHours.filter(each => each.description.trim()),
    each => each.description,
  );
  const raw: RawDetails = {
    overview: park.description,
    amenities: park.activities.map(activity => ({ word: activity.name })),
    phones: park.contacts?.phoneNumbers.map(({ phoneNumber, extension, description, type }) => ({
      label: /^(voice)?$/i.test(type) ? description || MAIN_PHONE_LABEL : type,
      number: extension ? `${phoneNumber} ext. ${extension}` : phoneNumber,
    })),
    seasonality: hours
      .map(each =>
        hours.length > 1 ? `${each.name}\n${each.description.trim()}` : each.description,
      )
      .join('\n\n'),
    weatherNote: park.weatherInfo,
    links: [{ title: 'Official website', url: park.url, kind: 'website' }],
  };
  return { ...identity, ...cleanDetails(raw, vocabulary, report) };
}

function extrasByUnit(
  pages: NpsPages,
  isKnown: (id: string) => boolean,
  report: Report,
): Map<string, RawDetails> {
  const byUnit = <Item extends Campground | ThingToDo | Sight>(
    items: Item[],
  ): Map<string, Item[]> => {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
      const { name, parks } = subjectOf(item);
      const ids = parks.map(park => recordId('nps', park.parkCode));
      for (const id of ids.filter(isKnown)) append(groups, id, item);
      if (ids.length > 0 && !ids.some(isKnown)) {
        const reason = `its park, ${ids.join(' or ')}, has not been imported`;
        report.skipped.push({ where: item.where, name, reason });
      }
    }
    return groups;
  };
  const campgrounds = byUnit(pages.campgrounds.items);
  const things = byUnit(pages.thingsToDo.items);
  const sights = byUnit(pages.sights.items.filter(isWorthVisiting));

  const ids = new Set([...campgrounds.keys(), ...things.keys(), ...sights.keys()]);
  const extrasOf = (id: string): RawDetails => ({
    amenities: describedActivities(things.get(id) ?? []),
    lodging: campgrounds.get(id)?.map(({ name, description, url, reservationUrl }) => ({
      name,
      kind: 'lodging',
      detail: description,
      url: url.startsWith('https:') ? url : reservationUrl || url,
    })),
    articles: things.get(id)?.map(({ title, url }) => ({ title, url })),
    nearby: sights
      .get(id)
      ?.map(each => ({ name: each.title, lat: each.latitude, lng: each.longitude })),
  });
  return new Map([...ids].map(id => [id, extrasOf(id)]));
}

function subjectOf(item: Campground | ThingToDo | Sight): {
  name: string;
  parks: { parkCode: string }[];
} {
  return 'title' in item
    ? { name: item.title, parks: item.relatedParks }
    : { name: item.name, parks: [item] };
}

/** The Park Service hides the pins of trailside signs and the like. */
function isWorthVisiting({ isOpenToPublic, isMapPinHidden, latitude, longitude }: Sight): boolean {
  const hasPoint = !('problem' in locate({ lat: latitude, lng: longitude, states: [] }));
  return hasPoint && !/^(0|false)$/.test(isOpenToPublic) && !/^(1|true)$/.test(isMapPinHidden);
}

function describedActivities(things: ThingToDo[]): RawDetails['amenities'] {
  const byWord = new Map<string, ThingToDo[]>();
  for (const thing of things) {
    for (const { name } of thing.activities) append(byWord, name, thing);
  }
  return [...byWord].map(([word, own]) => ({
    word,
    description: own
      .filter(thing => thing.shortDescription.trim())
      .slice(0, THINGS_PER_ACTIVITY)
      .map(thing => `${thing.title.trim()}: ${thing.shortDescription}`)
      .join('\n\n'),
  }));
}

/** What an earlier import added stays, unless these files hold the whole of a newer list. */
function withExtras(
  content: Content,
  added: Details,
  earlier: Content | undefined,
  pages: NpsPages,
): Content {
  const updated = <Item>(
    listing: Listing<unknown>,
    items: Item[],
    old: Item[] = [],
    keyOf: (item: Item) => string,
  ): Item[] => {
    if (items.length > 0 && listing.items.length >= listing.total) return items;
    return [...new Map([...old, ...items].map(item => [keyOf(item), item])).values()];
  };
  const described =
    added.activities.length > 0
      ? added.activities
      : (earlier?.activities.filter(activity => activity.description) ?? []);
  const activities = uniqueBy([...described, ...content.activities], activity => activity.code);

  return {
    ...content,
    activities: activities.sort((a, b) => (a.code < b.code ? -1 : 1)),
    lodging: updated(pages.campgrounds, added.lodging, earlier?.lodging, item => item.name),
    articles: updated(
      pages.thingsToDo,
      added.articles,
      earlier?.articles,
      item => `${item.title} ${item.url}`,
    ),
    nearby: updated(pages.sights, added.nearby, earlier?.nearby, item => item.name),
  };
}

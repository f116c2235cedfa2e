/** Adds to a Park Service unit its campgrounds, things to do and sights. */
import { recordId } from '../cleaning/identity';
import { locate } from '../cleaning/location';
import type { RawDetails } from '../cleaning/record';
import { append, uniqueBy } from '../lists';
import type { Content, Details } from '../records';
import type { Report } from '../report';
import type { Campground, Listing, NpsPages, Sight, ThingToDo } from './npsPages';

const THINGS_PER_ACTIVITY = 3;
/** Keeps a large unit's page, and each search that returns it, small. */
const MAX_LISTED = 40;

export function extrasByUnit(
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
  const hasPoint = !(
    'problem' in locate({ lat: latitude, lng: longitude, states: [] }, 'national_park')
  );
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
      .filter(thing => thing.shortDescription)
      .slice(0, THINGS_PER_ACTIVITY)
      .map(thing => `<p>${thing.title}: ${thing.shortDescription.replace(/^<p>/i, '')}`)
      .join(''),
  }));
}

/** What an earlier import added stays, unless these files hold the whole of a newer list. */
export function withExtras(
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
    if (items.length > 0 && listing.items.length >= listing.total)
      return items.slice(0, MAX_LISTED);
    const byKey = new Map([...old, ...items].map(item => [keyOf(item), item]));
    return [...byKey.values()].slice(0, MAX_LISTED);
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

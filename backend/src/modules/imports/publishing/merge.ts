/** The one pure merge that makes a published place from its sources' records and its edit. */
import { RANK, type Content, type Edit, type Heading, type Identity } from '../records';

type Ranked = Pick<Heading, 'rank' | 'source' | 'arrival'>;

/** Best first. Between sources of one rank the name decides, so the order of imports does not. */
function byRank(a: Ranked, b: Ranked): number {
  if (a.rank !== b.rank) return a.rank - b.rank;
  if (a.source !== b.source) return a.source < b.source ? -1 : 1;
  return a.arrival - b.arrival;
}

/** A list that leaves out "State Park" leaves the designation for a lower source to fill. */
export function mergeIdentity(
  records: readonly (Ranked & Identity)[],
  edited: Edit['fields'] = {},
): Identity {
  const best = records.toSorted(byRank).reduce((higher, lower) => {
    const isFuller = lower.rank !== RANK.superseded && lower.name === `${higher.name} State Park`;
    return isFuller && higher.rank === RANK.other ? { ...higher, name: lower.name } : higher;
  });
  const { name, landType, state, lat, lng } = Object.assign({}, best, edited);
  return { name, landType, state, lat, lng };
}

export function mergeContent(
  records: readonly (Ranked & { content: Content })[],
  { neighbors: _neighbors, ...edited }: Edit['fields'] = {},
): Content {
  const content = records
    .toSorted(byRank)
    .map(record => record.content)
    .reduce(fillEmpty);
  const identity =
    records.length > 1 && mergeIdentity(records.map(each => ({ ...each, ...each.content })));
  return Object.assign({}, content, identity, edited);
}

function fillEmpty(higher: Content, lower: Content): Content {
  const filled = <Field extends string | unknown[]>(read: (content: Content) => Field): Field =>
    read(higher).length > 0 ? read(higher) : read(lower);

  return {
    ...higher,
    overview: filled(each => each.overview),
    activities: filled(each => each.activities).map(({ code, description }) => ({
      code,
      description:
        description || (lower.activities.find(other => other.code === code)?.description ?? ''),
    })),
    phones: filled(each => each.phones),
    seasonality: filled(each => each.seasonality),
    weatherNote: filled(each => each.weatherNote),
    lodging: withMissingKinds(higher.lodging, lower.lodging),
    partners: filled(each => each.partners),
    links: withMissingKinds(higher.links, lower.links),
    articles: filled(each => each.articles),
    nearby: filled(each => each.nearby),
  };
}

/** A source that lists websites and no events leaves the events empty, and so for concessions. */
function withMissingKinds<Item extends { kind: string }>(higher: Item[], lower: Item[]): Item[] {
  const kinds = new Set(higher.map(item => item.kind));
  return [...higher, ...lower.filter(item => !kinds.has(item.kind))];
}

/** The rules of a search that need no server: its origin, its wording, and reusing cached results. */
import {
  type ActivityCode,
  distanceMi,
  type LandType,
  MAX_RESULTS,
  type Place,
  type Point,
} from '@nearlands/contract';
import { ACTIVITY_INFO } from '../data/activities';
import { LAND_TYPE_INFO } from '../data/landTypes';
import type { Origin, Search, SearchResults, ShownResults } from '../types/search';
import type { DistanceUnit } from '../types/settings';
import { byDistanceFrom, formatDistanceWithUnit } from './distance';
import { dotted } from './words';

/** Cached "Near me" results still count as from here within this distance. */
export const SAME_POSITION_MI = 1;

export const NEAR_ME = 'Near me';

const MAX_NAMED_ACTIVITIES = 3;

/** Three decimals are about 110 m: enough to sort parks, too little to find a house. */
export function deviceOrigin({ lat, lng }: Point): Origin {
  return {
    kind: 'device',
    label: NEAR_ME,
    lat: Number(lat.toFixed(3)),
    lng: Number(lng.toFixed(3)),
  };
}

/** Drops whatever else the record holds, such as a saved search's name. */
export function searchOf({ origin, activities, mode, radiusMi, landTypes }: Search): Search {
  return { origin, activities, mode, radiusMi, landTypes };
}

/** Cached results as seen from `origin`, which is null when there is no position fix. */
export function viewCached(
  { search, places, total, savedAt }: SearchResults & { savedAt: number },
  origin: Origin | null,
): ShownResults {
  if (!origin || distanceMi(origin, search.origin) > SAME_POSITION_MI) {
    return { search, places, total, nextOffset: null, earlierPositionAt: savedAt };
  }
  const nearestFirst = byDistanceFrom(origin, places);
  return { search: { ...search, origin }, places: nearestFirst, total, nextOffset: null };
}

export function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function activitiesChosenFirst(place: Place, chosen: ActivityCode[]): ActivityCode[] {
  const offered = place.activities.map(activity => activity.code);
  return [...new Set([...chosen.filter(code => offered.includes(code)), ...offered])];
}

export function totalFigure(total: number): string {
  return total >= MAX_RESULTS ? `${MAX_RESULTS}+` : String(total);
}

export function describeTotal(total: number): string {
  return `${totalFigure(total)} ${total === 1 ? 'place' : 'places'}`;
}

export function describeLandTypes(landTypes: LandType[]): string {
  const [first] = landTypes;
  if (!first) return 'All land types';
  return landTypes.length === 1 ? LAND_TYPE_INFO[first].label : `${landTypes.length} land types`;
}

export function describeActivities({ activities, mode }: Search): string {
  if (activities.length === 0) return 'Any activity';
  const labels = activities.slice(0, MAX_NAMED_ACTIVITIES).map(code => ACTIVITY_INFO[code].label);
  if (activities.length > labels.length) labels.push(`${activities.length - labels.length} more`);
  const last = labels.pop() ?? '';
  return labels.length === 0
    ? last
    : `${labels.join(', ')} ${mode === 'all' ? 'and' : 'or'} ${last}`;
}

export function describeArea({ origin, radiusMi, landTypes }: Search, unit: DistanceUnit): string {
  return dotted(
    origin.label,
    formatDistanceWithUnit(radiusMi, unit),
    landTypes.length > 0 && describeLandTypes(landTypes),
  );
}

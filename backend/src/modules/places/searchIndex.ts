/** Finds, in memory, the ids of the places that a search matches. */
import {
  ACTIVITY_CODES,
  distanceMi,
  EARTH_RADIUS_MI,
  LAND_TYPES,
  MAX_RESULTS,
  type Point,
  type SearchFilters,
} from '@nearlands/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { PlaceSummary } from './queries';

/** The first 1000 matches, by distance and then id. */
export type SearchIndex = (query: Point & SearchFilters) => string[];

/** geokdbush measures on a sphere of 6371 km. */
const TREE_KM_PER_MI = 6371 / EARTH_RADIUS_MI;
/** Far more than its rounding and the contract's can differ by. */
const SLACK_MI = 1e-6;

export function buildSearchIndex(places: readonly PlaceSummary[]): SearchIndex {
  const tree = new KDBush(places.length);
  const activityBits = new Int32Array(places.length);
  const landTypeBits = new Int32Array(places.length);
  for (const place of places) {
    const at = tree.add(place.lng, place.lat);
    activityBits[at] = bitsOf(place.activities, ACTIVITY_CODES);
    landTypeBits[at] = bitsOf([place.landType], LAND_TYPES);
  }
  tree.finish();

  function matcherFor({ activities, mode, landTypes }: SearchFilters): (at: number) => boolean {
    const wanted = bitsOf(activities, ACTIVITY_CODES);
    const allowed = bitsOf(landTypes.length > 0 ? landTypes : LAND_TYPES, LAND_TYPES);
    const oneIsEnough = mode === 'any';
    return at => {
      const offered = activityBits[at]! & wanted;
      return (
        (offered === wanted || (oneIsEnough && offered !== 0)) &&
        (landTypeBits[at]! & allowed) !== 0
      );
    };
  }

  // The tree only proposes candidates. The contract's rule decides who is in, and in what order.
  return query => {
    const matches = matcherFor(query);
    const nearest = (count: number, withinMi: number): { id: string; miles: number }[] => {
      const withinKm = (withinMi + SLACK_MI) * TREE_KM_PER_MI;
      return around(tree, query.lng, query.lat, count, withinKm, matches).map(at => ({
        id: places[at]!.id,
        miles: distanceMi(query, places[at]!),
      }));
    };

    let found = nearest(MAX_RESULTS + 1, query.radiusMi);
    const [last, next] = found.slice(MAX_RESULTS - 1);
    const capSplitsATie = last && next && next.miles - last.miles < SLACK_MI;
    if (capSplitsATie) found = nearest(Infinity, last.miles);

    return found
      .filter(({ miles }) => miles <= query.radiusMi)
      .sort((a, b) => a.miles - b.miles || (a.id < b.id ? -1 : 1))
      .slice(0, MAX_RESULTS)
      .map(({ id }) => id);
  };
}

/** One bit for each code, so a list of codes can be 32 long. */
function bitsOf<Code>(codes: readonly Code[], allCodes: readonly Code[]): number {
  return codes.reduce((bits, code) => bits | (1 << allCodes.indexOf(code)), 0);
}

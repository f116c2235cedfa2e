/** What can be suggested, and the keys that lead to it. */
import type { LandType, Point } from '@nearlands/contract';
import type { PlaceSummary } from '../places/queries';
import { keysOf, wordsOf } from './spelling';

/** A town, a ZIP code in a town, or, with an id, one of our places. */
export interface Location extends Point {
  name: string;
  state: string;
  zip?: string;
  id?: string;
}

export interface Lead {
  key: string;
  /** A town's population, or the population that ranks alike. */
  size: number;
  location: Location;
}

const PLACE_SIZES: Record<LandType, number> = {
  national_park: 150_000,
  national_forest: 8000,
  state_park: 5000,
  other_federal: 3000,
  wildlife_refuge: 2000,
  blm_site: 1000,
  usace_area: 1000,
  local_park: 0,
};

/** From one of these on, a name says only what kind of place it is. */
const KIND_WORDS = new Set(['national', 'state', 'park', 'recreation', 'wildlife', 'campground']);
const MAX_SKIPPED_WORDS = 4;

export function labelOf({ name, state, zip }: Location): string {
  return zip ? `${name}, ${state} ${zip}` : `${name}, ${state}`;
}

/** A place larger than a local park is also found by a later word: "Teton", "Smoky". */
export function leadsToPlace(place: PlaceSummary): Lead[] {
  const words = wordsOf(place.name);
  const size = PLACE_SIZES[place.landType];
  const leads = keysOf(words).map(key => ({ key, size, location: place }));
  if (place.landType === 'local_park') return leads;

  for (let start = 1; start < words.length && start <= MAX_SKIPPED_WORDS; start++) {
    if (KIND_WORDS.has(words[start]!)) break;
    leads.push({ key: words.slice(start).join(''), size: size / 20, location: place });
  }
  return leads;
}

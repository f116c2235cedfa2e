/** How our own places are found and ranked among the towns. */
import type { LandType } from '@nearlands/contract';
import type { PlaceSummary } from '../places/queries';
import type { Directory } from './directory';
import { keysOf, wordsOf } from './spelling';

/** Each kind of place ranks as a town with this many people does. */
const SIZES: Record<LandType, number> = {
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
const LATER_WORD_PENALTY = 20;

/** A place larger than a local park is also found by a later word: "Teton", "Smoky". */
export function filePlace(directory: Directory, place: PlaceSummary): void {
  const words = wordsOf(place.name);
  const size = SIZES[place.landType];
  directory.add(place, keysOf(words), size);
  if (place.landType === 'local_park') return;

  const laterKeys: string[] = [];
  for (let start = 1; start < words.length && start <= MAX_SKIPPED_WORDS; start++) {
    if (KIND_WORDS.has(words[start]!)) break;
    laterKeys.push(...keysOf(words.slice(start)));
  }
  if (laterKeys.length > 0) directory.add(place, laterKeys, size / LATER_WORD_PENALTY);
}

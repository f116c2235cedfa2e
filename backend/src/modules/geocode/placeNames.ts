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

export function filePlace(directory: Directory, place: PlaceSummary): void {
  const words = wordsOf(place.name);
  const size = SIZES[place.landType];
  if (place.landType === 'local_park') return directory.add(place, keysOf(words), size);

  const kindAt = words.findIndex((word, at) => at > 0 && KIND_WORDS.has(word));
  const ownWords = kindAt > 0 ? words.slice(0, kindAt) : words;
  // "Yosemite" is as exact a name for the park as it is for the town in Kentucky.
  const shortKeys = / National Park\b/.test(place.name) ? keysOf(ownWords) : [];
  directory.add(place, [...keysOf(words), ...shortKeys], size);

  // These find it by a later word: "Teton", "Smoky".
  const laterKeys = ownWords
    .slice(1, MAX_SKIPPED_WORDS + 1)
    .flatMap((_word, at) => keysOf(words.slice(at + 1)));
  if (laterKeys.length > 0) directory.add(place, laterKeys, size / LATER_WORD_PENALTY);
}

/** Sorts records into real places, and gives each place the first id that it had. */
import { distanceMi } from '@nearlands/contract';
import { groupBy } from '../lists';
import { indexByPoint } from '../nearest';
import type { Heading } from '../records';
import { canHoldDoubles, isParkServiceUnit, likeness, type Candidate } from './likeness';
import { nameKeys } from './nameKeys';

const CANDIDATES_PER_RECORD = 25;
const ANY_DISTANCE_MI = 12_400;

export interface Standing {
  /** This import added or changed the record. */
  isFresh: (heading: Heading) => boolean;
  /** This import added it. */
  isNew: (heading: Heading) => boolean;
  /** An editor removed its place. */
  isRemoved: (heading: Heading) => boolean;
}

interface Pair {
  a: Heading;
  b: Heading;
  likeness: number;
  miles: number;
}

/**
 * Compares the fresh records with all the others. For each place id that turns out to name the
 * same place as another, the answer gives the id that stays.
 */
export function findDoubles(
  headings: readonly Heading[],
  { isFresh, isNew, isRemoved }: Standing,
): Map<string, string> {
  const groups: Map<string, Heading[]> = groupBy(headings, heading => heading.placeId);
  const joined = new Set<Heading[]>();
  const groupOf = (heading: Heading): Heading[] => groups.get(heading.placeId) ?? [];
  const join = (a: Heading, b: Heading): void => {
    if (groupOf(a) === groupOf(b)) return;
    const [small = [], large = []] = [groupOf(a), groupOf(b)].sort((x, y) => x.length - y.length);
    for (const member of small) {
      large.push(member);
      groups.set(member.placeId, large);
    }
    joined.delete(small);
    joined.add(large);
  };

  for (const [first, ...rest] of groupBy(headings, each => each.sameAs ?? each.id).values()) {
    for (const other of rest) join(first, other);
  }
  for (const { a, b } of likePairs(headings, isFresh)) {
    if (a.source === b.source || !shareSource(groupOf(a), groupOf(b))) join(a, b);
  }

  // An id that visitors can see comes first, then one that an editor removed, then a new one.
  const standing = (each: Heading): number => (isNew(each) ? 2 : Number(isRemoved(each)));
  const keptIds = new Map<string, string>();
  for (const group of joined) {
    const [first, ...rest] = group.sort(
      (a, b) => standing(a) - standing(b) || a.arrival - b.arrival,
    );
    for (const { placeId } of rest) {
      if (first && placeId !== first.placeId) keptIds.set(placeId, first.placeId);
    }
  }
  return keptIds;
}

/** The best pairs come first, so that a record joins its likeliest partner. */
function likePairs(headings: readonly Heading[], isFresh: Standing['isFresh']): Pair[] {
  if (!canHoldDoubles(headings)) return [];
  const pools = [...groupBy(headings, heading => nameKeys(heading).core).values()];
  const pairs: Pair[] = [];
  for (const pool of [...pools, headings.filter(isParkServiceUnit)]) {
    if (!canHoldDoubles(pool) || !pool.some(isFresh)) continue;
    const candidates = pool.map((each): Candidate => Object.assign(nameKeys(each), each));
    const nearest = indexByPoint(candidates);
    for (const a of candidates.filter(isFresh)) {
      for (const b of nearest(a, CANDIDATES_PER_RECORD, ANY_DISTANCE_MI)) {
        const found = a.placeId === b.placeId ? undefined : likeness(a, b);
        if (found) pairs.push({ a, b, likeness: found, miles: distanceMi(a, b) });
      }
    }
  }
  return pairs.sort((x, y) => x.likeness - y.likeness || x.miles - y.miles);
}

/** A source that has a record in each of two places knows them to be different. */
function shareSource(first: Heading[], second: Heading[]): boolean {
  const sources = new Set(first.map(heading => heading.source));
  return second.some(heading => sources.has(heading.source));
}

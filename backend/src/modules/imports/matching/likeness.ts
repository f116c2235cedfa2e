/** The rule for when two records describe one real place. It reads the same in either order. */
import { distanceMi } from '@nearlands/contract';
import type { Heading } from '../records';
import { isGarbledFormOf, type NameKeys } from './nameKeys';

export type Candidate = Heading & NameKeys;

/** The stronger likeness comes first. */
export const LIKENESS = { sameName: 1, sameCore: 2, partOfName: 3 } as const;

/** How far apart two sources may put one place, in miles. */
const REACH_MI = { local: 1, site: 10, statePark: 30, nationalLand: 150 };
/** The starter places give an entrance where a city gives the middle of the park. */
const STARTER_LOCAL_REACH_MI = 3;
/** Two states may each have a park of one name on the lake or river that they share. */
const ACROSS_BORDER_REACH_MI = 2;
/** State lists hold many small sites with common names, such as Long Pond. */
const UNDESIGNATED_REACH_MI = 3;
const LOOSE_NAME_REACH_MI = 10;
const PART_OF_NAME_REACH_MI = 1.5;

/** These list each place once, so two of their records are always two places. */
const SOURCES_WITHOUT_DOUBLES = ['editor', 'nps', 'starter'];

export function isParkServiceUnit(record: Heading): boolean {
  return record.landType === 'national_park';
}

export function canHoldDoubles(records: readonly Heading[]): boolean {
  const source = records[0]?.source ?? '';
  if (records.length < 2) return false;
  return !SOURCES_WITHOUT_DOUBLES.includes(source) || records.some(each => each.source !== source);
}

export function likeness(a: Candidate, b: Candidate): number | undefined {
  if (!canHoldDoubles([a, b]) || haveDifferentUnitCodes(a, b)) return undefined;
  const miles = distanceMi(a, b);
  if (isParkServiceUnit(a) && isParkServiceUnit(b) && a.source !== b.source) {
    return unitLikeness(a, b, miles);
  }

  if (miles > Math.min(reachMi(a, b), reachMi(b, a))) return undefined;
  if (a.whole === b.whole) return LIKENESS.sameName;

  const designationsAgree = !a.designation || !b.designation || a.designation === b.designation;
  const isAlike =
    a.core === b.core && a.landType === b.landType && (designationsAgree || a.source !== b.source);
  return isAlike && miles <= LOOSE_NAME_REACH_MI ? LIKENESS.sameCore : undefined;
}

/** A unit's name is unique in the country, so its points may lie any distance apart. */
function unitLikeness(a: Candidate, b: Candidate, miles: number): number | undefined {
  if (a.whole === b.whole || isGarbledFormOf(a.name, b.name) || isGarbledFormOf(b.name, a.name)) {
    return LIKENESS.sameName;
  }
  if (a.core === b.core && (a.state === b.state || miles <= REACH_MI.nationalLand)) {
    return LIKENESS.sameCore;
  }
  const isPartOf = (part: Candidate, full: Candidate): boolean =>
    part.coreWords.length > 1 && part.coreWords.every(word => full.coreWords.includes(word));
  return miles <= PART_OF_NAME_REACH_MI && (isPartOf(a, b) || isPartOf(b, a))
    ? LIKENESS.partOfName
    : undefined;
}

function haveDifferentUnitCodes(a: Heading, b: Heading): boolean {
  const [first, second] = [a.sameAs ?? a.id, b.sameAs ?? b.id];
  return first.startsWith('nps-') && second.startsWith('nps-') && first !== second;
}

function reachMi(record: Candidate, other: Candidate): number {
  if (record.landType === 'local_park') {
    const hasStarter = record.source === 'starter' || other.source === 'starter';
    return hasStarter ? STARTER_LOCAL_REACH_MI : REACH_MI.local;
  }
  if (record.landType === 'state_park' && other.landType === 'state_park') {
    if (record.state !== other.state) return ACROSS_BORDER_REACH_MI;
    if (!`${record.whole} ${other.whole}`.includes('state')) return UNDESIGNATED_REACH_MI;
  }
  if (record.whole.includes('national')) return REACH_MI.nationalLand;
  return record.whole.includes('state') ? REACH_MI.statePark : REACH_MI.site;
}

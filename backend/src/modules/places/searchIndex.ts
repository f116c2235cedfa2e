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
import { NumberColumn, TextColumn } from '../../columns';
import { boxesAround, farthestMi } from './boxes';
import type { PlaceSummary } from './queries';

type Search = Point & SearchFilters;

/** geokdbush measures on a sphere of 6371 km. */
const TREE_KM_PER_MI = 6371 / EARTH_RADIUS_MI;
/** Far more than its rounding and the contract's can differ by. */
const SLACK_MI = 1e-6;

/** The tree only proposes candidates. The contract's rule decides who is in, and in what order. */
export class SearchIndex {
  private readonly ids = new TextColumn();
  private readonly lats = new NumberColumn();
  private readonly lngs = new NumberColumn();
  private readonly activityBits = new NumberColumn();
  private readonly landTypeBits = new NumberColumn();
  private idRows = new Uint32Array();
  private tree = new KDBush(0).finish();

  add(place: PlaceSummary): void {
    this.ids.push(place.id);
    this.lats.push(place.lat);
    this.lngs.push(place.lng);
    this.activityBits.push(bitsOf(place.activities, ACTIVITY_CODES));
    this.landTypeBits.push(bitsOf([place.landType], LAND_TYPES));
  }

  /** Call it once, after the last `add`. */
  finish(): void {
    const { lats, lngs, activityBits, landTypeBits } = this;
    // A tree lists neighbors together. In that order, a search reads memory in a few short runs.
    const order = buildTree(lats, lngs).range(-180, -90, 180, 90);
    for (const column of [lats, lngs, activityBits, landTypeBits]) column.reorder(order);
    this.idRows = Uint32Array.from(order);
    this.tree = buildTree(lats, lngs);
  }

  /** The first `count` matches by distance and then id, and how many there are. Both stop at 1000. */
  find(search: Search, count: number): { ids: string[]; total: number } {
    const wanted = Math.min(count, MAX_RESULTS);
    let found = this.nearest(search, wanted + 1, search.radiusMi);
    const [last, next] = found.slice(wanted - 1);
    const endsInATie = last && next && next.miles - last.miles < SLACK_MI;
    if (endsInATie) found = this.nearest(search, Infinity, last.miles);

    const ids = found
      .filter(({ miles }) => miles <= search.radiusMi)
      .sort((a, b) => a.miles - b.miles || (a.id < b.id ? -1 : 1))
      .slice(0, wanted)
      .map(({ id }) => id);
    if (!next) return { ids, total: ids.length };
    // If the rest lie as densely as these, the cap is reached within this distance.
    return { ids, total: this.countToCap(search, next.miles * Math.sqrt(MAX_RESULTS / wanted)) };
  }

  private nearest(
    search: Search,
    count: number,
    withinMi: number,
  ): { id: string; miles: number }[] {
    const withinKm = (withinMi + SLACK_MI) * TREE_KM_PER_MI;
    const rows = around(this.tree, search.lng, search.lat, count, withinKm, this.filterFor(search));
    return rows.map(row => ({
      id: this.ids.at(this.idRows[row]!),
      miles: this.milesTo(row, search),
    }));
  }

  /** Counting needs no order, so it looks in growing boxes until one holds enough. */
  private countToCap(search: Search, firstMi: number): number {
    const matches = this.filterFor(search);
    for (let miles = Math.max(firstMi, 1); ; miles *= 2) {
      let count = 0;
      const boxes = boxesAround(search, Math.min(miles, search.radiusMi) + SLACK_MI);
      for (const box of boxes) {
        const allInRange = farthestMi(search, box) + SLACK_MI <= search.radiusMi;
        for (const row of this.tree.range(...box)) {
          if (matches(row) && (allInRange || this.milesTo(row, search) <= search.radiusMi)) count++;
          if (count === MAX_RESULTS) return count;
        }
      }
      if (miles >= search.radiusMi) return count;
    }
  }

  private milesTo(row: number, from: Point): number {
    return distanceMi(from, { lat: this.lats.at(row), lng: this.lngs.at(row) });
  }

  private filterFor({ activities, mode, landTypes }: SearchFilters): (row: number) => boolean {
    const { activityBits, landTypeBits } = this;
    const wanted = bitsOf(activities, ACTIVITY_CODES);
    const allowed = bitsOf(landTypes, LAND_TYPES);
    const needsAll = mode === 'all';
    return row => {
      if (allowed !== 0 && (landTypeBits.at(row) & allowed) === 0) return false;
      if (wanted === 0) return true;
      const offered = activityBits.at(row) & wanted;
      return needsAll ? offered === wanted : offered !== 0;
    };
  }
}

function buildTree(lats: NumberColumn, lngs: NumberColumn): KDBush {
  const tree = new KDBush(lats.length);
  for (let row = 0; row < lats.length; row++) tree.add(lngs.at(row), lats.at(row));
  return tree.finish();
}

/** One bit for each code, so a list of codes can be 32 long. */
function bitsOf<Code>(codes: readonly Code[], allCodes: readonly Code[]): number {
  return codes.reduce((bits, code) => bits | (1 << allCodes.indexOf(code)), 0);
}

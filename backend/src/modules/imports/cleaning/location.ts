/** Decides whether a record's point can be believed, and which state it is in. */
import type { LandType, Point } from '@nearlands/contract';
import { milesToBorder, nearestState, stateAt, stateCode } from './stateOutlines';

/** Islands, reefs and seashores lie off the outlines. */
const OFFSHORE_MI = 150;
const LOCAL_OFFSHORE_MI = 25;
/** How far into another state a place may reach. */
const ACROSS_BORDER_MI = 50;
/** How far from its office's state a place may lie. */
const FROM_OFFICE_MI = 150;
/** The outlines are coarse, so this close to a border the source knows better. */
const BORDER_DOUBT_MI = 5;

export interface StatedLocation {
  /** NaN where the source gives no number. */
  lat: number;
  lng: number;
  /** What the source wrote where a point should be, if that could not be read. */
  unreadablePoint?: string;
  /** Codes or names. */
  states: string[];
  /** Whether those come from mailing addresses, which may be a distant office's. */
  statesAreOffices?: boolean;
}

export type Location = Point & { state: string };

export function locate(stated: StatedLocation, landType: LandType): Location | { problem: string } {
  const { lat, lng } = stated;
  if (!Number.isFinite(lat + lng)) {
    const written = stated.unreadablePoint ? ` in "${stated.unreadablePoint}"` : '';
    return { problem: `no usable point${written}` };
  }
  if (lat === 0 && lng === 0) return { problem: 'no usable point (0, 0)' };

  const point = { lat, lng };
  const found = stateNear(point, landType === 'local_park' ? LOCAL_OFFSHORE_MI : OFFSHORE_MI);
  if (!found) return { problem: `the point ${lat}, ${lng} is outside the US${likelySlip(point)}` };

  const states = [...new Set(stated.states.flatMap(state => stateCode(state) ?? []))];
  const foreign = states.length === 0 && !stated.statesAreOffices && stated.states.join('').trim();
  if (foreign && !stateAt(point)) return { problem: `its state, ${foreign}, is not in the US` };
  if (states.length === 0 || states.includes(found)) return { state: found, ...point };

  const distances = states.map(state => milesToBorder(point, state));
  const miles = Math.min(...distances);
  const allowedInland = stated.statesAreOffices ? FROM_OFFICE_MI : ACROSS_BORDER_MI;
  const isInland = stateAt(point) !== undefined;
  if (miles > (isInland ? allowedInland : OFFSHORE_MI)) {
    return {
      problem: `the point ${lat}, ${lng} is ${isInland ? 'in' : 'off'} ${found}, ${Math.round(miles)} miles from its stated state, ${states.join(' or ')}`,
    };
  }
  const sourceDecides =
    !isInland || miles <= BORDER_DOUBT_MI || (states.length === 1 && !stated.statesAreOffices);
  return { state: (sourceDecides && states[distances.indexOf(miles)]) || found, ...point };
}

function stateNear(point: Point, withinMi = LOCAL_OFFSHORE_MI): string | undefined {
  if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180) return undefined;
  return stateAt(point) ?? nearestState(point, withinMi);
}

function likelySlip({ lat, lng }: Point): string {
  if (stateNear({ lat, lng: -lng })) return ' (the longitude may have lost its minus sign)';
  if (stateNear({ lat: lng, lng: lat })) return ' (latitude and longitude may be swapped)';
  return '';
}

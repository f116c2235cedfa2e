/** Distances and radii: their order, and how they read in the user's unit. */
import { distanceMi, type Point } from '@nearlands/contract';
import type { DistanceUnit } from '../types/settings';

export const RADIUS_STEPS_MI = [10, 25, 50, 100, 250];

const UNITS_PER_MILE: Record<DistanceUnit, number> = { mi: 1, km: 1.609344 };
const ONE_DECIMAL_BELOW_MI = 10;

export function distanceFigure(miles: number, unit: DistanceUnit): string {
  return (miles * UNITS_PER_MILE[unit]).toFixed(miles < ONE_DECIMAL_BELOW_MI ? 1 : 0);
}

export function formatDistanceWithUnit(miles: number, unit: DistanceUnit): string {
  return `${distanceFigure(miles, unit)} ${unit}`;
}

export function byDistanceFrom<Spot extends Point>(origin: Point, spots: Spot[]): Spot[] {
  return [...spots].sort((a, b) => distanceMi(origin, a) - distanceMi(origin, b));
}

export function widerRadiusMi(radiusMi: number): number | undefined {
  return RADIUS_STEPS_MI.find(step => step > radiusMi);
}

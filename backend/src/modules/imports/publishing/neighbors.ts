/** Picks each place's nearest few places, and finds whose pick a change has altered. */
import { distanceMi, type Place } from '@nearlands/contract';
import { indexByPoint, type FindNearest } from '../nearest';
import type { Edit } from '../records';

const NEIGHBOR_COUNT = 4;
const NEIGHBOR_REACH_MI = 100;

export type Pin = Pick<Place, 'id' | 'name' | 'lat' | 'lng'>;
export type Pins = ReadonlyMap<string, Pin>;
export type NeighborsOf = (pin: Pin) => Pin[];

export function neighborsAmong(pins: Pins, edits: ReadonlyMap<string, Edit>): NeighborsOf {
  let nearest: FindNearest<Pin> | undefined;
  return pin => {
    const chosen = edits.get(pin.id)?.fields.neighbors;
    if (chosen) return chosen.flatMap(id => (id !== pin.id && pins.get(id)) || []);
    nearest ??= indexByPoint([...pins.values()].sort(byId));
    // Some more than are needed, so that the id can settle ties.
    return nearest(pin, NEIGHBOR_COUNT * 2, NEIGHBOR_REACH_MI)
      .filter(other => other.id !== pin.id)
      .sort((a, b) => distanceMi(pin, a) - distanceMi(pin, b) || byId(a, b))
      .slice(0, NEIGHBOR_COUNT);
  };
}

/** A pin that did not change must be the same object in `before` and `after`. */
export function placesWithNewNeighbors(
  before: Pins,
  after: Pins,
  edits: ReadonlyMap<string, Edit>,
  alreadyKnown: ReadonlySet<string>,
): string[] {
  const onlyIn = (pins: Pins, others: Pins): Pin[] =>
    [...pins.values()].filter(pin => others.get(pin.id) !== pin);
  const nearestChange = indexByPoint([...onlyIn(before, after), ...onlyIn(after, before)]);
  const [oldNeighbors, newNeighbors] = [
    neighborsAmong(before, edits),
    neighborsAmong(after, edits),
  ];

  return [...after.values()]
    .filter(pin => {
      if (alreadyKnown.has(pin.id)) return false;
      if (!edits.has(pin.id) && nearestChange(pin, 1, NEIGHBOR_REACH_MI).length === 0) return false;
      const [was, is] = [oldNeighbors(pin), newNeighbors(pin)];
      return was.length !== is.length || was.some((neighbor, index) => neighbor !== is[index]);
    })
    .map(pin => pin.id);
}

function byId(a: Pin, b: Pin): number {
  return a.id < b.id ? -1 : 1;
}

/** Town names for the basemap. Each sits amid its ZIP codes, whose number stands for its size. */
import { type Point, STATE_NAMES } from '@nearlands/contract';
import type { FeatureCollection } from 'geojson';
import zipcodes from 'zipcodes';

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)]!;

export function townShapes(): FeatureCollection {
  const towns = new Map<string, { name: string; points: Point[] }>();
  for (const { city, state, latitude, longitude } of Object.values(zipcodes.codes)) {
    if (!(state in STATE_NAMES)) continue;
    const town = towns.get(city + state) ?? { name: city, points: [] };
    town.points.push({ lat: latitude, lng: longitude });
    towns.set(city + state, town);
  }

  return {
    type: 'FeatureCollection',
    features: [...towns.values()].map(({ name, points }) => ({
      type: 'Feature',
      properties: { name, size: points.length },
      geometry: {
        type: 'Point',
        coordinates: [median(points.map(({ lng }) => lng)), median(points.map(({ lat }) => lat))],
      },
    })),
  };
}

/** Reads a mapped CSV or GeoJSON file as rows, each with its point. */
import type { Point } from '@nearlands/contract';
import { z } from 'zod';
import { checked, readJson } from '../files/json';
import { columnKey, missingColumns, readTable, type Row } from '../files/table';
import { isProjected, pointOfGeometry, pointOfWkt, readDegrees } from './coordinates';
import { columnsOf, type Mapping } from './mapping';

const collectionSchema = z.object({
  type: z.literal('FeatureCollection', 'must be "FeatureCollection", as in a GeoJSON file'),
  features: z.array(
    z.object({
      geometry: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
    }),
  ),
});

export function hasPoint({ lat, lng }: Point): boolean {
  return Number.isFinite(lat + lng) && (lat !== 0 || lng !== 0);
}

export async function* readMappedRows(
  file: string,
  mapping: Mapping,
): AsyncGenerator<Row & { point: Point }> {
  const { columns } = mapping;
  const isGeoJson = /\.(geo)?json$/i.test(file);
  if (!isGeoJson && !columns.lat && !columns.wkt) {
    throw new Error(`${file} is a table, so the mapping's columns need "lat" and "lng", or "wkt".`);
  }
  const rows: AsyncIterable<Row & { geometry?: unknown }> = isGeoJson
    ? readFeatures(file, columnsOf(mapping))
    : readTable(file, columnsOf(mapping));

  let projectedLead = 0;
  let example = '';
  for await (const { where, cell, geometry } of rows) {
    let point = { lat: readDegrees(cell(columns.lat)), lng: readDegrees(cell(columns.lng)) };
    if (!hasPoint(point) && cell(columns.wkt)) point = pointOfWkt(cell(columns.wkt));
    if (!hasPoint(point) && geometry) point = pointOfGeometry(geometry);

    if (hasPoint(point)) projectedLead += isProjected(point) ? 1 : -1;
    if (isProjected(point)) example ||= `${where} has ${point.lng}, ${point.lat}`;
    yield { where, cell, point };
  }
  if (projectedLead > 0) {
    throw new Error(
      `${example}: projected coordinates, not degrees. Export the file in WGS 84 (EPSG:4326), or map its latitude and longitude columns.`,
    );
  }
}

async function* readFeatures(
  file: string,
  columns: string[],
): AsyncGenerator<Row & { geometry: unknown }> {
  const { features } = checked(collectionSchema, await readJson(file), file);
  const names = new Set(features.flatMap(feature => Object.keys(feature.properties ?? {})));
  const spellings = new Map(
    columns.map(column => [
      column,
      [...names].filter(name => columnKey(name) === columnKey(column)),
    ]),
  );
  const missing = columns.filter(column => spellings.get(column)?.length === 0);
  if (features.length > 0 && missing.length > 0) throw missingColumns(file, missing);

  for (const [index, { geometry, properties }] of features.entries()) {
    const cell = (column = ''): string =>
      cellText(
        spellings
          .get(column)
          ?.map(name => properties?.[name])
          .find(value => value !== undefined),
      );
    yield { where: `${file}, feature ${index + 1}`, cell, geometry };
  }
}

/** A list becomes one item on each line. */
function cellText(value: unknown): string {
  return [value]
    .flat()
    .filter(item => ['string', 'number', 'boolean'].includes(typeof item))
    .join('\n')
    .trim();
}

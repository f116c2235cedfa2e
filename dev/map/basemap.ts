/** A ground for the map that needs no tiles: the Census Bureau's states and counties, from us-atlas. */
import { geoCentroid } from 'd3-geo';
import type { FeatureCollection, GeoJSON } from 'geojson';
import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasText from 'us-atlas/counties-10m.json?raw';
import regularUrl from '../../src/assets/fonts/PublicSans-Regular.ttf';
import semiBoldUrl from '../../src/assets/fonts/PublicSans-SemiBold.ttf';
import { colors, fonts } from '../../src/theme';
import { townShapes } from './towns';

const LAND = '#243028';
const BORDER = '#445446';
const SEA = '#121C1F';
const CAPITALS = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.15 } as const;

const atlas = JSON.parse(atlasText) as Topology<Record<'states' | 'counties', GeometryCollection>>;
const { states, counties } = atlas.objects;

const source = (data: GeoJSON): SourceSpecification => ({ type: 'geojson', data });

const bordersOf = (areas: GeometryCollection): GeoJSON => mesh(atlas, areas, (a, b) => a !== b);

function middlesOf(areas: GeometryCollection): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: feature(atlas, areas).features.map(area => ({
      ...area,
      geometry: { type: 'Point', coordinates: geoCentroid(area) },
    })),
  };
}

const layers: LayerSpecification[] = [
  { id: 'sea', type: 'background', paint: { 'background-color': SEA } },
  { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': LAND } },
  { id: 'shore', type: 'line', source: 'land', paint: { 'line-color': BORDER } },
  {
    id: 'county-lines',
    type: 'line',
    source: 'countyLines',
    minzoom: 5,
    paint: { 'line-color': BORDER },
  },
  {
    id: 'state-lines',
    type: 'line',
    source: 'stateLines',
    paint: {
      'line-color': colors.strongLine,
      'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 8, 1.5],
    },
  },
  names('countyNames', { minzoom: 6.5 }, { ...CAPITALS, 'text-padding': 16 }),
  names(
    'towns',
    { minzoom: 5, filter: ['>=', ['get', 'size'], ['step', ['zoom'], 6, 6, 2, 7, 1]] },
    {
      'text-size': ['step', ['get', 'size'], 12, 20, 15],
      'text-padding': 12,
      'symbol-sort-key': ['-', ['get', 'size']],
    },
  ),
  names('stateNames', { maxzoom: 6.5 }, { ...CAPITALS, 'text-font': [fonts.semiBold] }),
];

function names(
  id: string,
  when: Pick<SymbolLayerSpecification, 'minzoom' | 'maxzoom' | 'filter'>,
  look: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: id,
    ...when,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 12,
      ...look,
    },
    paint: { 'text-color': colors.softInk },
  };
}

/** With no `glyphs` address, MapLibre draws text from the font files. */
export const basemap: StyleSpecification = {
  version: 8,
  'font-faces': { [fonts.regular]: regularUrl, [fonts.semiBold]: semiBoldUrl },
  sources: {
    land: source(feature(atlas, states)),
    countyLines: source(bordersOf(counties)),
    stateLines: source(bordersOf(states)),
    countyNames: source(middlesOf(counties)),
    towns: source(townShapes()),
    stateNames: source(middlesOf(states)),
  },
  layers,
};

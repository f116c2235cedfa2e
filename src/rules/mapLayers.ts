/** How the origin, pins and clusters are drawn, from the bottom layer up. */
import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
  SymbolLayerStyle,
} from '@rnmapbox/maps';
import { colors } from '../theme/colors';

export const MAP_SOURCES = ['origin', 'pins', 'selected'] as const;
export type MapSource = (typeof MAP_SOURCES)[number];

export const CLUSTER_RADIUS = 30;
export const CLUSTER_MAX_ZOOM = 14;
export const CAMERA_MOVE_MS = 400;

type Filter = ['has', string] | ['==', ['geometry-type'], string];

export type MapLayer = { id: string; source: MapSource; filter: Filter } & (
  | { type: 'fill'; style: FillLayerStyle }
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/** The land types' colors are pale, so every pin has a dark rim; these suit the ground under it. */
const INKS = {
  light: { guide: colors.chosen, text: colors.canvas, halo: colors.ink },
  dark: { guide: colors.leaf, text: colors.ink, halo: colors.canvas },
};

const IS_RING: Filter = ['==', ['geometry-type'], 'Polygon'];
const IS_DOT: Filter = ['==', ['geometry-type'], 'Point'];
const IS_PIN: Filter = ['has', 'id'];
const IS_CLUSTER: Filter = ['has', 'point_count'];

/** `textFont` is a font stack that the map's style can draw. */
export function mapLayers(ground: keyof typeof INKS, textFont: string[]): MapLayer[] {
  const { guide, text, halo } = INKS[ground];
  const nameStyle: SymbolLayerStyle = {
    textField: ['get', 'name'],
    textFont,
    textSize: 12,
    textMaxWidth: 9,
    textAnchor: 'top',
    textOffset: [0, 1.1],
    textColor: text,
    textHaloColor: halo,
    textHaloWidth: 1.25,
  };
  // Names give way to text but not to circles, so an unseen letter keeps them off each pin.
  const clearance = { textField: 'M', textFont, textOpacity: 0, textAllowOverlap: true };

  return [
    {
      id: 'radius-area',
      source: 'origin',
      filter: IS_RING,
      type: 'fill',
      style: { fillColor: guide, fillOpacity: 0.05 },
    },
    {
      id: 'radius-ring',
      source: 'origin',
      filter: IS_RING,
      type: 'line',
      style: { lineColor: guide, lineOpacity: 0.7, lineWidth: 1.5, lineDasharray: [3, 3] },
    },
    circles('origin-halo', 'origin', IS_DOT, {
      circleRadius: 26,
      circleColor: guide,
      circleOpacity: 0.2,
    }),
    circles('origin-dot', 'origin', IS_DOT, {
      circleRadius: 4.5,
      circleColor: colors.canvas,
      circleStrokeColor: colors.ink,
      circleStrokeWidth: 3,
    }),
    texts('origin-clearance', 'origin', IS_DOT, { ...clearance, textSize: 12 }),
    texts('pin-names', 'pins', IS_PIN, nameStyle),
    circles('pin-dots', 'pins', IS_PIN, {
      circleRadius: 7,
      circleColor: ['get', 'color'],
      circleStrokeColor: colors.canvas,
      circleStrokeWidth: 2.5,
    }),
    texts('pin-clearance', 'pins', IS_PIN, { ...clearance, textSize: 12 }),
    circles('cluster-discs', 'pins', IS_CLUSTER, {
      circleRadius: ['step', ['get', 'point_count'], 14, 10, 16, 100, 19],
      circleColor: colors.chosen,
      circleStrokeColor: colors.leaf,
      circleStrokeWidth: 2,
    }),
    texts('cluster-counts', 'pins', IS_CLUSTER, {
      textField: ['to-string', ['get', 'point_count']],
      textFont,
      textSize: 13,
      textColor: colors.ink,
      textPadding: 10,
      textAllowOverlap: true,
    }),
    circles('selected-dot', 'selected', IS_PIN, {
      circleRadius: 12,
      circleColor: ['get', 'color'],
      circleStrokeColor: text,
      circleStrokeWidth: 3,
    }),
    texts('selected-clearance', 'selected', IS_PIN, { ...clearance, textSize: 22 }),
  ];
}

function circles(id: string, source: MapSource, filter: Filter, style: CircleLayerStyle): MapLayer {
  return { id, source, filter, type: 'circle', style };
}

function texts(id: string, source: MapSource, filter: Filter, style: SymbolLayerStyle): MapLayer {
  return { id, source, filter, type: 'symbol', style };
}

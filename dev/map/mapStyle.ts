/** The app's map layers in MapLibre's spelling, on top of the basemap. */
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  type MapLayer,
  mapLayers,
} from '../../src/rules/mapLayers';
import { pinShapes } from '../../src/rules/mapShapes';
import { fonts } from '../../src/theme';
import { basemap } from './basemap';

const APP_LAYERS = mapLayers('dark', [fonts.semiBold]);

export const TAPPABLE_LAYERS = APP_LAYERS.filter(
  layer => layer.type === 'circle' && layer.source !== 'origin',
).map(layer => layer.id);

export function mapStyle(cluster: boolean): StyleSpecification {
  const empty = { type: 'geojson', data: pinShapes([]) } as const;
  return {
    ...basemap,
    sources: {
      ...basemap.sources,
      origin: empty,
      pins: { ...empty, cluster, clusterRadius: CLUSTER_RADIUS, clusterMaxZoom: CLUSTER_MAX_ZOOM },
      selected: empty,
    },
    layers: [...basemap.layers, ...APP_LAYERS.map(toSpecification)],
  };
}

/** rnmapbox takes one camel-cased style, where the specification has `layout` and `paint`. */
function toSpecification({ style, ...layer }: MapLayer): LayerSpecification {
  const layout: Record<string, unknown> = {};
  const paint: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(style)) {
    const group = /^text(?!Color|Halo|Opacity)/.test(name) ? layout : paint;
    group[name.replace(/[A-Z]/g, '-$&').toLowerCase()] = value;
  }
  return { ...layer, layout, paint };
}

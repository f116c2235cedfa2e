/** The map, drawn by MapLibre with no token and no network. */
import { type GeoJSONSource, Map, type MapMouseEvent, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { screenPoint } from '../../src/rules/mapCamera';
import { CAMERA_MOVE_MS, MAP_SOURCES } from '../../src/rules/mapLayers';
import { marksOf, toPosition } from '../../src/rules/mapShapes';
import { type SizedMapProps, useMapScene } from '../../src/services/mapScene';
import { TOUCH_TARGET } from '../../src/theme';
import { mapStyle, TAPPABLE_LAYERS } from './mapStyle';

setWorkerUrl(workerUrl);

export function AtlasMap(props: SizedMapProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<Map>(undefined);
  const [styledMap, setStyledMap] = useState<Map>();
  const { shapes, firstCamera, onCameraMoved, onTap } = useMapScene(props, {
    lonePointZoom: 7,
    moveTo: camera => map.current?.easeTo({ ...camera, duration: CAMERA_MOVE_MS }),
    expansionZoom: cluster =>
      map.current
        ?.getSource<GeoJSONSource>('pins')
        ?.getClusterExpansionZoom(Number(cluster.properties?.cluster_id)),
  });

  const onClick = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const reach = TOUCH_TARGET / 2;
    const touched = target.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers: TAPPABLE_LAYERS },
    );
    onTap(touched, lngLat);
  });

  const createMap = useEffectEvent((): Map | undefined => {
    try {
      const created = new Map({
        container: container.current!,
        style: mapStyle(!props.still),
        center: toPosition(firstCamera.center),
        zoom: firstCamera.zoom,
        maxZoom: 17,
        maxPitch: 0,
        interactive: !props.still,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': props.accessibilityLabel },
      });
      created.touchZoomRotate.disableRotation();
      created.keyboard.disableRotation();
      created.on('move', () =>
        onCameraMoved({ center: created.getCenter(), zoom: created.getZoom() }),
      );
      created.on('style.load', () => {
        created.on('click', event => onClick(event));
        setStyledMap(created);
      });
      describeWhenAtRest(created);
      return created;
    } catch {
      // This browser has no WebGL.
      props.onTilesFailed();
    }
  });

  useEffect(() => {
    map.current = createMap();
    return () => map.current?.remove();
  }, []);

  useEffect(() => {
    for (const id of MAP_SOURCES) void styledMap?.getSource<GeoJSONSource>(id)?.setData(shapes[id]);
  }, [styledMap, shapes]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}

/** A canvas has no elements to find, so `data-marks` lists what a map at rest shows, and where. */
function describeWhenAtRest(map: Map): void {
  const { dataset } = map.getContainer();
  for (const change of ['movestart', 'dataloading'] as const) {
    map.on(change, () => delete dataset.marks);
  }
  map.on('idle', () => {
    const marks = marksOf(map.queryRenderedFeatures({ layers: TAPPABLE_LAYERS }));
    const camera = { center: map.getCenter(), zoom: map.getZoom() };
    const size = map.getContainer().getBoundingClientRect();
    dataset.marks = JSON.stringify(
      marks.map(({ feature, ...mark }) => ({
        ...mark,
        ...screenPoint(mark, camera, size),
        count: Number(feature.properties?.point_count ?? 1),
      })),
    );
  });
}

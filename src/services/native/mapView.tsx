/** The map on phones: Mapbox's outdoors style under the app's own layers. */
import Mapbox from '@rnmapbox/maps';
import { type ComponentProps, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera } from '../../rules/mapCamera';
import {
  CAMERA_MOVE_MS,
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS,
  type MapLayer,
  mapLayers,
  type MapSource,
} from '../../rules/mapLayers';
import { fromPosition, toPosition } from '../../rules/mapShapes';
import { space } from '../../theme';
import type { MapViewProps } from '../../types/map';
import type { Services } from '../../types/services';
import { MapFrame, MapUnavailable, type SizedMapProps, useMapScene } from '../mapScene';

type SourcePress = ComponentProps<typeof Mapbox.ShapeSource>['onPress'];

/** The library's own constant names the older v11. */
const OUTDOORS_STYLE = 'mapbox://styles/mapbox/outdoors-v12';
const LAYERS = mapLayers('light', ['DIN Pro Bold', 'Arial Unicode MS Bold']);

/** Android crashes on making a map without a token, so without one there is no map view. */
export function createMapView(token: string | undefined): Services['MapView'] {
  const accessToken = token?.trim();
  if (!accessToken) return null;
  let started: Promise<void> | undefined;

  return function MapboxView(props: MapViewProps): ReactElement {
    const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
    useEffect(() => {
      started ??= startMapbox(accessToken);
      started.then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }, []);

    const Content = status === 'ready' ? OutdoorsMap : MapUnavailable;
    return (
      <MapFrame {...props}>
        {size => status !== 'starting' && <Content {...props} size={size} />}
      </MapFrame>
    );
  };
}

/** Turning telemetry off makes a map of its own on Android, so it too waits for the token. */
async function startMapbox(token: string): Promise<void> {
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
}

function OutdoorsMap(props: SizedMapProps): ReactElement {
  const { still = false, bottomInset = 0, onSelectPin, onTilesFailed } = props;
  const camera = useRef<Mapbox.Camera>(null);
  const pins = useRef<Mapbox.ShapeSource>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_MOVE_MS;
  const { shapes, firstCamera, onCameraMoved, onTap } = useMapScene(props, {
    lonePointZoom: 11,
    moveTo: next =>
      camera.current?.setCamera({ ...stopAt(next), animationMode: 'easeTo', animationDuration }),
    expansionZoom: cluster => pins.current?.getClusterExpansionZoom(cluster),
  });

  const onSourcePress: SourcePress = ({ features, coordinates }) =>
    onTap(features, { lat: coordinates.latitude, lng: coordinates.longitude });
  const bottom = bottomInset + space.sm;

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={OUTDOORS_STYLE}
      projection="mercator"
      // A SurfaceView ignores rounded corners and lags behind a scroll.
      surfaceView={!still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, right: space.sm }}
      onPress={() => onSelectPin?.(null)}
      onCameraChanged={({ properties }) =>
        onCameraMoved({ center: fromPosition(properties.center), zoom: properties.zoom })
      }
      // It can fire for one tile of a map that loads, so the map stays.
      onMapLoadingError={onTilesFailed}
    >
      <Mapbox.Camera ref={camera} defaultSettings={stopAt(firstCamera)} />
      <Mapbox.ShapeSource id="origin" shape={shapes.origin}>
        {layersOf('origin')}
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource
        id="pins"
        ref={pins}
        shape={shapes.pins}
        cluster={!still}
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
        onPress={onSourcePress}
      >
        {layersOf('pins')}
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource id="selected" shape={shapes.selected} onPress={onSourcePress}>
        {layersOf('selected')}
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}

function stopAt({ center, zoom }: MapCamera): Mapbox.CameraStop {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom };
}

function layersOf(source: MapSource): ReactElement[] {
  return LAYERS.filter(layer => layer.source === source).map(layerElement);
}

function layerElement({ id, filter, type, style }: MapLayer): ReactElement {
  switch (type) {
    case 'fill':
      return <Mapbox.FillLayer key={id} id={id} filter={filter} style={style} />;
    case 'line':
      return <Mapbox.LineLayer key={id} id={id} filter={filter} style={style} />;
    case 'circle':
      return <Mapbox.CircleLayer key={id} id={id} filter={filter} style={style} />;
    case 'symbol':
      return <Mapbox.SymbolLayer key={id} id={id} filter={filter} style={style} />;
  }
}

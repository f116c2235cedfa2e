/** What every map view does, whichever library draws it: measuring, shapes, camera moves and taps. */
import type { Point } from '@nearlands/contract';
import type { Feature, FeatureCollection } from 'geojson';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCamera, type MapCamera, type MapSize, revealCamera } from '../rules/mapCamera';
import type { MapSource } from '../rules/mapLayers';
import { nearestMark, nextPinAt, originShapes, pinShapes } from '../rules/mapShapes';
import { colors } from '../theme';
import type { MapViewProps } from '../types/map';

export type SizedMapProps = MapViewProps & { size: MapSize };

interface MapEngine {
  /** The zoom at which this map's ground shows the most about one place. */
  lonePointZoom: number;
  moveTo: (camera: MapCamera) => void;
  /** The zoom at which a cluster comes apart. */
  expansionZoom: (cluster: Feature) => Promise<number> | undefined;
}

interface MapScene {
  shapes: Record<MapSource, FeatureCollection>;
  firstCamera: MapCamera;
  onCameraMoved: (camera: MapCamera) => void;
  /** Takes the features under the fingertip, and the point at its middle. */
  onTap: (features: Feature[], point: Point) => void;
}

interface MapFrameProps extends Pick<MapViewProps, 'accessibilityLabel' | 'still'> {
  children: (size: MapSize) => ReactNode;
}

/** Fills its parent, and draws the map once its size, and so its first camera, is known. */
export function MapFrame({ accessibilityLabel, still, children }: MapFrameProps): ReactElement {
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, still && styles.still]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && children(size)}
    </View>
  );
}

/** Takes the place of a map whose library did not start. */
export function MapUnavailable(props: SizedMapProps): ReactNode {
  const report = useEffectEvent(props.onTilesFailed);
  useEffect(() => {
    report();
  }, []);
  return null;
}

export function useMapScene(props: SizedMapProps, engine: MapEngine): MapScene {
  const { pins, selectedId, origin, fitKey, bottomInset, size, onSelectPin } = props;
  const [firstCamera] = useState(() => fitCamera(props, size, engine.lonePointZoom));
  const camera = useRef(firstCamera);
  const fittedKey = useRef(fitKey);

  function moveTo(next: MapCamera | undefined): void {
    if (!next) return;
    engine.moveTo(next);
    camera.current = next;
  }

  const follow = useEffectEvent(() => {
    const selected = pins.find(pin => pin.id === selectedId);
    if (fitKey !== fittedKey.current) moveTo(fitCamera(props, size, engine.lonePointZoom));
    else if (selected) moveTo(revealCamera(selected, camera.current, props, size));
    fittedKey.current = fitKey;
  });
  useEffect(() => {
    follow();
  }, [fitKey, selectedId, bottomInset]);

  const shapes = useMemo(
    () => ({
      origin: originShapes(origin),
      pins: pinShapes(pins.filter(pin => pin.id !== selectedId)),
      selected: pinShapes(pins.filter(pin => pin.id === selectedId)),
    }),
    [origin, pins, selectedId],
  );

  return {
    shapes,
    firstCamera,
    onCameraMoved(moved) {
      camera.current = moved;
    },
    onTap(features, point) {
      const mark = nearestMark(features, point);
      if (!mark) return onSelectPin?.(null);
      if (mark.pinId) return onSelectPin?.(nextPinAt(pins, mark.pinId, selectedId));
      // The cluster may be gone by the time the library looks for it.
      void engine
        .expansionZoom(mark.feature)
        ?.catch(() => camera.current.zoom + 1)
        .then(zoom => moveTo({ center: mark, zoom: zoom + 0.5 }));
    },
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  still: { pointerEvents: 'none' },
});

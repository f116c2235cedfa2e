/** The map view. MapLibre and its shapes load when a map is first shown, not at launch. */
import { lazy, type ReactElement, Suspense } from 'react';
import { MapFrame, MapUnavailable } from '../../src/services/mapScene';
import type { MapViewProps } from '../../src/types/map';

const AtlasMap = lazy<typeof MapUnavailable>(() =>
  import('./AtlasMap').then(
    loaded => ({ default: loaded.AtlasMap }),
    () => ({ default: MapUnavailable }),
  ),
);

export function LazyMap(props: MapViewProps): ReactElement {
  return (
    <MapFrame {...props}>
      {size => (
        <Suspense>
          <AtlasMap {...props} size={size} />
        </Suspense>
      )}
    </MapFrame>
  );
}

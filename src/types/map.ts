/** What a map view is asked to draw. */
import type { Point } from '@nearlands/contract';

export interface MapPin extends Point {
  id: string;
  color: string;
  /** Written beside the pin where there is room. */
  name?: string;
}

/** The view fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  pins: MapPin[];
  /** Drawn larger, and never inside a cluster. */
  selectedId?: string;
  /** Where the search starts, drawn as a dot inside a dashed ring. */
  origin?: Point & { radiusMi: number };
  /** The camera fits the pins and the origin at first, and again whenever this changes. */
  fitKey?: string;
  /** Height of whatever covers the map's foot. The fit, logo and attribution stay clear of it. */
  bottomInset?: number;
  /** A still map takes no gestures and does not cluster, so it can sit in a ScrollView. */
  still?: boolean;
  /** Null for a tap on the bare map. A tap on a cluster zooms in instead. */
  onSelectPin?: (id: string | null) => void;
  onTilesFailed: () => void;
}

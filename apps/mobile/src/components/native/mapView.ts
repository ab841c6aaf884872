import type { Ref } from 'react';

import type { BoundingBox } from '../../domain/geometry';
import {
  HAZARD_TYPES,
  normalizeHazardType,
  SEVERITY_RANKS,
  type Hazard,
} from '../../domain/hazards/hazard';
import type { Position } from '../../domain/location';
import type { DisplayedCondition, RoadSegment } from '../../domain/roadConditions';

export const SIGN_SIZE = 42;
export const SELECTED_SIGN_SIZE = 68;
/** A cluster's count sits at the upper right of its sign. */
export const COUNT_BADGE = { size: 20, offset: 14, fontSize: 13, borderWidth: 1.5 };
export const CLUSTER_OPTIONS = { radius: 44, maxZoom: 14 };
export const ZOOM_RANGE = { min: 1.5, max: 17 };

/** Unique per sign. A cluster shows its highest rank: the highest severity, then the first type. */
export function getSignRank({ type, severity }: Pick<Hazard, 'type' | 'severity'>): number {
  const typeIndex = HAZARD_TYPES.indexOf(normalizeHazardType(type));
  return SEVERITY_RANKS[severity] * HAZARD_TYPES.length - typeIndex;
}

export interface MapCamera {
  center: Position;
  /** The world is `512 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  /** The whole view, except what `insets.bottom` covers. */
  bounds: BoundingBox;
}

export interface ConditionLine extends Pick<RoadSegment, 'segmentId' | 'geometry'> {
  condition: DisplayedCondition;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

/** The view fills its parent. Memoize the arrays and callbacks: a change is sent to native code. */
export type MapViewProps = Readonly<{
  ref: Ref<MapViewHandle>;
  /** Read once, at mount. */
  initialCamera: MapCamera;
  /** How much of each edge other views cover. The camera center and the attribution avoid it. */
  insets: { top: number; right: number; bottom: number; left: number };
  hazards: Hazard[];
  selectedHazard: Hazard | null;
  ownPosition: Position | null;
  conditionLines: ConditionLine[];
  shadedAreas: BoundingBox[];
  onHazardPress: (hazard: Hazard) => void;
  onBackgroundPress: () => void;
  /** Called after loading, and each time the camera comes to rest. */
  onViewportChange: (viewport: MapViewport) => void;
  /** The access token is missing, or the tiles did not load. */
  onLoadFailure: () => void;
}>;

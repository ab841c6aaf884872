import type { MapViewport } from '../../../components/native/mapView';
import { getBoundsAround, type BoundingBox } from '../../../domain/geometry';
import type { Position } from '../../../domain/location';
import { mergeBounds } from '../../../domain/mapArea';
import { isNearby, NEARBY_RADIUS_M } from '../../../domain/proximity';

/** The area that the hazard list and the road condition list describe. */
export interface ListScope {
  center: Position;
  bounds: BoundingBox;
  isNearDriver: boolean;
}

/** Follows the map, or the driver when there is no map. Returns null when neither is known. */
export function getListScope(
  viewport: MapViewport | null,
  ownPosition: Position | null,
): ListScope | null {
  const center = viewport?.center ?? ownPosition;
  if (!center) return null;
  const nearbyBounds = getBoundsAround(center, NEARBY_RADIUS_M);
  return {
    center,
    bounds: viewport ? mergeBounds(viewport.bounds, nearbyBounds) : nearbyBounds,
    isNearDriver: ownPosition !== null && isNearby(ownPosition, center),
  };
}

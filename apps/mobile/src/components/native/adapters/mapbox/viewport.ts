import type { MapCamera, MapViewport, MapViewProps } from '../../mapView';

const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface MapLayout {
  width: number;
  height: number;
  /** The camera's center is in the middle of the view without this padding. */
  padding: MapViewProps['insets'];
  coveredHeight: number;
}

/**
 * Derives the bounds from the Mercator projection. The bounds of `onMapIdle` can be absent on
 * Android, and do not follow the height of the panel that covers the map.
 */
export function buildViewport(camera: MapCamera, layout: MapLayout): MapViewport {
  const { width, height, padding, coveredHeight } = layout;
  const centerX = (padding.left + width - padding.right) / 2;
  const centerY = (padding.top + height - padding.bottom) / 2;
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** camera.zoom);

  function getLongitude(x: number): number {
    return camera.center.lon + (x - centerX) * degreesPerPoint;
  }

  function getLatitude(y: number): number {
    const centerMercatorY = Math.asinh(Math.tan(camera.center.lat * RADIANS_PER_DEGREE));
    const mercatorY = centerMercatorY + (centerY - y) * degreesPerPoint * RADIANS_PER_DEGREE;
    return Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
  }

  return {
    ...camera,
    bounds: {
      west: getLongitude(0),
      south: getLatitude(height - coveredHeight),
      east: getLongitude(width),
      north: getLatitude(0),
    },
  };
}

import { geoMercator, type GeoProjection } from 'd3-geo';

import {
  ZOOM_RANGE,
  type MapCamera,
  type MapViewport,
  type MapViewProps,
} from '../../../src/components/native/mapView';
import type { Position } from '../../../src/domain/location';

const TILE_SIZE = 512;
const MAX_LATITUDE = 75;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export type Point = [number, number];
type Size = { width: number; height: number };
type Insets = MapViewProps['insets'];

/** Without `size`, the camera's center is at the origin. */
export function createProjection(
  { center, zoom }: MapCamera,
  { width, height }: Size = { width: 0, height: 0 },
): GeoProjection {
  return geoMercator()
    .center([center.lon, center.lat])
    .scale((TILE_SIZE * 2 ** zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2])
    .precision(0);
}

export function projectPoint(projection: GeoProjection, [lon = 0, lat = 0]: number[]): Point {
  return projection([lon, lat]) ?? [0, 0];
}

function unprojectPoint(projection: GeoProjection, x: number, y: number): Position {
  const [lon, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat, lon };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function panCamera(camera: MapCamera, offsetX: number, offsetY: number): MapCamera {
  const { lat, lon } = unprojectPoint(createProjection(camera), offsetX, offsetY);
  return { zoom: camera.zoom, center: { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lon } };
}

/** Keeps the position at `offsetX` and `offsetY` from the center fixed on the screen. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  offsetX: number,
  offsetY: number,
): MapCamera {
  const zoom = clampValue(camera.zoom + zoomChange, ZOOM_RANGE.min, ZOOM_RANGE.max);
  return panCamera({ ...panCamera(camera, offsetX, offsetY), zoom }, -offsetX, -offsetY);
}

/** Returns the camera that shows `target.center` in the middle of the uncovered area. */
export function centerWithinInsets(target: MapCamera, insets: Insets): MapCamera {
  return panCamera(target, (insets.right - insets.left) / 2, (insets.bottom - insets.top) / 2);
}

export function getViewport(camera: MapCamera, size: Size, insets = NO_INSETS): MapViewport {
  const projection = createProjection(camera, size);
  const { top, left } = insets;
  const right = size.width - insets.right;
  const bottom = size.height - insets.bottom;
  const { lat: north, lon: west } = unprojectPoint(projection, 0, 0);
  const { lat: south, lon: east } = unprojectPoint(projection, size.width, bottom);
  return {
    center: unprojectPoint(projection, (left + right) / 2, (top + bottom) / 2),
    zoom: camera.zoom,
    // d3 wraps a longitude at the antimeridian, where Mapbox lets it run past 180 degrees.
    bounds: { west: west > east ? west - 360 : west, south, east, north },
  };
}

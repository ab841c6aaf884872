import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { MapCamera, MapViewHandle, MapViewport } from '../../../components/native/mapView';
import type { Position } from '../../../domain/location';

const COUNTRY_CAMERA = { center: { lat: 38.5, lon: -96 }, zoom: 2.05 };
const CITY_ZOOM = 11;

interface MapCameraControl {
  mapRef: RefObject<MapViewHandle | null>;
  /** Null until the map has loaded. */
  viewport: MapViewport | null;
  /** Where the map is, or where it opens. */
  camera: MapCamera;
  setViewport: (viewport: MapViewport) => void;
  /** Moves the map to `center`, and zooms in if it is below `minZoom`. */
  centerMap: (center: Position, minZoom?: number) => void;
}

/** Opens at `ownPosition`, or on the whole country until that is known. */
export function useMapCamera(ownPosition: Position | null): MapCameraControl {
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewportState] = useState<MapViewport | null>(null);
  // The viewport lags behind an animation, which a second move must not reverse.
  const targetZoomRef = useRef(0);

  const setViewport = useCallback((newViewport: MapViewport) => {
    targetZoomRef.current = newViewport.zoom;
    setViewportState(newViewport);
  }, []);

  const centerMap = useCallback((center: Position, minZoom = CITY_ZOOM) => {
    targetZoomRef.current = Math.max(targetZoomRef.current, minZoom);
    mapRef.current?.moveCamera({ center, zoom: targetZoomRef.current });
  }, []);

  const isLocated = ownPosition !== null;
  const centerOnOwnPosition = useEffectEvent(() => ownPosition && centerMap(ownPosition));
  useEffect(() => {
    if (isLocated) centerOnOwnPosition();
  }, [isLocated]);

  const initialCamera = ownPosition ? { center: ownPosition, zoom: CITY_ZOOM } : COUNTRY_CAMERA;
  return { mapRef, viewport, camera: viewport ?? initialCamera, setViewport, centerMap };
}

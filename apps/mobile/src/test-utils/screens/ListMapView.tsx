import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { MapCamera, MapViewProps } from '../../components/native/mapView';

/** Renders what a map would draw as text and buttons. Its viewport is one tile wide. */
export function ListMapView({
  ref,
  initialCamera,
  hazards,
  conditionLines,
  shadedAreas,
  onHazardPress,
  onViewportChange,
}: MapViewProps): ReactNode {
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);

  useEffect(() => {
    const { lat, lon } = camera.center;
    const radiusDeg = 180 / 2 ** camera.zoom;
    onViewportChange({
      ...camera,
      bounds: {
        west: lon - radiusDeg,
        south: lat - radiusDeg,
        east: lon + radiusDeg,
        north: lat + radiusDeg,
      },
    });
  }, [camera, onViewportChange]);

  return (
    <View>
      <CameraText camera={camera} onMove={setCamera} />
      {hazards.map((hazard) => (
        <Pressable
          key={hazard.id}
          role="button"
          aria-label={`Marker ${hazard.id}`}
          onPress={() => onHazardPress(hazard)}
        />
      ))}
      {conditionLines.map(({ segmentId, condition }) => (
        <Text key={segmentId}>{`Line ${segmentId}: ${condition}`}</Text>
      ))}
      {shadedAreas.length > 0 && <Text>Shaded area</Text>}
    </View>
  );
}

/** `onMove` is the handler that `fireEvent` finds when a test moves the map. */
function CameraText({
  camera: { center },
}: Readonly<{ camera: MapCamera; onMove: (camera: MapCamera) => void }>): ReactNode {
  return <Text testID="map-center">{`${center.lat.toFixed(2)}, ${center.lon.toFixed(2)}`}</Text>;
}

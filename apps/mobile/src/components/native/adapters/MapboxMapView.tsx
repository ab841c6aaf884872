import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  type MapState,
} from '@rnmapbox/maps';
import {
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { ThemeContext } from '../../../theme/ThemeContext';
import { ZOOM_RANGE, type MapCamera, type MapViewProps } from '../mapView';
import { HazardLayers, HazardSignImages, SelectedHazardLayer } from './mapbox/HazardLayers';
import { ConditionLayers, OwnPositionLayers, ShadeLayer } from './mapbox/OverlayLayers';
import { buildViewport } from './mapbox/viewport';

const LOAD_TIMEOUT_MS = 10_000;
const CAMERA_ANIMATION = { animationMode: 'easeTo', animationDuration: 400 } as const;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;
const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

type CameraStop = NonNullable<ComponentProps<typeof Camera>['defaultSettings']>;

function buildCameraStop({ center, zoom }: MapCamera, insets: MapViewProps['insets']): CameraStop {
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    padding: {
      paddingTop: insets.top,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
    },
  };
}

/** Android throws when a map view is created before the token is set, so this mounts it after. */
export function MapboxMapView(props: MapViewProps): ReactNode {
  const { onLoadFailure } = props;
  const { reportError } = useRuntime();
  const [isTokenSet, setIsTokenSet] = useState(false);

  useEffect(() => {
    const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
    if (!accessToken) {
      onLoadFailure();
      return;
    }
    setAccessToken(accessToken)
      .then(() => {
        // Android creates a map view for this call too.
        setTelemetryEnabled(false);
        setIsTokenSet(true);
      })
      .catch((error: unknown) => {
        reportError(error);
        onLoadFailure();
      });
  }, [onLoadFailure, reportError]);

  return isTokenSet ? <AuthorizedMapView {...props} /> : null;
}

function AuthorizedMapView({
  ref,
  initialCamera,
  insets,
  hazards,
  selectedHazard,
  ownPosition,
  conditionLines,
  shadedAreas,
  onHazardPress,
  onBackgroundPress,
  onViewportChange,
  onLoadFailure,
}: MapViewProps): ReactNode {
  const { clock } = useRuntime().services;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const paddingRef = useRef(insets);
  const sizeRef = useRef({ width: 0, height: 0 });
  const [initialStop] = useState(() => buildCameraStop(initialCamera, insets));
  const [isLoaded, setIsLoaded] = useState(false);
  const ornamentPosition = {
    bottom: insets.bottom + ORNAMENT_MARGIN,
    left: insets.left + ORNAMENT_MARGIN,
  };

  const moveCamera = useCallback(
    (camera: MapCamera) => {
      paddingRef.current = insets;
      cameraRef.current?.setCamera({ ...buildCameraStop(camera, insets), ...CAMERA_ANIMATION });
    },
    [insets],
  );
  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  // `onMapLoadingError` never fires on Android, and on iOS it also fires for a single tile.
  useEffect(
    () => (isLoaded ? undefined : clock.startTimer(onLoadFailure, LOAD_TIMEOUT_MS)),
    [clock, isLoaded, onLoadFailure],
  );

  function reportViewport({ properties: { center, zoom } }: MapState): void {
    const [lon = 0, lat = 0] = center;
    const layout = {
      ...sizeRef.current,
      padding: paddingRef.current,
      coveredHeight: insets.bottom,
    };
    onViewportChange(buildViewport({ center: { lat, lon }, zoom }, layout));
  }

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => {
        sizeRef.current = event.nativeEvent.layout;
      }}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URLS[use(ThemeContext)]}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={ornamentPosition}
        attributionPosition={{ ...ornamentPosition, left: ornamentPosition.left + LOGO_WIDTH }}
        onDidFinishLoadingMap={() => setIsLoaded(true)}
        onMapIdle={reportViewport}
        onPress={() => onBackgroundPress()}
      >
        <Camera
          ref={cameraRef}
          defaultSettings={initialStop}
          minZoomLevel={ZOOM_RANGE.min}
          maxZoomLevel={ZOOM_RANGE.max}
        />
        <HazardSignImages />
        {/* Every source stays mounted, because a layer that mounts later is drawn on top. */}
        <ShadeLayer areas={shadedAreas} />
        <ConditionLayers lines={conditionLines} />
        <HazardLayers hazards={hazards} onHazardPress={onHazardPress} onClusterPress={moveCamera} />
        <OwnPositionLayers position={ownPosition} />
        <SelectedHazardLayer hazard={selectedHazard} />
      </MapView>
    </View>
  );
}

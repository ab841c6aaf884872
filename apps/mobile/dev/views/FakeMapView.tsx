import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
  type WheelEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import type { MapCamera, MapViewProps } from '../../src/components/native/mapView';
import type { FakeMapTiles } from '../fakes/fakeMapTiles';
import { Basemap } from './map/Basemap';
import { BasemapLabels } from './map/BasemapLabels';
import {
  centerWithinInsets,
  createProjection,
  getViewport,
  panCamera,
  zoomCamera,
} from './map/camera';
import { Markers } from './map/Markers';
import { ConditionLines, ShadedAreas } from './map/overlays';

const IDLE_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Returns a map view that fails to load while `tiles.canLoad` is false. */
export function createFakeMapView(tiles: FakeMapTiles): ComponentType<MapViewProps> {
  return function FakeMapView(props) {
    const { onLoadFailure } = props;
    const { canLoad } = useStore(tiles.store);
    useEffect(() => {
      if (!canLoad) onLoadFailure();
    }, [canLoad, onLoadFailure]);
    return canLoad ? <SvgMap {...props} /> : null;
  };
}

function SvgMap({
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
}: MapViewProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(() => centerWithinInsets(initialCamera, insets));
  const projection = useMemo(() => createProjection(camera, size), [camera, size]);

  const moveCamera = (target: MapCamera): void => setCamera(centerWithinInsets(target, insets));
  useImperativeHandle(ref, () => ({ moveCamera }));

  const reportViewport = useEffectEvent(() => onViewportChange(getViewport(camera, size, insets)));
  useEffect(() => {
    if (size.width === 0) return undefined;
    const timer = setTimeout(() => reportViewport(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function zoomAtPoint(zoomChange: number, x: number, y: number): void {
    setCamera((current) =>
      zoomCamera(current, zoomChange, x - size.width / 2, y - size.height / 2),
    );
  }

  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoomAtPoint(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, clientX - left, clientY - top);
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          setCamera((current) => panCamera(current, -changeX, -changeY)),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          zoomAtPoint(Math.log2(scaleChange), focalX, focalY),
        ),
    ),
    Gesture.Exclusive(
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onStart(({ x, y }) => zoomAtPoint(1, x, y)),
      Gesture.Tap().runOnJS(true).onStart(onBackgroundPress),
    ),
  );

  return (
    <div onWheel={handleWheel} style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          aria-label="Map"
          // A screen behind another one is laid out with no size.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
          style={StyleSheet.absoluteFill}
        >
          <Svg width={size.width} height={size.height}>
            <Basemap projection={projection} zoom={camera.zoom} />
            <ConditionLines projection={projection} lines={conditionLines} />
            <BasemapLabels projection={projection} zoom={camera.zoom} />
            <ShadedAreas projection={projection} areas={shadedAreas} />
          </Svg>
        </View>
      </GestureDetector>
      <Markers
        projection={projection}
        viewport={getViewport(camera, size)}
        hazards={hazards}
        selectedHazard={selectedHazard}
        ownPosition={ownPosition}
        onHazardPress={onHazardPress}
        onClusterPress={moveCamera}
      />
      <AppText
        color="textMuted"
        style={[styles.attribution, { bottom: insets.bottom, left: insets.left }]}
      >
        © OpenStreetMap contributors
      </AppText>
    </div>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', marginLeft: 16, fontSize: 10, pointerEvents: 'none' },
});

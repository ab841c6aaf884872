import type { GeoProjection } from 'd3-geo';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Supercluster from 'supercluster';

import { HazardSign } from '../../../src/components/HazardSign';
import {
  CLUSTER_OPTIONS,
  COUNT_BADGE,
  getSignRank,
  SELECTED_SIGN_SIZE,
  SIGN_SIZE,
  type MapCamera,
  type MapViewport,
  type MapViewProps,
} from '../../../src/components/native/mapView';
import { Touchable } from '../../../src/components/Touchable';
import { getHazardTitle, type Hazard } from '../../../src/domain/hazards/hazard';
import { COUNT_BADGE_COLORS, OWN_POSITION_COLORS } from '../../../src/theme/mapColors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../src/theme/metrics';
import { FONTS } from '../../../src/theme/typography';
import { projectPoint } from './camera';

type ClusterIndex = Supercluster<Hazard, Pick<Hazard, 'type' | 'severity'>>;

type Props = Pick<MapViewProps, 'hazards' | 'selectedHazard' | 'ownPosition' | 'onHazardPress'> &
  Readonly<{
    projection: GeoProjection;
    viewport: MapViewport;
    onClusterPress: (camera: MapCamera) => void;
  }>;

function buildClusterIndex(hazards: Hazard[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    ...CLUSTER_OPTIONS,
    map: ({ type, severity }) => ({ type, severity }),
    reduce(clusterSign, sign) {
      if (getSignRank(sign) > getSignRank(clusterSign)) Object.assign(clusterSign, sign);
    },
  });
  return index.load(
    hazards.map((hazard) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [hazard.lon, hazard.lat] },
      properties: hazard,
    })),
  );
}

export function Markers({
  projection,
  viewport,
  hazards,
  selectedHazard,
  ownPosition,
  onHazardPress,
  onClusterPress,
}: Props): ReactNode {
  const index = useMemo(() => buildClusterIndex(hazards), [hazards]);
  const { west, south, east, north } = viewport.bounds;
  const features = index.getClusters([west, south, east, north], viewport.zoom);

  function getMarkerStyle(coordinates: number[]): ViewStyle[] {
    const [x, y] = projectPoint(projection, coordinates);
    return [styles.marker, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }];
  }

  function expandCluster(clusterId: number, [lon = 0, lat = 0]: number[]): void {
    onClusterPress({ center: { lat, lon }, zoom: index.getClusterExpansionZoom(clusterId) });
  }

  return (
    <>
      {features.map(({ geometry: { coordinates }, properties }) =>
        'cluster' in properties ? (
          <Touchable
            key={properties.cluster_id}
            aria-label={`Zoom in on ${properties.point_count} crash areas`}
            onPress={() => expandCluster(properties.cluster_id, coordinates)}
            style={getMarkerStyle(coordinates)}
          >
            <HazardSign type={properties.type} severity={properties.severity} size={SIGN_SIZE} />
            <Text style={styles.count}>{properties.point_count_abbreviated}</Text>
          </Touchable>
        ) : (
          <Touchable
            key={properties.id}
            testID="hazard-marker"
            aria-label={getHazardTitle(properties.type)}
            onPress={() => onHazardPress(properties)}
            style={getMarkerStyle(coordinates)}
          >
            <HazardSign type={properties.type} severity={properties.severity} size={SIGN_SIZE} />
          </Touchable>
        ),
      )}
      {ownPosition && (
        <View style={[getMarkerStyle([ownPosition.lon, ownPosition.lat]), styles.halo]}>
          <View style={styles.dot} />
        </View>
      )}
      {selectedHazard && (
        <View style={getMarkerStyle([selectedHazard.lon, selectedHazard.lat])}>
          <HazardSign
            type={selectedHazard.type}
            severity={selectedHazard.severity}
            size={SELECTED_SIGN_SIZE}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  count: {
    position: 'absolute',
    minWidth: COUNT_BADGE.size,
    paddingHorizontal: 4,
    borderWidth: COUNT_BADGE.borderWidth,
    borderColor: COUNT_BADGE_COLORS.text,
    borderRadius: RADIUS.full,
    backgroundColor: COUNT_BADGE_COLORS.fill,
    color: COUNT_BADGE_COLORS.text,
    fontFamily: FONTS.numeral,
    fontSize: COUNT_BADGE.fontSize,
    lineHeight: COUNT_BADGE.size - 2 * COUNT_BADGE.borderWidth,
    textAlign: 'center',
    transform: [{ translateX: COUNT_BADGE.offset }, { translateY: -COUNT_BADGE.offset }],
  },
  halo: { backgroundColor: OWN_POSITION_COLORS.halo, pointerEvents: 'none' },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: OWN_POSITION_COLORS.ring,
    borderRadius: RADIUS.full,
    backgroundColor: OWN_POSITION_COLORS.dot,
  },
});

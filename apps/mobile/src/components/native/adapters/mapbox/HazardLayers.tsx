import { CircleLayer, Image, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HAZARD_TYPES, type Hazard, type HazardSeverity } from '../../../../domain/hazards/hazard';
import { useRuntime } from '../../../../hooks/useRuntime';
import { COUNT_BADGE_COLORS } from '../../../../theme/mapColors';
import { HazardSign } from '../../../HazardSign';
import {
  CLUSTER_OPTIONS,
  COUNT_BADGE,
  getSignRank,
  SELECTED_SIGN_SIZE,
  SIGN_SIZE,
  type MapCamera,
} from '../../mapView';

const SEVERITIES: HazardSeverity[] = ['low', 'med', 'high'];
const IMAGE_NAME_PREFIX = 'hazard-sign-';
const IMAGE_NAME_EXPRESSION = [
  'concat',
  IMAGE_NAME_PREFIX,
  ['to-string', ['get', 'signRank']],
] as const;
const BADGE_TRANSLATION: [number, number] = [COUNT_BADGE.offset, -COUNT_BADGE.offset];
const BADGE_RADIUS = COUNT_BADGE.size / 2 - COUNT_BADGE.borderWidth;

function buildHazardShape(hazards: Hazard[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: hazards.map((hazard) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [hazard.lon, hazard.lat] },
      properties: { hazardId: hazard.id, signRank: getSignRank(hazard) },
    })),
  };
}

/** Mapbox takes its snapshots of these views when the style loads, so all of them mount at once. */
export const HazardSignImages = memo(function HazardSignImages(): ReactNode {
  return (
    <Images>
      {HAZARD_TYPES.flatMap((type) =>
        SEVERITIES.map((severity) => (
          <Image key={type + severity} name={IMAGE_NAME_PREFIX + getSignRank({ type, severity })}>
            {/* An image takes one native child, so view flattening must keep this one. */}
            <View collapsable={false} style={styles.sign}>
              <HazardSign type={type} severity={severity} size={SELECTED_SIGN_SIZE} />
            </View>
          </Image>
        )),
      )}
    </Images>
  );
});

type HazardLayersProps = Readonly<{
  hazards: Hazard[];
  onHazardPress: (hazard: Hazard) => void;
  /** Receives the camera at which the cluster splits. */
  onClusterPress: (camera: MapCamera) => void;
}>;

// `ShapeSource` serializes its shape on every render.
export const HazardLayers = memo(function HazardLayers({
  hazards,
  onHazardPress,
  onClusterPress,
}: HazardLayersProps): ReactNode {
  const { reportError } = useRuntime();
  const sourceRef = useRef<ShapeSource>(null);

  async function handlePress(feature: Feature | undefined): Promise<void> {
    const hazard = hazards.find(({ id }) => id === feature?.properties?.hazardId);
    if (hazard) {
      onHazardPress(hazard);
    } else if (
      feature?.properties?.cluster &&
      feature.geometry.type === 'Point' &&
      sourceRef.current
    ) {
      const [lon = 0, lat = 0] = feature.geometry.coordinates;
      const zoom = await sourceRef.current.getClusterExpansionZoom(feature);
      onClusterPress({ center: { lat, lon }, zoom });
    }
  }

  return (
    <ShapeSource
      ref={sourceRef}
      id="hazards"
      shape={buildHazardShape(hazards)}
      cluster
      clusterRadius={CLUSTER_OPTIONS.radius}
      clusterMaxZoomLevel={CLUSTER_OPTIONS.maxZoom}
      clusterProperties={{
        signRank: [
          ['max', ['accumulated'], ['get', 'signRank']],
          ['get', 'signRank'],
        ],
      }}
      onPress={({ features }) => void handlePress(features[0]).catch(reportError)}
    >
      <SymbolLayer
        id="hazard-signs"
        filter={['!', ['has', 'point_count']]}
        style={{
          iconImage: IMAGE_NAME_EXPRESSION,
          iconSize: SIGN_SIZE / SELECTED_SIGN_SIZE,
          iconAllowOverlap: true,
          symbolSortKey: ['get', 'signRank'],
        }}
      />
      <CircleLayer
        id="hazard-clusters"
        filter={['has', 'point_count']}
        style={{
          circleRadius: [
            'step',
            ['get', 'point_count'],
            BADGE_RADIUS,
            10,
            BADGE_RADIUS + 2,
            100,
            BADGE_RADIUS + 6,
          ],
          circleTranslate: BADGE_TRANSLATION,
          circleColor: COUNT_BADGE_COLORS.fill,
          circleStrokeColor: COUNT_BADGE_COLORS.text,
          circleStrokeWidth: COUNT_BADGE.borderWidth,
        }}
      />
      <SymbolLayer
        id="hazard-cluster-counts"
        filter={['has', 'point_count']}
        style={{
          textField: ['get', 'point_count_abbreviated'],
          textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
          textSize: COUNT_BADGE.fontSize,
          textTranslate: BADGE_TRANSLATION,
          textColor: COUNT_BADGE_COLORS.text,
          textAllowOverlap: true,
        }}
      />
    </ShapeSource>
  );
});

export function SelectedHazardLayer({ hazard }: Readonly<{ hazard: Hazard | null }>): ReactNode {
  return (
    <ShapeSource id="selected-hazard" shape={buildHazardShape(hazard ? [hazard] : [])}>
      <SymbolLayer
        id="selected-hazard-sign"
        style={{ iconImage: IMAGE_NAME_EXPRESSION, iconAllowOverlap: true }}
      />
    </ShapeSource>
  );
}

const styles = StyleSheet.create({
  sign: { width: SELECTED_SIGN_SIZE, height: SELECTED_SIGN_SIZE },
});

import { CircleLayer, Image, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  HAZARD_TYPES,
  normalizeHazardType,
  SEVERITY_RANKS,
  type Hazard,
  type HazardSeverity,
} from '../../../../domain/hazards/hazard';
import { useRuntime } from '../../../../hooks/useRuntime';
import { SIGN_COLORS } from '../../../../theme/colors';
import { HazardSign } from '../../../HazardSign';
import {
  CLUSTER_OPTIONS,
  CLUSTER_SIZE,
  SELECTED_SIGN_SIZE,
  SIGN_SIZE,
  type MapCamera,
} from '../../mapView';

const SEVERITIES: HazardSeverity[] = ['low', 'med', 'high'];

function getImageName(type: string, severity: HazardSeverity): string {
  return `hazard-${normalizeHazardType(type)}-${severity}`;
}

function buildHazardShape(hazards: Hazard[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: hazards.map(({ id, lat, lon, type, severity }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: {
        hazardId: id,
        imageName: getImageName(type, severity),
        severityRank: SEVERITY_RANKS[severity],
      },
    })),
  };
}

/** Mapbox takes its snapshots of these views when the style loads, so all of them mount at once. */
export const HazardSignImages = memo(function HazardSignImages(): ReactNode {
  return (
    <Images>
      {HAZARD_TYPES.flatMap((type) =>
        SEVERITIES.map((severity) => (
          <Image key={getImageName(type, severity)} name={getImageName(type, severity)}>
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
    } else if (feature?.geometry.type === 'Point' && sourceRef.current) {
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
        severityRank: [
          ['max', ['accumulated'], ['get', 'severityRank']],
          ['get', 'severityRank'],
        ],
      }}
      onPress={({ features }) => void handlePress(features[0]).catch(reportError)}
    >
      <SymbolLayer
        id="hazard-signs"
        filter={['!', ['has', 'point_count']]}
        style={{
          iconImage: ['get', 'imageName'],
          iconSize: SIGN_SIZE / SELECTED_SIGN_SIZE,
          iconAllowOverlap: true,
          symbolSortKey: ['get', 'severityRank'],
        }}
      />
      <CircleLayer
        id="hazard-clusters"
        filter={['has', 'point_count']}
        style={{
          circleRadius: CLUSTER_SIZE / 2,
          circleColor: [
            'step',
            ['get', 'severityRank'],
            SIGN_COLORS.low,
            SEVERITY_RANKS.med,
            SIGN_COLORS.med,
            SEVERITY_RANKS.high,
            SIGN_COLORS.high,
          ],
          circleStrokeColor: SIGN_COLORS.glyph,
          circleStrokeWidth: 1,
        }}
      />
      <SymbolLayer
        id="hazard-cluster-counts"
        filter={['has', 'point_count']}
        style={{
          textField: ['get', 'point_count_abbreviated'],
          textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
          textSize: 16,
          textColor: SIGN_COLORS.glyph,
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
        style={{ iconImage: ['get', 'imageName'], iconAllowOverlap: true }}
      />
    </ShapeSource>
  );
}

const styles = StyleSheet.create({
  sign: { width: SELECTED_SIGN_SIZE, height: SELECTED_SIGN_SIZE },
});
